import { fileURLToPath } from 'node:url';

/** A file that ships with the server, named from the `backend` folder. */
export function packagePath(relative: string): string {
  return fileURLToPath(new URL(`../../${relative}`, import.meta.url));
}
