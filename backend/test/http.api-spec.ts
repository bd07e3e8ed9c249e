import * as contract from '@sekka/contract';
import { addPerson, newPhone } from './support/fixtures.js';
import { serverForFile } from './support/server.js';

const server = serverForFile();

const post = (body) => server.api().post('/auth/otp/request').type('json').send(body);

describe('every refusal has the one shape', () => {
  test.each([
    ['broken JSON', 400, 'malformed', () => post('{"phone":')],
    ['deep JSON', 400, 'malformed', () => post('['.repeat(20_000) + ']'.repeat(20_000))],
    ['a false encoding', 400, 'malformed', () => post('{}').set('content-encoding', 'gzip')],
    ['no session', 401, 'unauthenticated', () => server.api({ token: 'x' }).get('/me')],
    ['an unknown path', 404, 'not_found', () => server.api().get('/nothing')],
    ['an unknown method', 404, 'not_found', () => server.api().delete('/health')],
    ['over 100 KB', 413, 'too_large', () => post({ phone: '1'.repeat(110_000) })],
    ['no body', 422, 'required', () => post()],
    ['a wrong type', 422, 'invalid', () => post({ phone: 1 })],
    ['a NUL', 422, 'bad_characters', () => post({ phone: '010\u0000' })],
  ])('%s', async (_, status, code, call) => {
    const reply = await call().expect(status).expect('content-type', /json/);
    const fields = status === 422 ? { phone: code } : undefined;
    expect(reply.body).toEqual({ code, message: expect.stringMatching(/\w/), fields });
    expect(reply.get('x-request-id')).toBeTruthy();
  });

  test('a limit, with its wait in the body and the header', async () => {
    const phone = newPhone();
    await post({ phone }).expect(200);
    const { body } = await post({ phone }).expect(429).expect('retry-after', '60');
    expect(body).toEqual({ code: 'code_too_soon', message: expect.any(String), retryAfter: 60 });
  });

  test('a fault of ours, whose cause goes to the log alone', async () => {
    await server.db.$executeRaw`ALTER TABLE sign_in_codes RENAME TO away`;
    const reply = await post({ phone: newPhone() });
    await server.db.$executeRaw`ALTER TABLE away RENAME TO sign_in_codes`;
    expect(reply.status).toBe(500);
    expect(reply.body).toEqual({ code: 'internal', message: contract.PROBLEMS.internal.en });
    const logged = server.logLines.find((line) => line.includes(reply.get('x-request-id')));
    expect(logged).toContain('sign_in_codes');
  });
});

describe('request ids', () => {
  test("a caller's is kept and logged, without the token or the query", async () => {
    const person = await addPerson(server);
    const call = server.api(person).get('/me?note=private').set('x-request-id', 'app-7');
    await call.expect('x-request-id', 'app-7');
    await server.api().get('/health');
    const line = server.logLines.find((each) => each.includes('app-7'));
    expect(JSON.parse(line)).toMatchObject({ method: 'GET', path: '/api/me', status: 200 });
    expect(server.logLines.join()).not.toMatch(new RegExp(`${person.token}|private`));
  });

  test.each(['', 'two words', 'x'.repeat(65)])('%j is replaced by a fresh one', async (given) => {
    const idOf = async () =>
      (await server.api().get('/health').set('x-request-id', given)).get('x-request-id');
    const [first, second] = [await idOf(), await idOf()];
    expect(first).toMatch(/^[\da-f-]{36}$/);
    expect(second).not.toBe(first);
  });
});

test.each(['/health', '/health/live'])('%s is open to all', async (path) => {
  await server.api().get(path).expect(200, { status: 'ok' });
});

test.each(['/health', '/nothing'])('%s carries the security headers', async (path) => {
  const { headers } = await server.api().get(path);
  expect(headers).toMatchObject({
    'content-security-policy': expect.stringContaining("script-src 'self';"),
    'strict-transport-security': expect.stringContaining('max-age='),
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'SAMEORIGIN',
    'referrer-policy': 'no-referrer',
  });
  expect(headers).not.toHaveProperty('x-powered-by');
});

test('a large reply is compressed for a client that asks', async () => {
  const region = (encoding) => server.api().get('/region').set('accept-encoding', encoding);
  const [packed, plain] = [await region('gzip'), await region('identity')];
  expect([packed.get('content-encoding'), plain.get('content-encoding')]).toEqual([
    'gzip',
    undefined,
  ]);
  expect(packed.body).toEqual(plain.body);
});

describe('OpenAPI', () => {
  let document;
  beforeAll(async () => void (document = (await server.api().get('/docs-json').expect(200)).body));

  const schemaOf = (part) => Object.values(part.content)[0].schema;
  const propertiesOf = (schema) =>
    (schema.$ref ? document.components.schemas[schema.$ref.split('/').at(-1)] : schema).properties;

  const endpoints = Object.entries(contract)
    .filter(([name]) => name.endsWith('Api'))
    .flatMap(([, table]) => Object.values(table));

  test.each(endpoints)('describes $method $path as the contract does', (endpoint) => {
    const { method, path, access, query, body, reply } = endpoint;
    const operation =
      document.paths[`/api${path.replace(/:(\w+)/g, '{$1}')}`][method.toLowerCase()];
    const { default: refusal, ...successes } = operation.responses;
    const names = (schema) => Object.keys(schema.shape ?? schema.in?.shape ?? {});
    const documented = (part) => Object.keys(propertiesOf(schemaOf(part)) ?? {});

    expect(documented(refusal)).toEqual(names(contract.errorBody));
    expect(operation.security !== undefined).toBe(access !== 'anyone');
    if (reply) expect(documented(Object.values(successes)[0])).toEqual(names(reply));
    if (body)
      expect(documented(operation.requestBody)).toEqual(expect.arrayContaining(names(body)));
    const inQuery = operation.parameters.filter((each) => each.in === 'query');
    expect(inQuery.map(({ name }) => name).sort()).toEqual(query ? names(query).sort() : []);
  });

  test('has a page to read', async () => {
    await server
      .api()
      .get('/docs')
      .expect(200)
      .expect(/swagger-ui/);
  });
});
