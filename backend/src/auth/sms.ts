import type { Language } from '@sekka/contract';
import type { Log } from '../common/log.js';

const GATEWAY_TIMEOUT_MS = 10_000;

export abstract class SmsSender {
  abstract sendCode(to: string, code: string, language: Language): Promise<void>;
}

/** For a server with no gateway: whoever reads its log can sign in. */
export class LoggedSms extends SmsSender {
  constructor(private readonly log: Log) {
    super();
  }

  async sendCode(to: string, code: string): Promise<void> {
    this.log.warn(`sms to=${to} code=${code}`);
  }
}

export class GatewaySms extends SmsSender {
  constructor(private readonly url: string) {
    super();
  }

  async sendCode(to: string, code: string, language: Language): Promise<void> {
    const text =
      language === 'ar'
        ? `رمز الدخول إلى سكة: ${code}. لا تشاركه مع أحد.`
        : `Your Sekka code is ${code}. Do not share it.`;
    const reply = await fetch(this.url, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ to, text }),
      redirect: 'error',
      signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
    });
    await reply.body?.cancel();
    if (!reply.ok) throw new Error(`The SMS gateway answered ${reply.status}`);
  }
}
