import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, space, surfaces } from '../theme';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Titled } from './Titled';

interface ListRowProps extends TapProps {
  title: string;
  detail?: string;
  icon?: IconName;
  /** In place of the chevron. */
  end?: ReactNode;
}

/** A line that leads somewhere. */
export function ListRow({ title, detail, icon, end, style, ...rest }: ListRowProps): ReactNode {
  return (
    <Tap {...rest} style={[styles.row, style]}>
      {icon && <Icon name={icon} size={22} color="accent" />}
      <Titled title={title} detail={detail} />
      {end ?? <Icon name="chevron-forward" size={18} color="muted" />}
    </Tap>
  );
}

interface ToggleRowProps extends Omit<ListRowProps, 'end' | 'onPress'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function ToggleRow({ value, onChange, ...rest }: ToggleRowProps): ReactNode {
  const mark = (
    <Icon
      name={value ? 'checkbox' : 'square-outline'}
      size={24}
      color={value ? 'accent' : 'muted'}
    />
  );
  return (
    <ListRow
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      end={mark}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    ...surfaces.card,
    borderRadius: radii.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm + 2,
  },
});
