import { PIN_LENGTH } from '@sekka/contract';
import { type ReactNode, useState } from 'react';
import { changePin } from '../../../api/account';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { DigitsField } from '../../../components/DigitsField';
import { Screen } from '../../../components/Screen';
import { showToast } from '../../../components/Toast';
import { useAction } from '../../../hooks/useAction';
import { problemText } from '../../../i18n/failureText';
import { useAuthText } from '../../../i18n/text/auth';
import { useCommonText } from '../../../i18n/text/common';
import { useProfileText } from '../../../i18n/text/profile';
import type { ScreenProps } from '../../../navigation/routes';
import { useNewPin } from '../../Auth/useNewPin';
import { wrongPinText } from '../../Auth/wrongPinText';

export function ChangePinScreen({ navigation }: ScreenProps<'ChangePin'>): ReactNode {
  const t = useProfileText();
  const auth = useAuthText();
  const common = useCommonText();
  const newPin = useNewPin();
  const [current, setCurrent] = useState('');
  const [tooShort, setTooShort] = useState(false);
  const change = useAction((pin: string) => changePin(current, pin), {
    onSuccess: (triesLeft) => {
      if (triesLeft !== null) return setCurrent('');
      showToast(t('pinChanged'));
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  const submit = (): void => {
    const pin = newPin.check();
    const complete = current.length === PIN_LENGTH;
    setTooShort(!complete);
    if (pin && complete) change.mutate(pin);
  };

  return (
    <Screen
      title={t('changePin')}
      footer={<Button label={common('save')} writes busy={change.isPending} onPress={submit} />}
    >
      <AppText color="muted">{auth('pinHint')}</AppText>
      <DigitsField
        label={auth('currentPin')}
        length={PIN_LENGTH}
        secureTextEntry
        autoFocus
        value={current}
        onChangeText={setCurrent}
        onFilled={() => setTooShort(false)}
        error={tooShort ? problemText('bad_pin') : wrongPinText(change.data)}
      />
      {newPin.fields}
    </Screen>
  );
}
