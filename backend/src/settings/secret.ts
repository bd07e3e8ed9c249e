import { createHmac, randomBytes } from 'node:crypto';
import { existsSync, linkSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { messageOf, StartupError } from '../common/startup-error.js';
import type { Settings } from './settings.js';

/** Keys the hashes of short values, which a copy of the database alone could not protect. */
export class Secret {
  constructor(private readonly key: string) {}

  hash(...parts: string[]): string {
    return createHmac('sha256', this.key).update(parts.join('\n')).digest('base64url');
  }
}

function createOnce(file: string): void {
  const key = randomBytes(32).toString('hex');
  const draft = `${file}.${process.pid}-${key.slice(0, 6)}`;
  writeFileSync(draft, key, { mode: 0o600, flush: true });
  try {
    // Linking a finished file means that servers starting together all read one whole key.
    linkSync(draft, file);
  } catch (error) {
    if (!existsSync(file)) throw error;
  } finally {
    rmSync(draft);
  }
}

export function loadSecret({ APP_SECRET, DATA_DIR }: Settings): Secret {
  try {
    mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
    if (APP_SECRET !== undefined) return new Secret(APP_SECRET);
    const file = join(DATA_DIR, 'secret');
    if (!existsSync(file)) createOnce(file);
    return new Secret(readFileSync(file, 'utf8').trim());
  } catch (error) {
    throw new StartupError(`DATA_DIR ${DATA_DIR} cannot be used: ${messageOf(error)}.`);
  }
}
