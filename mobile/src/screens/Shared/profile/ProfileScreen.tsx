import { activeRole, type BodyOf, type Language, LANGUAGES, meApi } from '@sekka/contract';
import type { ReactNode } from 'react';
import { signOut } from '../../../api/account';
import { call } from '../../../api/client';
import { useOnline } from '../../../api/connection';
import { remember } from '../../../api/queries';
import { Button } from '../../../components/Button';
import { Choice } from '../../../components/Chip';
import { confirm } from '../../../components/Dialog';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { showFailure } from '../../../components/Toast';
import { useAction } from '../../../hooks/useAction';
import { useMe } from '../../../hooks/useMe';
import { chooseLanguage, LANGUAGE_NAMES, useLanguage } from '../../../i18n/language';
import { useProfileText } from '../../../i18n/text/profile';
import { PersonHeading } from '../home/PersonHeading';

export function ProfileScreen(): ReactNode {
  const t = useProfileText();
  const me = useMe();
  const online = useOnline();
  const language = useLanguage();
  const update = useAction((body: BodyOf<typeof meApi.update>) => call(meApi.update, { body }), {
    onSuccess: (user) => remember(meApi.get, {}, user),
  });

  const switchLanguage = (chosen: Language): void => {
    if (online) update.mutate({ language: chosen });
    chooseLanguage(chosen).catch(showFailure);
  };
  const leave = async (): Promise<void> => {
    if (await confirm({ title: t('signOut'), body: t('signOutBody'), yes: t('signOut') }))
      await signOut();
  };

  return (
    <Screen title={t('title')}>
      <QueryView query={me}>
        {(user) => (
          <>
            <PersonHeading user={user} />
            <Section title={t('role')}>
              <Choice
                label={t('role')}
                options={activeRole.options.map((value) => ({ value, label: t(value) }))}
                value={user.activeRole}
                disabled={!online}
                onChange={(role) => update.mutate({ activeRole: role })}
              />
            </Section>
          </>
        )}
      </QueryView>
      <Section title={t('language')}>
        <Choice
          label={t('language')}
          options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={language}
          onChange={switchLanguage}
        />
      </Section>
      <Button
        label={t('signOut')}
        icon="log-out-outline"
        kind="secondary"
        onPress={() => void leave().catch(showFailure)}
      />
    </Screen>
  );
}
