import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useOnline } from '../api/connection';
import { useCommonText } from '../i18n/text/common';
import { colors, layout, radii, space, surfaces, TOUCH } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Tap } from './Tap';

const KINDS = {
  primary: { color: 'onAccent', box: { backgroundColor: colors.accent } },
  secondary: { color: 'text', box: { ...surfaces.field, backgroundColor: colors.card } },
  danger: { color: 'bad', box: { backgroundColor: colors.badGround } },
  quiet: { color: 'accent', box: {} },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  small?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** It changes data, so offline it is disabled and says why. */
  writes?: boolean;
  /** A fuller name for screen readers, where several buttons share a label. */
  name?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactNode {
  const {
    label,
    onPress,
    kind = 'primary',
    icon,
    small,
    busy,
    disabled,
    writes,
    name,
    style,
  } = props;
  const t = useCommonText();
  const blocked = !useOnline() && writes === true;
  const { color, box } = KINDS[blocked ? 'secondary' : kind];
  return (
    <Tap
      onPress={onPress}
      disabled={disabled || busy || blocked}
      aria-busy={busy}
      aria-label={blocked ? undefined : name}
      style={[styles.button, small && styles.small, box, style]}
    >
      <Row style={styles.content}>
        {busy ? (
          <ActivityIndicator aria-hidden color={colors[color]} />
        ) : (
          icon && <Icon name={icon} color={color} />
        )}
        <AppText
          variant={kind === 'primary' && !small ? 'value' : 'strong'}
          color={color}
          align="center"
        >
          {label}
        </AppText>
      </Row>
      {blocked && (
        <AppText variant="small" align="center">
          {t('offline')}
        </AppText>
      )}
    </Tap>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Drawn over it, such as a count. */
  children?: ReactNode;
}

export function IconButton({ icon, label, style, children, ...rest }: IconButtonProps): ReactNode {
  return (
    <Tap aria-label={label} style={[styles.round, style]} {...rest}>
      <Icon name={icon} />
      {children}
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    ...layout.centred,
    minHeight: 56,
    borderRadius: radii.field,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  small: { minHeight: TOUCH, paddingHorizontal: space.md },
  content: { maxWidth: '100%' },
  round: { ...surfaces.card, ...layout.centred, width: TOUCH, height: TOUCH },
});
