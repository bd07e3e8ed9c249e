import { authProblems } from './auth/index.js';
import { type BookingEvent, bookingProblems } from './bookings/index.js';
import { coreProblems, type Language } from './core/index.js';
import { fileProblems } from './files/index.js';
import { fleetProblems } from './fleet/index.js';
import type { NotificationEvent } from './notifications/index.js';
import { publishingProblems } from './publishing/index.js';
import { regionProblems } from './region/index.js';
import { type RequestEvent, requestProblems } from './requests/index.js';
import { searchProblems } from './search/index.js';
import type { TripEvent } from './trips/index.js';
import { verificationProblems } from './verification/index.js';

export const PROBLEMS = {
  ...coreProblems,
  ...regionProblems,
  ...authProblems,
  ...searchProblems,
  ...fileProblems,
  ...verificationProblems,
  ...fleetProblems,
  ...publishingProblems,
  ...bookingProblems,
  ...requestProblems,
};
export type ProblemCode = keyof typeof PROBLEMS;

/** A code, followed by the figure that its wording names, if any: `too_long:80`. */
export type ProblemTag = ProblemCode | `${ProblemCode}:${string}`;

export function problemCode(tag: string): ProblemCode {
  const [code = ''] = tag.split(':');
  return Object.hasOwn(PROBLEMS, code) ? (code as ProblemCode) : 'invalid';
}

export function describeProblem(tag: string, language: Language): string {
  const [, limit = ''] = tag.split(':');
  return PROBLEMS[problemCode(tag)][language].replace('{limit}', limit);
}

/** Everything that arrives on the socket under the name `event`. */
export type ServerEvent = TripEvent | NotificationEvent | BookingEvent | RequestEvent;
