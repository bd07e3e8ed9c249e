import { readFileSync } from 'node:fs';
import { findProgram, howToGet } from './programs.js';
import { Failure, pick, run, script } from './run.js';
import { withPostgres } from './services.js';
import { ensure } from './steps.js';

const manifest = JSON.parse(readFileSync(new URL('../package.json', import.meta.url), 'utf8'));

const NO_SKIPS = '--no-skips';
// The command itself, as a signal would not pass through `npm run`.
const JEST = manifest.scripts.jest;

const jest = (project, env) => run(JEST, { args: ['--selectProjects', project], env });

const SUITES = {
  unit: { test: () => jest('unit') },
  embedded: { test: () => jest('embedded') },
  postgres: {
    needs: process.env.TEST_DATABASE_URL ? [] : ['PostgreSQL'],
    test: () => withPostgres((env) => jest('postgres', env)),
  },
  cluster: { needs: ['PostgreSQL', 'Redis'], test: () => jest('cluster') },
  app: { test: () => run('jest', { cwd: 'mobile' }) },
  browser: {
    needs: ['Chromium'],
    test: async () => {
      await ensure('web');
      await run('playwright test', { cwd: 'e2e', env: { CHROMIUM_PATH: findProgram('Chromium') } });
    },
  },
};

async function outcomeOf(name, { needs = [], test }) {
  const missing = needs.filter((program) => findProgram(program) === undefined);
  if (missing.length > 0) return { result: 'skipped', why: missing.map(howToGet).join('; ') };
  console.log(`\n▸ Testing: ${name}`);
  try {
    await test();
    return { result: 'passed' };
  } catch (error) {
    if (!(error instanceof Failure) || error.interrupted) throw error;
    return { result: 'failed', why: error.message };
  }
}

await script(async (args) => {
  const named = args.filter((arg) => arg !== NO_SKIPS);
  const names = named.length > 0 ? named : Object.keys(SUITES);
  const suites = pick(SUITES, names);
  await ensure('server');
  const outcomes = [];
  for (const [index, name] of names.entries()) {
    outcomes.push({ name, ...(await outcomeOf(name, suites[index])) });
  }

  console.log();
  for (const { name, result, why } of outcomes) {
    console.log(`${name.padEnd(9)} ${result}${why ? `: ${why}` : ''}`);
  }
  const count = (wanted) => outcomes.filter(({ result }) => result === wanted).length;
  console.log(
    `suites: ${count('passed')} passed, ${count('failed')} failed, ${count('skipped')} skipped`,
  );
  if (count('failed') > 0) throw new Failure('Some tests failed');
  if (count('skipped') > 0 && args.includes(NO_SKIPS)) {
    throw new Failure(`A suite was skipped, which ${NO_SKIPS} does not allow`);
  }
});
