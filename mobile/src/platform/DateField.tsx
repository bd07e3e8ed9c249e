import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { startOfMinute } from 'date-fns/startOfMinute';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import { PickerField } from '../components/Field';
import { showFailure } from '../components/Toast';
import { dayOf, toDate, useFormat } from '../i18n/format';
import { useLanguage } from '../i18n/language';
import { useFormText } from '../i18n/text/form';
import type { DateFieldProps } from './dateFieldProps';

export function DateField({
  label,
  mode,
  value,
  onChange,
  near,
  error,
}: DateFieldProps): ReactNode {
  const t = useFormText();
  const format = useFormat();
  const language = useLanguage();
  const [wheelShown, setWheelShown] = useState(false);
  const start = toDate(value || near || new Date());
  const pick = (date: Date): void =>
    onChange(mode === 'date' ? dayOf(date) : startOfMinute(date).toISOString());

  const open = (): void => {
    if (Platform.OS === 'ios') {
      // The wheel reports only a turn, so what it opens on counts as chosen.
      if (!wheelShown) pick(start);
      return setWheelShown(!wheelShown);
    }
    // Android has no joint picker: it asks for the day, then the time.
    const askTime = (day: Date): void =>
      DateTimePickerAndroid.open({
        value: day,
        mode: 'time',
        is24Hour: true,
        onValueChange: (_, at) => pick(at),
        onError: showFailure,
      });
    DateTimePickerAndroid.open({
      value: start,
      mode: 'date',
      onValueChange: (_, day) => (mode === 'date' ? pick(day) : askTime(day)),
      onError: showFailure,
    });
  };

  const shown = mode === 'date' ? format.fullDate : format.dayAndTime;
  return (
    <>
      <PickerField
        label={label}
        value={value ? shown(value) : undefined}
        placeholder={t('choose')}
        error={error}
        onPress={open}
      />
      {wheelShown && (
        <DateTimePicker
          value={start}
          mode={mode}
          display="spinner"
          themeVariant="dark"
          locale={`${language}@numbers=latn`}
          onValueChange={(_, date) => pick(date)}
        />
      )}
    </>
  );
}
