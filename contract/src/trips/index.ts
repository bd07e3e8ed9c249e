export * from './trip.js';
