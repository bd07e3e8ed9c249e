import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import type { Log } from '../common/log.js';

const USABLE_ID = /^[\w.-]{1,64}$/;

/** One line a call. Headers, queries and bodies stay out, and with them tokens and PINs. */
export function requestLog(log: Log): RequestHandler {
  return (request, response, next): void => {
    const given = request.get('x-request-id') ?? '';
    const requestId = USABLE_ID.test(given) ? given : randomUUID();
    const { method, path } = request;
    const started = performance.now();
    response.setHeader('x-request-id', requestId);
    response.on('finish', () => {
      const ms = Math.round(performance.now() - started);
      // A page load is dozens of files, which would bury the calls.
      const level = path.startsWith('/api/') ? 'info' : 'debug';
      log[level]({ requestId, method, path, status: response.statusCode, ms }, 'request');
    });
    next();
  };
}
