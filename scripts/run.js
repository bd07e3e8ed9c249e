// The scripts run before anything is installed, so they are plain JavaScript on Node's own modules.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

const TOOL_ENV = {
  PATH: [join(ROOT, 'node_modules/.bin'), process.env.PATH].join(delimiter),
  CHECKPOINT_DISABLE: '1',
  EXPO_NO_TELEMETRY: '1',
  SCARF_ANALYTICS: 'false',
  // `prisma generate` would download a binary that it never runs; any existing file stops that.
  PRISMA_SCHEMA_ENGINE_BINARY: process.execPath,
};

const STOP_SIGNALS = ['SIGINT', 'SIGTERM'];

/** Something that went wrong outside the scripts, worded as one line. */
export class Failure extends Error {
  constructor(message, { interrupted = false } = {}) {
    super(message);
    this.interrupted = interrupted;
  }
}

/** Runs a command, and throws if it fails. A signal to this process, or `until`, stops it. */
export async function run(command, { args = [], cwd = '.', env = {}, until, stdin } = {}) {
  const [program, ...words] = command.split(' ');
  const child = spawn(program, [...words, ...args], {
    cwd: join(ROOT, cwd),
    env: { ...process.env, ...TOOL_ENV, ...env },
    stdio: [stdin ?? 'inherit', 'inherit', 'inherit'],
    // A shell would swallow the signals, but Windows runs npm's tools only through one.
    shell: process.platform === 'win32',
  });
  let interrupted = false;
  const stop = () => {
    interrupted = true;
    child.kill();
  };
  until?.addEventListener('abort', stop);
  for (const signal of STOP_SIGNALS) process.on(signal, stop);
  const [status, killedBy] = await once(child, 'exit').catch((error) => [error.code]);
  for (const signal of STOP_SIGNALS) process.off(signal, stop);
  if (interrupted) throw new Failure(`"${command}" was stopped`, { interrupted });
  if (status !== 0) throw new Failure(`"${command}" ended with ${status ?? killedBy}`);
}

/** Runs a script's work. The failing tool has printed its own detail, so no stack follows it. */
export async function script(work) {
  try {
    const [major, minor] = process.versions.node.split('.').map(Number);
    if (major < 20 || (major === 20 && minor < 19)) {
      throw new Failure(`Sekka needs Node 20.19 or later, and this is ${process.version}`);
    }
    await work(process.argv.slice(2));
  } catch (error) {
    if (!(error instanceof Failure)) throw error;
    console.error(`✗ ${error.message}.`);
    process.exit(1);
  }
}

/** The entries of `table` that `names` ask for. */
export function pick(table, names) {
  const unknown = names.find((name) => !Object.hasOwn(table, name));
  if (unknown) throw new Failure(`"${unknown}" is not one of ${Object.keys(table).join(', ')}`);
  return names.map((name) => table[name]);
}
