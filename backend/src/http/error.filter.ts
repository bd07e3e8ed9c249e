import { type ArgumentsHost, Catch, type ExceptionFilter, HttpException } from '@nestjs/common';
import type { Response } from 'express';
import { ApiError } from '../common/api-error.js';
import type { Log } from '../common/log.js';
import { isDatabaseOutage } from '../database/outage.js';

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  // Express's own middleware marks its refusals with a status.
  const status =
    error instanceof HttpException
      ? error.getStatus()
      : (Object(error) as { status?: number }).status;
  if (status === 404) return new ApiError('not_found');
  if (status === 413) return new ApiError('too_large');
  if (status !== undefined && status < 500) return new ApiError('malformed');
  return new ApiError(isDatabaseOutage(error) ? 'unavailable' : 'internal');
}

/** Gives every failure the one error shape. What caused a 500 goes to the log alone. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  constructor(private readonly log: Log) {}

  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    const { status, body } = toApiError(error);
    if (status >= 500) {
      this.log.error({ err: error, requestId: response.get('x-request-id') }, 'call failed');
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (body.retryAfter !== undefined) response.set('retry-after', String(body.retryAfter));
    response.status(status).set('cache-control', 'no-store').type('json').json(body);
  }
}
