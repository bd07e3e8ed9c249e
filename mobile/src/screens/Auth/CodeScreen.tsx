import { CODE_LENGTH, formatPhone } from '@sekka/contract';
import { type ReactNode, useState } from 'react';
import { requestCode, signIn } from '../../api/account';
import { isFailure } from '../../api/failure';
import { Button } from '../../components/Button';
import { DigitsField } from '../../components/DigitsField';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/Toast';
import { useAction } from '../../hooks/useAction';
import { useRegion } from '../../hooks/useRegion';
import { useSecondsUntil } from '../../hooks/useSecondsUntil';
import { leftToRight } from '../../i18n/bidi';
import { failureText, waitText } from '../../i18n/failureText';
import { useAuthText } from '../../i18n/text/auth';
import type { SignInProps } from '../../navigation/routes';
import { SignInStep } from './SignInStep';

export function CodeScreen({ route, navigation }: SignInProps<'Code'>): ReactNode {
  const { phone, resendAt } = route.params;
  const t = useAuthText();
  const { demo } = useRegion().region;
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const wait = useSecondsUntil(resendAt);

  const onError = (failure: Error): void => {
    const problem = failureText(failure);
    const count = isFailure(failure, 'wrong_code') ? Number(failure.body.triesLeft) : null;
    setError(count === null ? problem : t('triesLeft', { problem, count }));
  };
  const verify = useAction((digits: string) => signIn(phone, digits), { onError });
  const resend = useAction(() => requestCode(phone), {
    onError,
    onSuccess: ({ resendAfter }) => {
      navigation.setParams({ resendAt: Date.now() + resendAfter * 1000 });
      setCode('');
      setError(undefined);
      showToast(t('codeResent'));
    },
  });

  return (
    <SignInStep
      title={t('codeTitle')}
      hint={t('codeSentTo', { phone: leftToRight(formatPhone(phone)) })}
      footer={
        <Button
          label={t('verify')}
          writes
          busy={verify.isPending}
          onPress={() => verify.mutate(code)}
        />
      }
    >
      <DigitsField
        label={t('code')}
        length={CODE_LENGTH}
        value={code}
        onChangeText={setCode}
        onFilled={verify.mutate}
        error={error}
        autoComplete="one-time-code"
        autoFocus
      />
      <Button
        label={wait > 0 ? t('resendIn', { wait: waitText(wait) }) : t('resend')}
        kind="secondary"
        writes
        disabled={wait > 0}
        busy={resend.isPending}
        onPress={() => resend.mutate()}
      />
      {demo && <Notice text={t('codeInLog')} />}
    </SignInStep>
  );
}
