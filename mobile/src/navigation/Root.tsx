import { HOUR_MS, regionApi } from '@sekka/contract';
import type { ReactNode } from 'react';
import { useApiQuery } from '../api/queries';
import { Unloaded } from '../components/QueryView';
import { Stack } from '../components/Stack';
import { RegionContext, type RegionTools, useRegionTools } from '../hooks/useRegion';
import { useSession } from '../storage/session';
import { space } from '../theme';
import { AppStack } from './AppStack';
import { SignInStack } from './SignInStack';

function InRegion({ region }: Pick<RegionTools, 'region'>): ReactNode {
  const stage = useSession((session) => session.stage);
  return (
    <RegionContext value={useRegionTools(region)}>
      {stage === 'open' ? <AppStack /> : <SignInStack stage={stage} />}
    </RegionContext>
  );
}

/** Every screen needs the region, which is fetched once and then read from the cache. */
export function Root(): ReactNode {
  const region = useApiQuery(regionApi.region, {}, { staleTime: HOUR_MS });
  if (region.data) return <InRegion region={region.data} />;
  return (
    <Stack grow justify="center" style={{ padding: space.gutter }}>
      <Unloaded query={region} />
    </Stack>
  );
}
