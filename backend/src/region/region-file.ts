import { readFileSync } from 'node:fs';
import { describeProblem, type Region, region } from '@sekka/contract';
import { messageOf, StartupError } from '../common/startup-error.js';
import { canonicalZone } from './zone.js';

export function loadRegion(file: string): Region {
  const refuse = (cause: string): StartupError =>
    new StartupError(`REGION_FILE ${file} cannot be used: ${cause}.`);
  let content: unknown;
  try {
    content = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(file)));
  } catch (error) {
    throw refuse(`it must be JSON in UTF-8 (${messageOf(error).replace(/\s+/g, ' ')})`);
  }
  const parsed = region.safeParse(content);
  if (!parsed.success) {
    const [issue] = parsed.error.issues;
    const tag = issue?.message ?? 'invalid';
    const notNumber =
      tag === 'invalid' && issue?.code === 'invalid_type' && issue.expected === 'number';
    const cause = notNumber
      ? 'write a number, without quotes'
      : describeProblem(tag, 'en').replace(/^./, (first) => first.toLowerCase());
    throw refuse(`at ${issue?.path.join('.') || 'the top level'}, ${cause}`);
  }
  const timeZone = canonicalZone(parsed.data.timeZone);
  if (timeZone === null) throw refuse('timeZone is not an IANA zone such as Africa/Cairo');
  const seen = new Set<string>();
  for (const { id } of parsed.data.cities) {
    if (seen.has(id)) throw refuse(`two cities have the id "${id}"`);
    seen.add(id);
  }
  return { ...parsed.data, timeZone };
}
