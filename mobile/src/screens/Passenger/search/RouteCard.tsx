import { describeProblem, LIMITS } from '@sekka/contract';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { Choice } from '../../../components/Chip';
import { CityField } from '../../../components/city/CityField';
import { PickerField, WithError } from '../../../components/Field';
import { Card, Row, Stack } from '../../../components/Stack';
import { Stepper } from '../../../components/Stepper';
import { useRegion } from '../../../hooks/useRegion';
import { useLanguage } from '../../../i18n/language';
import { useCommonText } from '../../../i18n/text/common';
import { useSearchText } from '../../../i18n/text/search';
import { useTravelText } from '../../../i18n/text/travel';
import type { SearchParams } from '../../../navigation/routes';
import { space, surfaces } from '../../../theme';
import { DateSheet } from './DateSheet';
import { swapEnds, tidySearch, withCity, withWholeVehicle } from './searchValues';
import { useDateName, useToday } from './useToday';

interface RouteCardProps {
  value: SearchParams;
  onChange: (search: SearchParams) => void;
  onSubmit: (search: SearchParams) => void;
}

export function RouteCard({ value, onChange, onSubmit }: RouteCardProps): ReactNode {
  const t = useSearchText();
  const common = useCommonText();
  const travel = useTravelText();
  const language = useLanguage();
  const dateName = useDateName();
  const search = tidySearch(value, useRegion().cities, useToday());
  const [pickingDate, setPickingDate] = useState(false);
  const [refused, setRefused] = useState(false);
  const hasCity = Boolean(search.origin ?? search.dest);
  if (refused && hasCity) setRefused(false);

  const cityField = (end: 'origin' | 'dest'): ReactNode => (
    <CityField
      label={travel(end === 'origin' ? 'from' : 'to')}
      title={t(end === 'origin' ? 'leavingFrom' : 'goingTo')}
      value={search[end]}
      placeholder={hasCity ? common('anywhere') : undefined}
      onChange={(id) => onChange(withCity(search, end, id))}
      onAnywhere={() => onChange({ ...search, [end]: undefined })}
    />
  );
  return (
    <Card gap="sm" style={styles.card}>
      <WithError error={refused ? describeProblem('city_required', language) : undefined}>
        <Stack gap="sm">
          {cityField('origin')}
          <View style={styles.swapPlace}>
            <IconButton
              icon="swap-vertical"
              label={t('swap')}
              onPress={() => onChange(swapEnds(search))}
              style={surfaces.selected}
            />
          </View>
          {cityField('dest')}
        </Stack>
      </WithError>
      <Row align="stretch" wrap>
        <PickerField
          label={travel('date')}
          value={dateName(search.date)}
          placeholder={travel('anyDate')}
          onPress={() => setPickingDate(true)}
          style={styles.date}
        />
        <Stepper
          label={travel('seatsLabel')}
          value={Number(search.seats ?? 1)}
          max={LIMITS.seats}
          onChange={(seats) => onChange({ ...search, seats: String(seats) })}
          style={styles.seats}
        />
      </Row>
      <Choice
        label={t('bookingType')}
        options={[
          { value: false, label: travel('sharedSeat') },
          { value: true, label: travel('wholeVehicle') },
        ]}
        value={search.private === 'true'}
        onChange={(whole) => onChange(withWholeVehicle(search, whole))}
      />
      <Button
        label={t('showTrips')}
        onPress={() => (hasCity ? onSubmit(search) : setRefused(true))}
        style={styles.submit}
      />
      <DateSheet
        open={pickingDate}
        onClose={() => setPickingDate(false)}
        search={search}
        onPick={(date) => onChange({ ...search, date })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  swapPlace: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    end: space.md,
    zIndex: 1,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  // As wide as its words, so a long date or large text sends the seats to a line of their own.
  date: { flexGrow: 4, flexShrink: 1 },
  seats: { flexGrow: 1, flexBasis: 122 },
  submit: { marginTop: space.xs },
});
