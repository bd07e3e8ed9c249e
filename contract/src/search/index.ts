export * from './api.js';
export * from './query.js';
export * from './results.js';
