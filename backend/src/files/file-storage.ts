import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** Where the bytes of files are kept. Names are the server's own, never a user's text. */
export abstract class FileStorage {
  abstract write(name: string, bytes: Buffer): Promise<void>;
  /** Null when nothing has that name. */
  abstract read(name: string): Promise<Buffer | null>;
  /** Does nothing when nothing has that name. */
  abstract remove(name: string): Promise<void>;
}

export class LocalFileStorage implements FileStorage {
  constructor(private readonly folder: string) {}

  async write(name: string, bytes: Buffer): Promise<void> {
    await mkdir(this.folder, { recursive: true, mode: 0o700 });
    await writeFile(join(this.folder, name), bytes, { mode: 0o600, flush: true });
  }

  async read(name: string): Promise<Buffer | null> {
    try {
      return await readFile(join(this.folder, name));
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
      throw error;
    }
  }

  remove(name: string): Promise<void> {
    return rm(join(this.folder, name), { force: true });
  }
}
