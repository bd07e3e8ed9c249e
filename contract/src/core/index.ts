export * from './problems.js';
export * from './digits.js';
export * from './endpoint.js';
export * from './fields.js';
export * from './health.js';
export * from './money.js';
export * from './phone.js';
