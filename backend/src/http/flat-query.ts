import type { NextFunction, Request, Response } from 'express';
import { ApiError } from '../common/api-error.js';

const BRACKET = /\[|%5B/i;

/** Some clients write a list as `type[]=bus`. Ignored, it would quietly lift the filter. */
export function refuseNestedQuery(request: Request, _: Response, next: NextFunction): void {
  const key = BRACKET.test(request.url) && Object.keys(request.query).find((k) => k.includes('['));
  next(key ? ApiError.atFields({ [key.slice(0, 100)]: 'unknown_field' }) : undefined);
}
