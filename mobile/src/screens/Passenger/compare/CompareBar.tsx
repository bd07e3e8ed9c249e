import { useNavigation } from '@react-navigation/native';
import type { Party } from '@sekka/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button, IconButton } from '../../../components/Button';
import { Row, Stack } from '../../../components/Stack';
import { useCompareText } from '../../../i18n/text/compare';
import type { Navigation } from '../../../navigation/routes';
import { setChosen } from '../../../storage/compareChoice';
import { space, surfaces } from '../../../theme';
import { partyParams } from '../trip/legFacts';
import { writeCompared } from './compareLink';
import { useCompareChoice } from './useCompareChoice';

export function CompareBar({ party }: { party: Party }): ReactNode {
  const t = useCompareText();
  const navigation = useNavigation<Navigation>();
  const chosen = useCompareChoice();
  if (chosen.length === 0) return null;
  const open = (): void =>
    navigation.navigate('Compare', { trips: writeCompared(chosen), ...partyParams(party) });
  return (
    <Row style={styles.bar}>
      <IconButton icon="close" label={t('clear')} onPress={() => setChosen([])} />
      <Stack gap="none" grow role="status">
        <AppText variant="smallStrong">{t('chosen', { count: chosen.length })}</AppText>
        {chosen.length === 1 && (
          <AppText variant="small" color="muted">
            {t('chooseAnother')}
          </AppText>
        )}
      </Stack>
      {chosen.length > 1 && (
        <Button label={t('compare')} small onPress={open} style={styles.open} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { ...surfaces.card, padding: space.sm, marginVertical: space.sm },
  open: { paddingHorizontal: space.gutter },
});
