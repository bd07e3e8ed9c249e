import { type ReactNode, useState } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Stack';
import { showFailure, showToast } from '../../../components/Toast';
import { leftToRight } from '../../../i18n/bidi';
import { useBookingText } from '../../../i18n/text/booking';
import { copyText } from '../../../platform/clipboard';
import { openChat } from '../../../platform/whatsApp';

/** Opens WhatsApp; where that fails, the number appears with Copy. */
export function MessageDriver({ phone }: { phone: string }): ReactNode {
  const t = useBookingText();
  const [opened, setOpened] = useState(true);
  const open = (): void => void openChat(phone.replace(/\D/g, '')).then(setOpened);
  const copy = (): void => void copyText(phone).then(() => showToast(t('copied')), showFailure);
  return (
    <>
      {!opened && (
        <>
          <Notice tone="bad" text={t('notOpened')} />
          <Row justify="space-between" wrap>
            <AppText variant="value" selectable>
              {leftToRight(phone)}
            </AppText>
            <Button
              label={t('copy')}
              name={t('copyNumber')}
              icon="copy-outline"
              kind="secondary"
              small
              onPress={copy}
            />
          </Row>
        </>
      )}
      <Button label={t('message')} icon="logo-whatsapp" onPress={open} />
    </>
  );
}
