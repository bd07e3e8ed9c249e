/** The one source of time for every rule, so that tests can move it. */
export class Clock {
  now(): Date {
    return new Date();
  }
}
