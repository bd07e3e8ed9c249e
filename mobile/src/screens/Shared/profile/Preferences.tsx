import { activeRole, type ActiveRole, type Language, LANGUAGES } from '@sekka/contract';
import type { ReactNode } from 'react';
import { useOnline } from '../../../api/connection';
import { AppText } from '../../../components/AppText';
import { Choice } from '../../../components/Chip';
import { Section } from '../../../components/Section';
import { showFailure } from '../../../components/Toast';
import { chooseLanguage, LANGUAGE_NAMES, useLanguage } from '../../../i18n/language';
import { useCommonText } from '../../../i18n/text/common';
import { useProfileText } from '../../../i18n/text/profile';
import { useProfileChange } from './useProfileChange';

export function RoleChoice({ role }: { role: ActiveRole }): ReactNode {
  const t = useProfileText();
  const common = useCommonText();
  const online = useOnline();
  const change = useProfileChange();
  const shown = (change.isPending && change.variables.activeRole) || role;
  return (
    <Section title={t('role')}>
      <Choice
        label={t('role')}
        options={activeRole.options.map((value) => ({ value, label: t(value) }))}
        value={shown}
        disabled={!online || change.isPending}
        onChange={(chosen) => change.mutate({ activeRole: chosen })}
      />
      <AppText variant="small" color="muted">
        {online ? t(`${shown}Home`) : common('offline')}
      </AppText>
    </Section>
  );
}

/** The language is the device's own choice, so it can be changed offline too. */
export function LanguageChoice(): ReactNode {
  const t = useProfileText();
  const online = useOnline();
  const language = useLanguage();
  const change = useProfileChange();
  const choose = (chosen: Language): void => {
    if (online) change.mutate({ language: chosen });
    chooseLanguage(chosen).catch(showFailure);
  };
  return (
    <Section title={t('language')}>
      <Choice
        label={t('language')}
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={language}
        onChange={choose}
      />
    </Section>
  );
}
