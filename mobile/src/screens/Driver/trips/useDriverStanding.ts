import { useNavigation } from '@react-navigation/native';
import { mayDrive } from '@sekka/contract';
import { isFailure } from '../../../api/failure';
import { useMe } from '../../../hooks/useMe';
import { dayOf } from '../../../i18n/format';
import type { Navigation } from '../../../navigation/routes';
import { useToday } from '../../Passenger/search/useToday';

interface DriverStanding {
  /** Known to be unable to drive today. The server has the last word on any other day. */
  mustVerify: boolean;
  /** Opens Verification over the current screen, which keeps its state. */
  verify: () => void;
  /** The same, if the server refused to let them drive at that time. Says whether it did. */
  verifyIfRefused: (error: Error, departAt: string) => boolean;
}

export function useDriverStanding(): DriverStanding {
  const navigation = useNavigation<Navigation>();
  const me = useMe().data;
  const today = useToday();
  return {
    mustVerify: me !== undefined && !mayDrive(me, today),
    verify: () => navigation.navigate('Verification', { need: 'licence' }),
    verifyIfRefused: (error, departAt) => {
      const isRefused = isFailure(error, 'verification_required');
      if (isRefused) navigation.navigate('Verification', { need: 'licence', day: dayOf(departAt) });
      return isRefused;
    },
  };
}
