import { script } from './run.js';
import { ensure } from './steps.js';

await script(async () => {
  await ensure('server');
  await ensure('web');
});
console.log('▸ Starting the server');
process.env.DEMO ??= '1';
// In this process, so that a signal reaches the server itself.
await import('../backend/dist/main.js');
