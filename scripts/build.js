import { script } from './run.js';
import { ensure } from './steps.js';

await script(async (named) => {
  for (const step of named.length > 0 ? named : ['server', 'web']) await ensure(step);
});
