import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { layout, radii, space, surfaces, TOUCH } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Tap, type TapProps } from './Tap';

interface ChipProps extends TapProps {
  label: string;
  icon?: IconName;
  endIcon?: IconName;
  /** Its look. With the role `checkbox` or `radio` it is also its state. */
  selected?: boolean;
}

export function Chip({
  label,
  icon,
  endIcon,
  selected = false,
  style,
  ...rest
}: ChipProps): ReactNode {
  const checkable = rest.role === 'checkbox' || rest.role === 'radio';
  return (
    <Tap
      aria-checked={checkable ? selected : undefined}
      {...rest}
      style={[styles.chip, selected && surfaces.selected, style]}
    >
      {icon && <Icon name={icon} size={16} />}
      <AppText variant="smallStrong" align="center">
        {label}
      </AppText>
      {endIcon && <Icon name={endIcon} size={16} />}
    </Tap>
  );
}

interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

/** One of a few options, sharing the width and wrapping when they must. */
export function Choice<Value>({
  label,
  options,
  value,
  onChange,
  disabled,
}: ChoiceProps<Value>): ReactNode {
  return (
    <Row role="radiogroup" aria-label={label} align="stretch" wrap>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          disabled={disabled}
          onPress={() => onChange(option.value)}
          style={[styles.option, options.length === 2 ? styles.half : styles.snug]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...surfaces.field,
    ...layout.centred,
    flexDirection: 'row',
    gap: 6,
    minHeight: TOUCH,
    maxWidth: '100%',
    borderRadius: radii.pill,
    paddingHorizontal: space.md + 2,
  },
  option: { flexGrow: 1 },
  snug: { minWidth: TOUCH, paddingHorizontal: 6 },
  half: { flexBasis: '40%' },
});
