import type { ReactNode } from 'react';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Card } from '../../../components/Stack';
import { useMe } from '../../../hooks/useMe';
import { useProfileText } from '../../../i18n/text/profile';
import { PersonHeading } from '../home/PersonHeading';
import { Leaving } from './Leaving';
import { NameForm } from './NameForm';
import { PhotoButtons } from './PhotoButtons';
import { LanguageChoice, RoleChoice } from './Preferences';
import { Security } from './Security';
import { Standing } from './Standing';

export function ProfileScreen(): ReactNode {
  const t = useProfileText();
  const me = useMe();
  return (
    <Screen title={t('title')}>
      <QueryView query={me}>
        {(user) => (
          <>
            <Card>
              <PersonHeading user={user} />
              <PhotoButtons hasPhoto={user.photoUrl !== null} />
              <NameForm key={user.name} name={user.name} />
            </Card>
            <RoleChoice role={user.activeRole} />
            <Standing user={user} />
          </>
        )}
      </QueryView>
      <LanguageChoice />
      <Security />
      <Leaving />
    </Screen>
  );
}
