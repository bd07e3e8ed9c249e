import { run, script } from './run.js';
import { ensure, forget } from './steps.js';

await script(async (expoArgs) => {
  await ensure('server');
  forget('contract');
  forget('server');

  // A phone reaches the server over the local network.
  const HOST = process.env.HOST || '0.0.0.0';
  const reach = ['127.0.0.1', '::1', 'localhost'].includes(HOST) ? '--localhost' : '--lan';
  const ending = new AbortController();
  // Expo alone reads the keyboard.
  const background = { until: ending.signal, stdin: 'ignore' };
  const parts = [
    run('tsc -p contract --watch --preserveWatchOutput', background),
    run('tsc -p backend --watch --preserveWatchOutput', background),
    run('node --watch --watch-preserve-output backend/dist/main.js', {
      ...background,
      env: { HOST, DEMO: process.env.DEMO ?? '1' },
    }),
    run(`expo start ${reach}`, { args: expoArgs, cwd: 'mobile', until: ending.signal }),
  ];
  try {
    await Promise.race(parts);
  } catch (error) {
    if (!error.interrupted) throw error;
  } finally {
    ending.abort();
    await Promise.allSettled(parts);
  }
});
