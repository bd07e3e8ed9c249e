import { getPathFromState } from '@react-navigation/native';
import { showFailure, showToast } from '../components/Toast';
import { useCommonText } from '../i18n/text/common';
import { linkConfig } from '../navigation/links';
import type { Routes } from '../navigation/routes';
import { shareLink } from '../platform/share';
import { useRegion } from './useRegion';

/** Shares the web address of a screen. */
export function useShareLink(): <Name extends keyof Routes>(
  name: Name,
  params: Routes[Name],
) => void {
  const t = useCommonText();
  const { publicUrl } = useRegion().region;
  return (name, params) => {
    const path = getPathFromState({ routes: [{ name, params }] }, linkConfig);
    shareLink(publicUrl + path).then(
      (how) => how === 'copied' && showToast(t('linkCopied')),
      showFailure,
    );
  };
}
