import { type ArgumentsHost, Catch, type ExceptionFilter, HttpException } from '@nestjs/common';
import { LIMITS, PROBLEMS } from '@sekka/contract';
import type { Response } from 'express';
import { ApiError } from '../common/api-error.js';
import type { Log } from '../common/log.js';
import { messageOf } from '../common/startup-error.js';
import { isDatabaseOutage } from '../database/outage.js';

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  // Express's own middleware marks its refusals with a status.
  const status =
    error instanceof HttpException
      ? error.getStatus()
      : (Object(error) as { status?: number }).status;
  if (status === 404) return new ApiError('not_found');
  if (status === 413) {
    const message = `A JSON body can be at most ${LIMITS.jsonBytes / 1024} KB`;
    return new ApiError('too_large', { message });
  }
  if (status !== undefined && status < 500) {
    const message = `${PROBLEMS.malformed.en} (${messageOf(error).slice(0, 100)})`;
    return new ApiError('malformed', { message });
  }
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
