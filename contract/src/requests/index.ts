export * from './api.js';
export * from './problems.js';
export * from './records.js';
export * from './rules.js';
