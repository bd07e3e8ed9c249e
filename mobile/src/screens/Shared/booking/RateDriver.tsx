import { bookingsApi, MAX_STARS } from '@sekka/contract';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { call } from '../../../api/client';
import { refresh } from '../../../api/queryClient';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Section } from '../../../components/Section';
import { Card, Row } from '../../../components/Stack';
import { Tap } from '../../../components/Tap';
import { showToast } from '../../../components/Toast';
import { useAction } from '../../../hooks/useAction';
import { useBookingText } from '../../../i18n/text/booking';
import { layout, TOUCH } from '../../../theme';

const STARS = Array.from({ length: MAX_STARS }, (_, index) => index + 1);

/** A rating is final, so choosing the stars and sending them are two steps. */
export function RateDriver({ id }: { id: string }): ReactNode {
  const t = useBookingText();
  const [stars, setStars] = useState(0);
  const rate = useAction(async () => {
    await call(bookingsApi.rate, { id, body: { stars } });
    showToast(t('thanks'));
    await refresh(bookingsApi.get);
  });
  return (
    <Section title={t('rate')}>
      <Card>
        <Row role="radiogroup" aria-label={t('yourRating')} gap="xs" justify="center">
          {STARS.map((count) => (
            <Tap
              key={count}
              role="radio"
              aria-label={t('stars', { count })}
              aria-checked={count === stars}
              onPress={() => setStars(count)}
              style={styles.star}
            >
              <Icon
                name={count <= stars ? 'star' : 'star-outline'}
                size={32}
                color={count <= stars ? 'waiting' : 'muted'}
              />
            </Tap>
          ))}
        </Row>
        <Button
          label={t('sendRating')}
          small
          writes
          disabled={stars === 0}
          busy={rate.isPending}
          onPress={() => rate.mutate()}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ star: { ...layout.centred, width: TOUCH, height: TOUCH } });
