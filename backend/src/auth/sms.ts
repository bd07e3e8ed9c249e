import { unescape } from 'node:querystring';
import type { Language } from '@sekka/contract';
import type { Log } from '../common/log.js';

const GATEWAY_TIMEOUT_MS = 10_000;

/** A gateway that was too slow to answer may still have sent the message. */
export function mayHaveSent(failure: unknown): boolean {
  return (Object(failure) as Error).name === 'TimeoutError';
}

export abstract class SmsSender {
  abstract sendCode(to: string, code: string, language: Language): Promise<void>;
}

/** For a server with no gateway: whoever reads its log can sign in. */
export class LoggedSms extends SmsSender {
  private readonly log: Log;

  constructor(log: Log) {
    super();
    // Nobody could sign in if a quiet LOG_LEVEL hid the codes.
    this.log = log.child({}, { level: 'warn' });
  }

  async sendCode(to: string, code: string): Promise<void> {
    this.log.warn(`sms to=${to} code=${code}`);
  }
}

export class GatewaySms extends SmsSender {
  private readonly url: URL;
  private readonly headers = new Headers({ 'content-type': 'application/json' });

  constructor(address: string) {
    super();
    this.url = new URL(address);
    // fetch refuses an address with a password, and quotes it in the error that we would log.
    const { username, password } = this.url;
    if (username || password) {
      const pair = Buffer.from(unescape(`${username}:${password}`));
      this.headers.set('authorization', `Basic ${pair.toString('base64')}`);
      this.url.username = this.url.password = '';
    }
  }

  async sendCode(to: string, code: string, language: Language): Promise<void> {
    const text =
      language === 'ar'
        ? `رمز الدخول إلى سكة: ${code}. لا تشاركه مع أحد.`
        : `Your Sekka code is ${code}. Do not share it.`;
    const reply = await fetch(this.url, {
      method: 'POST',
      headers: this.headers,
      body: JSON.stringify({ to, text }),
      redirect: 'error',
      signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
    });
    await reply.body?.cancel();
    if (!reply.ok) throw new Error(`The SMS gateway answered ${reply.status}`);
  }
}
