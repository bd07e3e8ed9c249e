// Installs Sekka in an empty folder as a user would, and checks the `sekka` command there.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { pick, ROOT, script } from './run.js';

const { version } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));

function output(command, args, cwd) {
  return execFileSync(command, args, { cwd, stdio: ['ignore', 'pipe', 'inherit'] })
    .toString()
    .trim();
}

const SOURCES = {
  tarball: (folder) => {
    output('npm', ['pack', '--loglevel=error', '--pack-destination', folder], ROOT);
    return `./sekka-${version}.tgz`;
  },
  git: () =>
    `git+${pathToFileURL(ROOT).href.replace(/\/$/, '')}#${output('git', ['rev-parse', 'HEAD'], ROOT)}`,
};

async function addressOf(server) {
  for await (const line of createInterface(server.stdout)) {
    const [, url] = /^Sekka is running at (\S+)/.exec(line) ?? [];
    if (url) return url;
  }
  throw new Error('The installed server did not start');
}

async function checkServing(url) {
  const get = async (path) => {
    const reply = await fetch(url + path);
    assert.equal(reply.status, 200, path);
    return reply;
  };
  const { items } = await (await get('/api/trips?origin=cairo&dest=alexandria')).json();
  await get(`/api/files/${items[0].vehicle.photoKeys[0]}`);
  const page = await (await get(`/trips/${items[0].id}`)).text();
  const bundle = await (await get(/<script src="([^"]+)"/.exec(page)[1])).text();
  await get(/"(\/assets\/[^"]+\.ttf)"/.exec(bundle)[1]);
}

async function check(source) {
  const folder = mkdtempSync(join(tmpdir(), 'sekka-install-'));
  const sekka = join(folder, 'node_modules/.bin/sekka');
  try {
    writeFileSync(join(folder, 'package.json'), '{}');
    output('npm', ['install', '--loglevel=error', '--no-audit', source(folder)], folder);
    assert.equal(output(sekka, ['--version'], folder), version);
    assert.match(output(sekka, ['--help'], folder), /^Usage: sekka/);
    const env = { PATH: process.env.PATH, DEMO: '1', PORT: '0' };
    const server = spawn(sekka, { cwd: folder, env, stdio: ['ignore', 'pipe', 'inherit'] });
    const exited = once(server, 'exit');
    try {
      await checkServing(await addressOf(server));
    } finally {
      server.kill();
      await exited;
    }
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}

await script(async (args) => {
  for (const name of args.length > 0 ? args : Object.keys(SOURCES)) {
    await check(...pick(SOURCES, [name]));
    console.log(`Installed from the ${name} source, sekka serves the API and the web app.`);
  }
});
