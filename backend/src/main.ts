import { StartupError } from './common/startup-error.js';
import { startServer } from './server.js';
import { loadSettings } from './settings/settings.js';

try {
  const server = await startServer(loadSettings(process.env));
  console.log(`Sekka is running at ${server.url}`);
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => (closing ??= server.close().then(() => process.exit(0))));
  }
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
