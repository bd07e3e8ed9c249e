export * from './driver.js';
export * from './own-trips.js';
export * from './refusals.js';
