import { LIMITS } from '@sekka/contract';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button, IconButton } from '../../../components/Button';
import { CityField } from '../../../components/city/CityField';
import { CitySheet } from '../../../components/city/CitySheet';
import { Row, Stack } from '../../../components/Stack';
import type { ApiForm } from '../../../hooks/useApiForm';
import { useRegion } from '../../../hooks/useRegion';
import { useFormText } from '../../../i18n/text/form';
import { usePublishingText } from '../../../i18n/text/publishing';
import { DateField } from '../../../platform/DateField';
import { colors, layout, space } from '../../../theme';
import type { TripValues } from './useTripForm';

export function StopFields({ form }: { form: ApiForm<TripValues> }): ReactNode {
  const t = usePublishingText();
  const words = useFormText();
  const { cityName } = useRegion();
  const [adding, setAdding] = useState(false);
  const { originCity, destCity, stops, stopTimes, departAt } = form.values;
  const onRoute = [originCity, ...stops, destCity];

  /** Sets the stop at a place in the list, or takes it out. */
  const put = (index: number, stop?: { city: string; time: string }): void => {
    const around = (list: string[], item: string | undefined): string[] => [
      ...list.slice(0, index),
      ...(item === undefined ? [] : [item]),
      ...list.slice(index + 1),
    ];
    form.field('stops').onChange(around(stops, stop?.city));
    form.field('stopTimes').onChange(around(stopTimes, stop?.time));
  };
  return (
    <Stack gap="sm" style={styles.stops}>
      {stops.map((city, index) => {
        const number = index + 1;
        const time = stopTimes[index] ?? '';
        const timeLabel = t('stopTime', { city: cityName(city) });
        return (
          <Stack key={index} gap="sm">
            <Row>
              <CityField
                label={t('stop', { number })}
                value={city}
                exclude={onRoute.filter((other) => other !== city)}
                error={form.errorAt(`stops.${index}`)}
                onChange={(chosen) => put(index, { city: chosen, time })}
                style={layout.grow}
              />
              <IconButton
                icon="trash-outline"
                label={t('removeStop', { number })}
                onPress={() => put(index)}
              />
            </Row>
            <Row>
              <Stack grow>
                <DateField
                  label={words('optional', { label: timeLabel })}
                  mode="datetime"
                  value={time}
                  near={stopTimes[index - 1] || departAt}
                  error={form.errorAt(`stopTimes.${index}`)}
                  onChange={(chosen) => put(index, { city, time: chosen })}
                />
              </Stack>
              {!!time && (
                <IconButton
                  icon="close"
                  label={words('clear', { label: timeLabel })}
                  onPress={() => put(index, { city, time: '' })}
                />
              )}
            </Row>
          </Stack>
        );
      })}
      {stopTimes.includes('') && (
        <AppText variant="small" color="muted">
          {t('stopsHint')}
        </AppText>
      )}
      {stops.length < LIMITS.stops && (
        <Button
          label={t('addStop')}
          icon="add"
          kind="quiet"
          small
          onPress={() => setAdding(true)}
          style={styles.add}
        />
      )}
      <CitySheet
        open={adding}
        onClose={() => setAdding(false)}
        title={t('addStop')}
        value={undefined}
        exclude={onRoute}
        onChange={(city) => put(stops.length, { city, time: '' })}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  stops: {
    marginStart: space.lg,
    paddingStart: space.md,
    borderStartWidth: 2,
    borderColor: colors.line,
  },
  add: { alignSelf: 'flex-start' },
});
