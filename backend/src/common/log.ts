import type { LoggerService } from '@nestjs/common';
import type { Logger } from 'pino';

export const LOG = Symbol('LOG');
export type Log = Logger;

/** Sends Nest's own warnings to the structured log, and keeps its start-up chatter out. */
export function nestLogger(log: Log): LoggerService {
  return {
    log: (message: unknown): void => log.debug(message),
    warn: (message: unknown): void => log.warn(message),
    error: (message: unknown): void => log.error(message),
  };
}
