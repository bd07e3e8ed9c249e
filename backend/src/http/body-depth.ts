import type { NextFunction, Request, Response } from 'express';
import { ApiError } from '../common/api-error.js';

const MAX_DEPTH = 8;

function isNested(value: unknown): value is object {
  return typeof value === 'object' && value !== null;
}

/** Validation recurses, so a deeply nested body is refused before it. No body counts as `{}`. */
export function limitBodyDepth(request: Request, _: Response, next: NextFunction): void {
  request.body ??= {};
  let level = [request.body as object];
  for (let depth = 0; depth < MAX_DEPTH && level.length > 0; depth += 1) {
    level = level.flatMap((value) => Object.values(value).filter(isNested));
  }
  const message = `The body is nested more than ${MAX_DEPTH} levels deep`;
  next(level.length > 0 ? new ApiError('malformed', { message }) : undefined);
}
