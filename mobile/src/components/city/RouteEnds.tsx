import type { ReactNode } from 'react';
import type { BoundField } from '../../hooks/useApiForm';
import { useTravelText } from '../../i18n/text/travel';
import { CityField } from './CityField';

interface RouteEndsProps {
  origin: BoundField<string>;
  dest: BoundField<string>;
  /** Drawn between the two ends. */
  children?: ReactNode;
}

export function RouteEnds({ origin, dest, children }: RouteEndsProps): ReactNode {
  const travel = useTravelText();
  return (
    <>
      <CityField label={travel('from')} exclude={[dest.value]} {...origin} />
      {children}
      <CityField label={travel('to')} exclude={[origin.value]} {...dest} />
    </>
  );
}
