import { existsSync, readdirSync, realpathSync } from 'node:fs';
import { delimiter, dirname, join, resolve } from 'node:path';
import { Failure } from './run.js';

const DEBIAN_POSTGRES = '/usr/lib/postgresql';

function debianPostgresFolders() {
  const versions = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES) : [];
  return versions.sort((a, b) => b - a).map((version) => join(DEBIAN_POSTGRES, version, 'bin'));
}

const PROGRAMS = {
  Chromium: {
    setting: 'CHROMIUM_PATH',
    names: ['chromium', 'chromium-browser', 'google-chrome', 'Google Chrome'],
    folders: ['/Applications/Google Chrome.app/Contents/MacOS'],
    aptPackage: 'chromium',
  },
  PostgreSQL: {
    setting: 'INITDB_PATH',
    names: ['initdb'],
    folders: debianPostgresFolders(),
    aptPackage: 'postgresql',
  },
  Redis: {
    setting: 'REDIS_SERVER_PATH',
    names: ['redis-server', 'valkey-server'],
    folders: [],
    aptPackage: 'redis-server',
  },
};

/** Where a program is, from its setting or else from PATH; undefined if it is not installed. */
export function findProgram(program) {
  const { setting, names, folders } = PROGRAMS[program];
  const given = process.env[setting];
  if (given) {
    if (existsSync(given)) return resolve(given);
    throw new Failure(`${setting} names ${given}, which does not exist`);
  }
  return [...(process.env.PATH ?? '').split(delimiter), ...folders]
    .flatMap((folder) => names.map((name) => resolve(folder, name)))
    .find((path) => existsSync(path));
}

export function missingPackages() {
  return Object.keys(PROGRAMS)
    .filter((program) => findProgram(program) === undefined)
    .map((program) => PROGRAMS[program].aptPackage);
}

export function howToGet(program) {
  const { aptPackage, setting } = PROGRAMS[program];
  return `${program} was not found (install it, as with "apt install ${aptPackage}", or set ${setting})`;
}

export function requireProgram(program) {
  const path = findProgram(program);
  if (path === undefined) throw new Failure(howToGet(program));
  return path;
}

/** One of PostgreSQL's programs, from the same installation as its `initdb`. */
export function postgresProgram(name) {
  return join(dirname(realpathSync(requireProgram('PostgreSQL'))), name);
}
