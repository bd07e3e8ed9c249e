import type { TripCard } from '@sekka/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Tap } from '../../../components/Tap';
import { showToast } from '../../../components/Toast';
import { useCompareText } from '../../../i18n/text/compare';
import { MAX_COMPARED, setChosen, unchoose } from '../../../storage/compareChoice';
import { space, TOUCH } from '../../../theme';
import { useCompareChoice } from './useCompareChoice';
import { useTripName } from './useTripName';

export function useIsCompared(trip: TripCard): boolean {
  return useCompareChoice(trip).some(({ id }) => id === trip.id);
}

export function CompareToggle({ trip }: { trip: TripCard }): ReactNode {
  const t = useCompareText();
  const nameOf = useTripName();
  const chosen = useCompareChoice(trip);
  const { id, leg, departAt } = trip;
  const checked = chosen.some((each) => each.id === id);
  const toggle = (): void => {
    if (checked) unchoose(id);
    else if (chosen.length >= MAX_COMPARED) showToast(t('tooMany'), 'bad');
    else setChosen([...chosen, { id, from: leg.from, to: leg.to, departAt }]);
  };
  return (
    <Tap
      role="checkbox"
      aria-checked={checked}
      aria-label={t('compareTrip', nameOf(trip))}
      onPress={toggle}
      style={styles.toggle}
    >
      <AppText variant="small" color={checked ? 'text' : 'muted'}>
        {t('compare')}
      </AppText>
      <Icon
        name={checked ? 'checkbox' : 'square-outline'}
        size={22}
        color={checked ? 'accent' : 'muted'}
      />
    </Tap>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH,
    minWidth: TOUCH,
  },
});
