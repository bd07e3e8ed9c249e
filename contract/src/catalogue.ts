import { authProblems } from './auth/index.js';
import { coreProblems, type Language } from './core/index.js';
import { regionProblems } from './region/index.js';
import { searchProblems } from './search/index.js';
import type { TripEvent } from './trips/index.js';

export const PROBLEMS = { ...coreProblems, ...regionProblems, ...authProblems, ...searchProblems };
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
export type ServerEvent = TripEvent;
