export const requestProblems = {};
export type RequestEvent = never;
