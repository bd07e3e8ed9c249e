import { driverApi, type SavedRoute } from '@sekka/contract';
import type { ReactNode } from 'react';
import { call } from '../../../api/client';
import { useOnline } from '../../../api/connection';
import { useApiPages } from '../../../api/queries';
import { AppText } from '../../../components/AppText';
import { Button, IconButton } from '../../../components/Button';
import { RouteEnds } from '../../../components/city/RouteEnds';
import { PagedList } from '../../../components/PagedList';
import { RouteTitle } from '../../../components/RouteTitle';
import { Screen } from '../../../components/Screen';
import { Card, Row, Stack } from '../../../components/Stack';
import { Message } from '../../../components/States';
import { showToast } from '../../../components/Toast';
import { useAction } from '../../../hooks/useAction';
import { useApiForm } from '../../../hooks/useApiForm';
import { useRegion } from '../../../hooks/useRegion';
import { useDriverText } from '../../../i18n/text/driver';

function RouteRow({ route }: { route: SavedRoute }): ReactNode {
  const t = useDriverText();
  const { cityName } = useRegion();
  const online = useOnline();
  const { id, originCity, destCity } = route;
  const removal = useAction(() => call(driverApi.removeRoute, { id }));
  return (
    <Card>
      <Row>
        <Stack gap="none" grow>
          <RouteTitle from={originCity} to={destCity} variant="value" />
          <AppText variant="small" color="muted">
            {t('bothWays')}
          </AppText>
        </Stack>
        <IconButton
          icon="trash-outline"
          label={t('removeRoute', { from: cityName(originCity), to: cityName(destCity) })}
          disabled={!online || removal.isPending}
          onPress={() => removal.mutate()}
        />
      </Row>
    </Card>
  );
}

export function SavedRoutesScreen(): ReactNode {
  const t = useDriverText();
  const form = useApiForm({
    schema: driverApi.saveRoute.body,
    defaults: { originCity: '', destCity: '' },
    toBody: (ends) => ends,
    send: (body) => call(driverApi.saveRoute, { body }),
    onSaved: () => showToast(t('routeSaved')),
    startsOver: true,
  });
  const adding = (
    <Stack gap="sm">
      <AppText color="muted">{t('routesHint')}</AppText>
      <RouteEnds origin={form.field('originCity')} dest={form.field('destCity')} />
      <Button label={t('saveRoute')} writes busy={form.busy} onPress={form.submit} />
    </Stack>
  );
  return (
    <Screen title={t('routes')} scrolls={false}>
      <PagedList
        query={useApiPages(driverApi.routes, {})}
        header={adding}
        renderItem={(route) => <RouteRow route={route} />}
        empty={<Message icon="map-outline" title={t('noRoutes')} hint={t('noRoutesHint')} />}
      />
    </Screen>
  );
}
