import { newPinInput, PIN_LENGTH } from '@sekka/contract';
import { type ReactNode, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { DigitsField } from '../../components/DigitsField';
import { problemText } from '../../i18n/failureText';
import { useAuthText } from '../../i18n/text/auth';

interface NewPin {
  fields: ReactNode;
  /** The PIN, or null after showing what is wrong with it. */
  check(): string | null;
}

/** A new PIN, entered twice. */
export function useNewPin(): NewPin {
  const t = useAuthText();
  const repeatInput = useRef<TextInput>(null);
  const [pin, setPin] = useState('');
  const [repeat, setRepeat] = useState('');
  const [checked, setChecked] = useState(false);

  const refusal = newPinInput.safeParse(pin).error?.issues[0]?.message;
  const due = (typed: string): boolean => checked || typed.length === PIN_LENGTH;
  const moveOn = (typed: string): void => {
    if (newPinInput.safeParse(typed).success) repeatInput.current?.focus();
  };
  return {
    fields: (
      <>
        <DigitsField
          label={t('newPin')}
          length={PIN_LENGTH}
          secureTextEntry
          value={pin}
          onChangeText={setPin}
          onFilled={moveOn}
          error={refusal && due(pin) ? problemText(refusal) : undefined}
        />
        <DigitsField
          ref={repeatInput}
          label={t('repeatPin')}
          length={PIN_LENGTH}
          secureTextEntry
          value={repeat}
          onChangeText={setRepeat}
          error={repeat !== pin && due(repeat) ? t('pinsDiffer') : undefined}
        />
      </>
    ),
    check: () => {
      setChecked(true);
      return !refusal && repeat === pin ? pin : null;
    },
  };
}
