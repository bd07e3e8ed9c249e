import { callingCode, phoneFromParts } from '@sekka/contract';
import { type ReactNode, useState } from 'react';
import { requestCode } from '../../api/account';
import { isFailure } from '../../api/failure';
import { Button } from '../../components/Button';
import { TextField, WithError } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Stack';
import { useAction } from '../../hooks/useAction';
import { useRegion } from '../../hooks/useRegion';
import { failureText, problemText } from '../../i18n/failureText';
import { useIsRtl } from '../../i18n/language';
import { useAuthText } from '../../i18n/text/auth';
import type { SignInProps } from '../../navigation/routes';
import { useSession } from '../../storage/session';
import { layout } from '../../theme';
import { SignInStep } from './SignInStep';

export function PhoneScreen({ navigation }: SignInProps<'Phone'>): ReactNode {
  const t = useAuthText();
  const { country } = useRegion().region;
  const endedBy = useSession((session) => session.endedBy);
  const [prefix, setPrefix] = useState(callingCode(country));
  const [number, setNumber] = useState('');
  const [error, setError] = useState<string>();

  const toCode = (phone: string, waitSeconds = 0): void =>
    navigation.navigate('Code', { phone, resendAt: Date.now() + waitSeconds * 1000 });
  const send = useAction(requestCode, {
    onSuccess: ({ resendAfter }, phone) => toCode(phone, resendAfter),
    // Someone who went back a step still holds the code that was just sent.
    onError: (failure, phone) =>
      isFailure(failure, 'code_too_soon')
        ? toCode(phone, failure.body.retryAfter)
        : setError(failureText(failure)),
  });
  const submit = (): void => {
    const phone = phoneFromParts(prefix, number, country);
    setError(phone ? undefined : problemText('bad_phone'));
    if (phone) send.mutate(phone);
  };

  // A phone number reads left to right in both languages.
  const flexDirection = useIsRtl() ? 'row-reverse' : 'row';
  return (
    <SignInStep
      title={t('phoneTitle')}
      hint={t('phoneHint')}
      footer={<Button label={t('sendCode')} writes busy={send.isPending} onPress={submit} />}
    >
      {endedBy && <Notice tone="waiting" text={problemText(endedBy)} />}
      <WithError error={error}>
        <Row align="flex-end" style={{ flexDirection }}>
          <TextField
            label={t('countryCode')}
            value={prefix}
            onChangeText={setPrefix}
            inputMode="tel"
            maxLength={6}
            ltr
            style={{ width: 124 }}
          />
          <TextField
            label={t('phone')}
            value={number}
            onChangeText={setNumber}
            onSubmitEditing={submit}
            inputMode="tel"
            autoComplete="tel-national"
            autoFocus
            ltr
            style={layout.grow}
          />
        </Row>
      </WithError>
    </SignInStep>
  );
}
