import { useNavigation } from '@react-navigation/native';
import { mayDrive } from '@sekka/contract';
import { useMe } from '../../../hooks/useMe';
import type { Navigation } from '../../../navigation/routes';
import { useToday } from '../../Passenger/search/useToday';

interface DriverStanding {
  /** Known to be unable to drive today. The server has the last word on any other day. */
  mustVerify: boolean;
  licenceExpiresOn: string | null | undefined;
  /** Opens Verification over the current screen, which keeps its state. */
  verify: () => void;
}

export function useDriverStanding(): DriverStanding {
  const navigation = useNavigation<Navigation>();
  const me = useMe().data;
  const today = useToday();
  return {
    mustVerify: me !== undefined && !mayDrive(me, today),
    licenceExpiresOn: me?.licenceExpiresOn,
    verify: () => navigation.navigate('Verification', { need: 'licence' }),
  };
}
