import { useNavigation } from '@react-navigation/native';
import type { OfferSummary } from '@sekka/contract';
import type { ReactNode } from 'react';
import { AppText } from '../../../components/AppText';
import { RouteTitle } from '../../../components/RouteTitle';
import { Card, Row, Stack } from '../../../components/Stack';
import { Tap } from '../../../components/Tap';
import { useFormat } from '../../../i18n/format';
import { useRequestText } from '../../../i18n/text/request';
import type { Navigation } from '../../../navigation/routes';

interface RequestLinkProps {
  request: OfferSummary['request'];
  pill: ReactNode;
  children: ReactNode;
}

/** A list card that names a request and opens it. */
export function RequestLink({ request, pill, children }: RequestLinkProps): ReactNode {
  const t = useRequestText();
  const format = useFormat();
  const navigation = useNavigation<Navigation>();
  return (
    <Tap onPress={() => navigation.navigate('Request', { id: request.id })}>
      <Card gap="sm">
        <Stack gap="none">
          <Row justify="space-between" wrap>
            <RouteTitle from={request.originCity} to={request.destCity} variant="value" />
            {pill}
          </Row>
          <AppText variant="small" color="muted">
            {format.dayAndTime(request.departAt)} · {t('passengers', { count: request.passengers })}
          </AppText>
        </Stack>
        {children}
      </Card>
    </Tap>
  );
}
