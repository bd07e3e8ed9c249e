import { createHash } from 'node:crypto';
import type { Work } from '../database/database.js';

/** Writes that name the same subject run one after another, also where no row exists to lock. */
export async function takeTurn({ tx }: Work, subject: string): Promise<void> {
  await tx.$executeRaw`SELECT pg_advisory_xact_lock(hashtextextended(${subject}, 0))`;
}

/** The id of the record that one person's form makes: the same on every try, and nobody else's. */
export function idOfForm(userId: string, formKey: string | undefined): string | undefined {
  if (formKey === undefined) return undefined;
  return createHash('sha256')
    .update(userId + formKey)
    .digest('hex')
    .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}
