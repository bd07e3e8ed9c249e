import type { ReactNode } from 'react';
import { DAY_MINUTES } from '@sekka/contract';
import { AppText } from '../../../../components/AppText';
import { Row, Stack } from '../../../../components/Stack';
import { useFiltersText } from '../../../../i18n/text/filters';
import { Slider } from '../../../../platform/Slider';
import { type ChangeSearch, clockText, windowParams } from '../searchParams';

const STEP = 30;

interface TimeSliderProps {
  label: string;
  minutes: number;
  earliest: number;
  onChange: (minutes: number) => void;
}

function TimeSlider({ label, minutes, earliest, onChange }: TimeSliderProps): ReactNode {
  return (
    <Stack gap="none">
      <Row aria-hidden justify="space-between">
        <AppText variant="small" color="muted">
          {label}
        </AppText>
        <AppText variant="strong">{clockText(minutes)}</AppText>
      </Row>
      <Slider
        label={label}
        value={Math.round(minutes / STEP)}
        valueText={clockText(minutes)}
        min={earliest / STEP}
        max={(earliest + DAY_MINUTES) / STEP - 1}
        onChange={(step) => onChange(step * STEP)}
      />
    </Stack>
  );
}

/** Both ends are minutes after midnight. A window that ends before it starts crosses midnight. */
export function WindowSliders({
  from,
  to,
  onChange,
}: {
  from: number;
  to: number;
  onChange: ChangeSearch;
}): ReactNode {
  const t = useFiltersText();
  // A window cannot be empty, so an end that lands on the other moves it by a step.
  const setStart = (start: number): void =>
    onChange(windowParams(start, start === to ? to + STEP : to));
  const setEnd = (end: number): void =>
    onChange(windowParams(end === from ? from - STEP : from, end));
  return (
    <>
      <TimeSlider label={t('earliest')} minutes={from} earliest={0} onChange={setStart} />
      <TimeSlider label={t('latest')} minutes={to} earliest={STEP} onChange={setEnd} />
      <AppText variant="small" color="muted">
        {from > to
          ? t('overnight', { from: clockText(from), to: clockText(to) })
          : t('overnightHint')}
      </AppText>
    </>
  );
}
