export * from './city-index.js';
export * from './distance.js';
export * from './region.js';
