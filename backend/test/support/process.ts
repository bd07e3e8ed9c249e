import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import supertest from 'supertest';
import { packagePath } from '../../src/common/paths.js';
import { openSocket } from './socket.js';

/** Asks until the answer is truthy, and gives it. */
export async function eventually<T>(ask: () => T | Promise<T>, withinMs = 40_000) {
  for (const deadline = Date.now() + withinMs; Date.now() < deadline; await sleep(50)) {
    const answer = await ask();
    if (answer) return answer;
  }
  throw new Error(`Never true: ${ask}`);
}

/** `backend/dist/main.js` as an operator runs it, with no settings but the given ones. */
export class ServerProcess {
  readonly child;
  /** The exit code, or null after a kill. */
  readonly exited: Promise<number | null>;
  stdout = '';
  stderr = '';
  url = '';

  constructor(env: Record<string, string>) {
    this.child = spawn(process.execPath, [packagePath('dist/main.js')], {
      cwd: tmpdir(),
      env: { TMPDIR: tmpdir(), PORT: '0', ...env },
    });
    this.child.stdout.setEncoding('utf8').on('data', (text) => (this.stdout += text));
    this.child.stderr.setEncoding('utf8').on('data', (text) => (this.stderr += text));
    this.exited = once(this.child, 'close').then(([code]) => code);
  }

  /** The first group of `pattern`, once the server has printed it. */
  printed(pattern: RegExp) {
    return eventually(() => {
      if (this.child.exitCode !== null) throw new Error(`The server exited: ${this.stderr}`);
      return pattern.exec(this.stdout)?.[1];
    });
  }

  async ready() {
    this.url = await this.printed(/Sekka is running at (\S+)\n/);
    return this;
  }

  stop(signal: NodeJS.Signals = 'SIGTERM') {
    this.child.kill(signal);
    return this.exited;
  }

  api(person?: { token: string }) {
    const agent = supertest.agent(`${this.url}/api`);
    return person ? agent.auth(person.token, { type: 'bearer' }) : agent;
  }

  socket(person: { token: string }) {
    return openSocket(this.url, person);
  }

  /** Signs in the ordinary way, with the code from the log. `phone` is in E.164. */
  async signIn(phone: string) {
    await this.api().post('/auth/otp/request').send({ phone }).expect(200);
    const code = await this.printed(new RegExp(`sms to=\\${phone} code=(\\d{6})`));
    const { body } = await this.api().post('/auth/otp/verify').send({ phone, code }).expect(200);
    return { ...body.user, token: body.token };
  }
}

/** Gives a way to launch servers, and kills those still running at `cleanUp`. */
export function processLauncher(cleanUp = afterEach) {
  const launched: ServerProcess[] = [];
  cleanUp(() => Promise.all(launched.splice(0).map((server) => server.stop('SIGKILL'))));
  return (env: Record<string, string>) => launched[launched.push(new ServerProcess(env)) - 1];
}
