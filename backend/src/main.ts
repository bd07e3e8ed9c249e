import { StartupError } from './common/startup-error.js';
import { SAMPLE_ACCOUNTS } from './demo/people.js';
import { startServer } from './server.js';
import { loadSettings, type Settings } from './settings/settings.js';

function sampleAccounts({ SMS_GATEWAY_URL }: Settings): string {
  const accounts = Object.entries(SAMPLE_ACCOUNTS).map(
    ([role, { phone }]) => `  ${role.padEnd(10)} ${phone}`,
  );
  const delivery = SMS_GATEWAY_URL ? 'goes to your SMS gateway' : 'appears in this log';
  return ['Sample accounts:', ...accounts, `The sign-in code ${delivery}.`].join('\n');
}

try {
  const settings = loadSettings(process.env);
  const server = await startServer(settings);
  if (settings.DEMO) console.log(sampleAccounts(settings));
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => (closing ??= server.close().then(() => process.exit(0))));
  }
  console.log(`Sekka is running at ${server.url}`);
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
