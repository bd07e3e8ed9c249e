import Postgrator from 'postgrator';
import { packagePath } from '../common/paths.js';
import { messageOf, StartupError } from '../common/startup-error.js';
import type { RunScript } from './connection.js';

const MIGRATION_LOCK = 7_355_001;

/** All or nothing, and one server at a time. After a failure, closing the connection undoes it. */
export async function migrate(run: RunScript, upTo = 'max'): Promise<void> {
  const folder = packagePath('prisma/migrations').replaceAll('\\', '/');
  const postgrator = new Postgrator({
    driver: 'pg',
    migrationPattern: `${folder.replace(/[*?[\]{}()!]/g, '[$&]')}/*.sql`,
    newline: 'LF',
    execQuery: run,
  });
  try {
    await run(`BEGIN; SELECT pg_advisory_xact_lock(${MIGRATION_LOCK})`);
    if ((await postgrator.getDatabaseVersion()) > (await postgrator.getMaxVersion())) {
      throw new StartupError('The database was written by a newer Sekka; upgrade this server.');
    }
    await postgrator.migrate(upTo);
    await run('COMMIT');
  } catch (error) {
    if (error instanceof StartupError) throw error;
    throw new StartupError(`The database cannot be migrated: ${messageOf(error)}.`);
  }
}
