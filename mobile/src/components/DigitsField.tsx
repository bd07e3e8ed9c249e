import { latinDigits } from '@sekka/contract';
import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from './Field';

interface DigitsFieldProps extends TextFieldProps {
  length: number;
  onChangeText: (digits: string) => void;
  /** Called as the last digit arrives. */
  onFilled?: (digits: string) => void;
}

/** A code or a PIN. Takes any digits, typed or pasted, and holds Latin ones. */
export function DigitsField({
  length,
  onChangeText,
  onFilled,
  ...rest
}: DigitsFieldProps): ReactNode {
  const change = (typed: string): void => {
    const digits = latinDigits(typed).replace(/\D/g, '').slice(0, length);
    onChangeText(digits);
    if (digits.length === length && digits !== rest.value) onFilled?.(digits);
  };
  return <TextField inputMode="numeric" autoComplete="off" ltr {...rest} onChangeText={change} />;
}
