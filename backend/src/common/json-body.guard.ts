import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import type { Request } from 'express';
import { ApiError } from './api-error.js';

/** A body of another type is never parsed, so the call would go ahead as if it had sent none. */
@Injectable()
export class JsonBodyGuard implements CanActivate {
  canActivate(context: ExecutionContext): boolean {
    const request = context.switchToHttp().getRequest<Request>();
    if (request.is('json') === false && request.get('content-length') !== '0') {
      const message = 'Send the body as JSON, with Content-Type: application/json';
      throw new ApiError('malformed', { message });
    }
    return true;
  }
}
