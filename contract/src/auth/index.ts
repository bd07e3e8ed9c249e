export * from './sign-in.js';
export * from './user.js';
export * from './standing.js';
