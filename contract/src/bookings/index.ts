export * from './api.js';
export * from './booking.js';
export * from './rules.js';
