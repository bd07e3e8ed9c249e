import { format } from 'date-fns/format';
import type { CSSProperties, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { WithError } from '../components/Field';
import { toDate, useFormat } from '../i18n/format';
import { colors, fonts, space, surfaces, TOUCH } from '../theme';
import type { DateFieldProps } from './dateFieldProps';

const box = { ...surfaces.field, paddingHorizontal: space.lg, paddingTop: space.sm };

const spelledOut = { marginTop: -space.xs, paddingBottom: space.sm };

const input: CSSProperties = {
  background: 'none',
  border: 0,
  color: colors.text,
  colorScheme: 'dark',
  fontFamily: fonts.bold,
  fontSize: 17,
  height: TOUCH,
  minWidth: 0,
  padding: 0,
};

export function DateField({ label, mode, value, onChange, error }: DateFieldProps): ReactNode {
  const { dayAndTime } = useFormat();
  const timed = mode === 'datetime';
  return (
    <WithError error={error}>
      <View style={[box, !!error && surfaces.invalid]}>
        <AppText variant="label" aria-hidden>
          {label}
        </AppText>
        <input
          aria-label={label}
          type={timed ? 'datetime-local' : 'date'}
          max={timed ? '2100-12-31T23:59' : '2100-12-31'}
          value={timed && value ? format(toDate(value), "yyyy-MM-dd'T'HH:mm") : value}
          onChange={({ target }) =>
            onChange(timed && target.value ? toDate(target.value).toISOString() : target.value)
          }
          style={input}
        />
        {/* The browser orders day and month by its own language, so 01/09 could be either. */}
        {timed && !!value && (
          <AppText variant="small" color="muted" style={spelledOut}>
            {dayAndTime(value)}
          </AppText>
        )}
      </View>
    </WithError>
  );
}
