import type { IncomingHttpHeaders } from 'node:http';
import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { Request } from 'express';
import type { User } from '../generated/client.js';

export interface Caller {
  sessionId: string;
  user: User;
  isReviewer: boolean;
}

export type CallerRequest = Request & { caller?: Caller | null };

/** Who is calling. Null only on a route whose access is `optional`. */
export const CurrentCaller = createParamDecorator(
  (_: unknown, context: ExecutionContext): Caller | null =>
    context.switchToHttp().getRequest<CallerRequest>().caller ?? null,
);

export function bearerToken(headers: IncomingHttpHeaders): string | undefined {
  return /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
}
