import { ensure } from './steps.js';

const named = process.argv.slice(2);
for (const step of named.length > 0 ? named : ['server', 'web']) ensure(step);
