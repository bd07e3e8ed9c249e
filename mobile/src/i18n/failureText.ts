import { describeProblem } from '@sekka/contract';
import { ApiFailure } from '../api/failure';
import { formatsFor } from './format';
import { useLanguageStore } from './language';
import { useCommonText } from './text/common';

const t = useCommonText.now;

/** A contract problem, such as `too_long:80`, in the current language. */
export function problemText(tag: string): string {
  return describeProblem(tag, useLanguageStore.getState().language);
}

export function waitText(seconds: number): string {
  return seconds <= 60
    ? t('seconds', { seconds })
    : formatsFor(useLanguageStore.getState().language).duration(Math.ceil(seconds / 60));
}

/** Any thrown value as a sentence in the current language. */
export function failureText(error: unknown): string {
  if (!(error instanceof ApiFailure)) return t('unexpected');
  if (error.code === 'unreachable' || error.code === 'timedOut') return t(error.code);
  const problem = problemText(Object.values(error.fields)[0] ?? error.code);
  const { retryAfter } = error.body;
  return retryAfter === undefined || error.code === 'rate_limited'
    ? problem
    : t('tryAgainIn', { problem, wait: waitText(retryAfter) });
}
