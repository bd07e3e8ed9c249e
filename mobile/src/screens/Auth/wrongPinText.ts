import { problemText } from '../../i18n/failureText';
import { useAuthText } from '../../i18n/text/auth';

/** Nothing after a right PIN, or after the last try, which ends the session. */
export function wrongPinText(triesLeft: number | null | undefined): string | undefined {
  if (!triesLeft) return undefined;
  return useAuthText.now('triesLeft', { problem: problemText('wrong_pin'), count: triesLeft });
}
