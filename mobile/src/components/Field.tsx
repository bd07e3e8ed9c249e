import {
  type ReactNode,
  type Ref,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';
import { useIsRtl } from '../i18n/language';
import { directionProps } from '../platform/direction';
import { SheetInput } from '../platform/sheetInput';
import { colors, fonts, space, surfaces } from '../theme';
import { AppText } from './AppText';
import { SheetPhase } from './Sheet';
import { Stack } from './Stack';
import { Tap } from './Tap';

interface FieldProps {
  label: string;
  /** Already in the user's language. */
  error?: string;
  /** For the field as a whole, such as its width in a row. */
  style?: StyleProp<ViewStyle>;
}

/** Any control, with its error beneath it. */
export function WithError({
  error,
  style,
  children,
}: Omit<FieldProps, 'label'> & { children: ReactNode }): ReactNode {
  return (
    <Stack gap="xs" style={style}>
      {children}
      {!!error && (
        <AppText role="alert" variant="small" color="bad">
          {error}
        </AppText>
      )}
    </Stack>
  );
}

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  /** For phone numbers and codes, which read left to right in Arabic too. */
  ltr?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  style,
  ltr,
  autoFocus,
  ref,
  ...input
}: TextFieldProps): ReactNode {
  const rtl = useIsRtl();
  const [focused, setFocused] = useState(false);
  const sheet = useContext(SheetPhase);
  const own = useRef<TextInput>(null);
  useImperativeHandle(ref, () => own.current as TextInput);
  // Focus on a sheet that is still sliding in makes a browser scroll the page to reach it.
  useEffect(() => {
    if (autoFocus && sheet === 'settled') own.current?.focus();
  }, [autoFocus, sheet]);
  const Input = sheet ? (SheetInput as unknown as typeof TextInput) : TextInput;
  return (
    <WithError error={error} style={style}>
      <View style={[styles.box, focused && styles.focused, !!error && surfaces.invalid]}>
        <AppText variant="label" aria-hidden style={styles.label}>
          {label}
        </AppText>
        <Input
          ref={own}
          autoFocus={autoFocus && !sheet}
          aria-label={label}
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          {...directionProps(rtl && !ltr)}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[
            styles.input,
            input.multiline && styles.multiline,
            { textAlign: rtl ? 'right' : 'left' },
            ltr && styles.ltr,
          ]}
        />
      </View>
    </WithError>
  );
}

interface PickerFieldProps extends FieldProps {
  value: string | undefined;
  placeholder: string;
  onPress: () => void;
}

/** Shows a value that is chosen elsewhere, such as in a sheet. */
export function PickerField({
  label,
  error,
  style,
  value,
  placeholder,
  onPress,
}: PickerFieldProps): ReactNode {
  return (
    <WithError error={error} style={style}>
      <Tap
        aria-label={`${label}: ${value ?? placeholder}`}
        onPress={onPress}
        style={[styles.box, styles.picker, !!error && surfaces.invalid]}
      >
        <AppText variant="label">{label}</AppText>
        <AppText variant="value" color={value === undefined ? 'muted' : 'text'}>
          {value ?? placeholder}
        </AppText>
      </Tap>
    </WithError>
  );
}

const styles = StyleSheet.create({
  box: { ...surfaces.field, minHeight: 68 },
  focused: { borderColor: colors.accent },
  picker: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  label: { paddingHorizontal: space.lg, paddingTop: space.sm },
  input: {
    color: colors.text,
    fontFamily: fonts.bold,
    fontSize: 17,
    minHeight: 44,
    marginTop: -space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: 0,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, paddingVertical: space.sm, textAlignVertical: 'top' },
  ltr: { writingDirection: 'ltr' },
});
