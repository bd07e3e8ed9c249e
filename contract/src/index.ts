export * from './core/index.js';
export * from './auth/index.js';
export * from './files/index.js';
export * from './region/index.js';
export * from './search/index.js';
export * from './trips/index.js';
export * from './catalogue.js';
