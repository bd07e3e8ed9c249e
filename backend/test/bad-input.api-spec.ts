import { randomUUID } from 'node:crypto';
import { stringify } from 'node:querystring';
import { PROBLEMS } from '@sekka/contract';
import fc from 'fast-check';
import { CALLS, ENDPOINTS, send, validCall } from './access/calls.js';
import { databaseDigest, setScene } from './access/scene.js';
import { BAD_JSON, BAD_TEXT, oddJson, oddText, pathsIn, withValue } from './access/spoilers.js';
import { serverForFile } from './support/server.js';

const server = serverForFile();

/** What is wrong with a refusal, if anything: it has the one shape, and a code of its status. */
function flawOf({ status, type, body }) {
  if (status < 400 || status >= 500) return `status ${status}`;
  if (type !== 'application/json' || PROBLEMS[body.code]?.status !== status) return 'no known code';
  if (!/\w/.test(body.message ?? '') || body.message.includes('{limit}')) return 'no message';
  if (JSON.stringify(body).length > 5000) return 'too long';
  return status === 422 && !body.fields ? 'no field named' : null;
}

/** The fields of a call's query: those that it sends, and those that it could. */
const queryFields = (name) => Object.keys(ENDPOINTS[name].query?.shape ?? {});

/** Each way of spoiling one part of a valid call, with the status or the field that refuses it. */
function* spoilings(name, { path, id, query = {}, body, form }) {
  if (id) {
    const ids = ['0', 'null', '%00', '%ED%A0%80', '%E0%A4%A', '%', `${id}'`, 'x'.repeat(5000)];
    for (const bad of [...ids, randomUUID()]) yield [{ id: bad }, /^40[04]$/];
  }

  for (const field of queryFields(name)) {
    const { [field]: value = '1', ...rest } = query;
    const withQuery = (text) => ({ search: `${stringify(rest)}&${text}` });
    // Free text takes any characters that can be stored.
    const texts = field === 'q' ? ['%00', 'x'.repeat(5000)] : BAD_TEXT;
    for (const text of texts) yield [withQuery(`${field}=${text}`), field];
    yield [withQuery(stringify({ [field]: [value, value] })), field];
    yield [withQuery(`${field}%5B%5D=${value}`), `${field}[]`];
  }

  for (const field of Object.keys(form ?? {})) {
    for (const text of ['', 'x\0', '1e308', [form[field], form[field]]]) {
      yield [{ form: { ...form, [field]: text } }, field];
    }
    yield [{ form: { ...form, [field]: 'x'.repeat(5000) } }, /^400$/];
    yield [{ form: { ...form, [`${field}[a][b]`]: 'x' } }, /^4/];
  }
  if (form) yield [{ form: undefined, body: form }, /^4/];

  if (body) {
    const text = JSON.stringify(body);
    for (const steps of pathsIn(body)) {
      for (const json of BAD_JSON) yield [{ raw: withValue(body, steps, json) }, steps[0]];
    }
    const [first] = pathsIn(body);
    yield [{ raw: withValue(body, first, '['.repeat(9000) + ']'.repeat(9000)) }, /^400$/];
    yield [{ raw: withValue(body, first, `"${'x'.repeat(110_000)}"`) }, /^413$/];
    for (const raw of [text.slice(0, -1), `${text}x`, 'null', '"x"']) yield [{ raw }, /^400$/];
    yield [{ raw: `[${text}]` }, 'body'];
    for (const type of [
      'text/plain',
      'application/x-www-form-urlencoded',
      'multipart/form-data; boundary=b',
      'application/json; charset=koi8-r',
      ';;',
    ]) {
      yield [{ headers: { 'content-type': type } }, /^400$/];
    }
    for (const coding of ['gzip', 'br', 'x']) {
      yield [{ headers: { 'content-encoding': coding } }, /^400$/];
    }
  }

  if (/member|reviewer/.test(ENDPOINTS[name].access)) {
    for (const authorization of [
      'Bearer',
      'Basic eDp4',
      'Bearer ÿ',
      `Bearer ${'x'.repeat(5000)}`,
    ]) {
      yield [{ person: undefined, headers: { authorization } }, /^401$/];
    }
  }
  if (path === '/bookings') {
    for (const key of ['', 'x'.repeat(201), 'a\x85b']) {
      yield [{ headers: { 'idempotency-key': key } }, 'Idempotency-Key'];
    }
  }
  // A stream that is still being sent would be cut off before the reply could be read.
  if (!form) yield [{ headers: { 'x-note': 'x'.repeat(20_000) } }, /^413$/];
}

/** Sets any one field of a valid call to anything, sound or not. */
function oddChanges(name, { id, query, body, form }) {
  const anyOf = (list) => fc.constantFrom(...list);
  const inherited = ['__proto__', 'constructor', 'toString'];
  const changes = [
    fc
      .tuple(anyOf([...queryFields(name), ...inherited]), oddText)
      .map(([field, text]) => ({ search: stringify({ ...query, [field]: text }) })),
    fc
      .tuple(
        anyOf(['accept', 'accept-encoding', 'range', 'origin', 'x-forwarded-for']),
        fc.string(),
      )
      .map(([header, text]) => ({ headers: { [header]: text } })),
  ].map((arbitrary, index) => ({ arbitrary, weight: index === 0 && query ? 10 : 1 }));
  if (id) {
    const arbitrary = oddText.map((text) => ({ id: encodeURIComponent(`x${text}`) }));
    changes.push({ arbitrary, weight: 1 });
  }
  if (body) {
    const unsent = Object.keys(ENDPOINTS[name].body.shape ?? {}).filter((key) => !(key in body));
    const paths = [...pathsIn(body), ...[...unsent, ...inherited].map((key) => [key])];
    const arbitrary = fc
      .tuple(anyOf(paths), oddJson)
      .map(([steps, json]) => ({ set: { steps, json } }));
    changes.push({ arbitrary, weight: 20 });
  }
  if (form) {
    const arbitrary = fc
      .tuple(anyOf([...Object.keys(form), ...inherited, '__proto__[polluted]']), oddText)
      .map(([field, text]) => ({ form: { ...form, [field]: text } }));
    changes.push({ arbitrary, weight: 5 });
  }
  return fc.oneof(...changes);
}

test('every endpoint has a valid call to spoil', () => {
  expect(Object.keys(CALLS)).toEqual(expect.arrayContaining(Object.keys(ENDPOINTS)));
});

describe.each(Object.keys(ENDPOINTS))('%s', (name) => {
  test('refuses each ill-formed part by name, and changes nothing', async () => {
    const call = await validCall(name, await setScene(server));
    const before = await databaseDigest(server);
    const flaws = [];
    for (const [change, due] of spoilings(name, call)) {
      const reply = await send(server, { ...call, ...change });
      const named = Object.keys(reply.body.fields ?? {}).map((field) => field.split('.')[0]);
      const isDue = due instanceof RegExp ? due.test(String(reply.status)) : named.includes(due);
      const flaw = flawOf(reply) ?? (isDue ? null : `${due} was due: ${reply.text}`);
      if (flaw) flaws.push(`${flaw} for ${JSON.stringify(change).slice(0, 400)}`);
    }
    expect(flaws).toEqual([]);
    expect(await databaseDigest(server)).toBe(before);
    // Only the spoiled part was at fault.
    expect((await send(server, call)).status).toBeLessThan(300);
  });

  test('takes odd input or refuses it clearly', async () => {
    let call;
    const renew = async () => (call = await validCall(name, await setScene(server)));
    const isRead = name.startsWith('GET');
    await renew();
    const takesInput = call.query ?? call.body ?? call.form;
    const answers = fc.asyncProperty(oddChanges(name, call), async ({ set, ...change }) => {
      if (!call) await renew();
      const raw = set && withValue(call.body, set.steps, set.json);
      const reply = await send(server, { ...call, ...change, raw });
      if (reply.status >= 300) expect(flawOf(reply)).toBeNull();
      else if (!isRead) call = undefined;
      expect({}.polluted).toBeUndefined();
    });
    const numRuns = Number(process.env.FUZZ_RUNS ?? 10) / (takesInput ? 1 : 10);
    await fc.assert(answers, { seed: name.length, numRuns, endOnFailure: true });
  }, 300_000);
});

test('none of it was logged as a fault', () => {
  expect(server.logLines.filter((line) => JSON.parse(line).level >= 50)).toEqual([]);
});
