// The scripts run before anything is installed, so they are plain JavaScript on Node's own modules.
import { spawnSync } from 'node:child_process';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

export const TOOL_ENV = {
  ...process.env,
  PATH: [join(ROOT, 'node_modules/.bin'), process.env.PATH].join(delimiter),
  CHECKPOINT_DISABLE: '1',
  EXPO_NO_TELEMETRY: '1',
  SCARF_ANALYTICS: 'false',
  // `prisma generate` would download a binary that it never runs; any existing file stops that.
  PRISMA_SCHEMA_ENGINE_BINARY: process.execPath,
};

/** Runs a command line, and throws if it fails. */
export function run(command, { cwd = '.', env = {} } = {}) {
  const options = { cwd: join(ROOT, cwd), env: { ...TOOL_ENV, ...env } };
  const { status } = spawnSync(command, { ...options, shell: true, stdio: 'inherit' });
  if (status !== 0) throw new Error(`Failed: ${command}`);
}
