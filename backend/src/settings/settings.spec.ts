import { resolve } from 'node:path';
import { loadSettings } from './settings.js';

test('the defaults are private: loopback, no sample data, limits on, no proxy believed', () => {
  expect(loadSettings({ PORT: '', HOST: ' ' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    DEMO: false,
    RATE_LIMITS: true,
    TRUST_PROXY: 'off',
    DATA_DIR: resolve('.data'),
  });
});

test('sample data has a folder of its own', () => {
  expect(loadSettings({ DEMO: '1' }).DATA_DIR).toBe(resolve('.data-demo'));
});

test.each([
  ['PORT', '65536'],
  ['PORT', '-1'],
  ['DATABASE_URL', 'mysql://db/sekka'],
  ['REDIS_URL', 'localhost:6379'],
  ['APP_SECRET', 'short'],
  ['DEMO', 'maybe'],
  ['REVIEWER_PHONES', ','],
  ['SMS_GATEWAY_URL', 'sms.example.com'],
  ['PUBLIC_URL', 'ftp://example.com'],
  ['RATE_LIMITS', 'some'],
  ['LOG_LEVEL', 'loud'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => loadSettings({ [name]: value })).toThrow(new RegExp(`^${name} must [^;]+\\.$`));
});

test('production needs all three of its settings', () => {
  const env = {
    NODE_ENV: 'production',
    APP_SECRET: 'sixteen-letters!',
    SMS_GATEWAY_URL: 'https://sms.example.com/send',
    REVIEWER_PHONES: '٠١٠٠١٢٣٤٥٦٧',
  };
  expect(loadSettings(env)).toMatchObject(env);
  for (const name of ['APP_SECRET', 'SMS_GATEWAY_URL', 'REVIEWER_PHONES']) {
    expect(() => loadSettings({ ...env, [name]: '' })).toThrow(`needs ${name}.`);
  }
});
