export * from '../../backend/test/support/fixtures.js';
