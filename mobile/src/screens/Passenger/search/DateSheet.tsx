import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Sheet } from '../../../components/Sheet';
import { Row, Stack } from '../../../components/Stack';
import { useFormat } from '../../../i18n/format';
import { useSearchText } from '../../../i18n/text/search';
import type { SearchParams } from '../../../navigation/routes';
import { layout } from '../../../theme';
import { daysAfter, monthOf, monthsAfter, weeksOf } from './days';
import { MonthGrid } from './MonthGrid';
import { PriceNote } from './PriceNote';
import { lastTravelDay, usableDate } from './searchValues';
import { useMonthPrices } from './useMonthPrices';
import { useDateName, useToday } from './useToday';

// What a month of six weeks needs, with all that stands around it.
const FULL_HEIGHT = 630;

interface MonthViewProps {
  search: SearchParams;
  /** Undefined is "Any date". */
  onPick: (date: string | undefined) => void;
}

interface DateSheetProps extends MonthViewProps {
  open: boolean;
  onClose: () => void;
}

/** Closes itself after a pick. */
export function DateSheet({ open, onClose, search, onPick }: DateSheetProps): ReactNode {
  const t = useSearchText();
  const today = useToday();
  const dateName = useDateName();
  const { height, fontScale } = useWindowDimensions();
  const share = Math.min(92, Math.ceil((100 * FULL_HEIGHT * fontScale) / height));
  const pick = (date: string | undefined): void => {
    onPick(date);
    onClose();
  };
  const shortcuts = (
    <Row wrap>
      {[today, daysAfter(today, 1), undefined].map((date) => (
        <Chip
          key={date ?? 'any'}
          label={dateName(date)}
          selected={date === search.date}
          aria-current={date === search.date}
          onPress={() => pick(date)}
          style={{ flexGrow: 1 }}
        />
      ))}
    </Row>
  );
  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={t('travelDate')}
      height={`${share}%`}
      header={shortcuts}
    >
      <MonthView search={search} onPick={pick} />
    </Sheet>
  );
}

function MonthView({ search, onPick }: MonthViewProps): ReactNode {
  const t = useSearchText();
  const format = useFormat();
  const today = useToday();
  const lastDay = lastTravelDay(today);
  const [turnedTo, setMonth] = useState(monthOf(usableDate(search.date, today) ?? today));
  // The month may end while the sheet is open.
  const month = turnedTo < monthOf(today) ? monthOf(today) : turnedTo;
  const openDays = weeksOf(month)
    .flat()
    .filter((day) => monthOf(day) === month && day >= today && day <= lastDay);
  const prices = useMonthPrices(search, openDays);
  return (
    <Stack gap="sm">
      <Row>
        <IconButton
          icon="chevron-back"
          label={t('previousMonth')}
          disabled={month <= monthOf(today)}
          onPress={() => setMonth(monthsAfter(month, -1))}
        />
        <AppText variant="value" align="center" aria-live="polite" style={layout.grow}>
          {format.pattern(`${month}-01`, 'MMMM yyyy')}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label={t('nextMonth')}
          disabled={month >= monthOf(lastDay)}
          onPress={() => setMonth(monthsAfter(month, 1))}
        />
      </Row>
      <MonthGrid
        month={month}
        openDays={openDays}
        chosen={search.date}
        prices={prices}
        onPick={onPick}
      />
      <PriceNote prices={prices} wholeVehicle={search.private === 'true'} />
    </Stack>
  );
}
