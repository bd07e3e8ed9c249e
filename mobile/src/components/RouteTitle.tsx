import type { ReactNode } from 'react';
import { useRegion } from '../hooks/useRegion';
import { useCommonText } from '../i18n/text/common';
import { type, type TypeVariant } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';

interface RouteTitleProps {
  /** City ids. A missing one reads "Anywhere". */
  from?: string;
  to?: string;
  variant?: TypeVariant;
}

/** The arrow is a view of its own, so it points at the destination whatever the names' scripts. */
export function RouteTitle({ from, to, variant = 'heading' }: RouteTitleProps): ReactNode {
  const t = useCommonText();
  const { cityName } = useRegion();
  const names = {
    from: from ? cityName(from) : t('anywhere'),
    to: to ? cityName(to) : t('anywhere'),
  };
  return (
    <Row
      accessible
      role={variant === 'heading' ? 'heading' : 'group'}
      aria-label={t('fromTo', names)}
      wrap
      style={{ columnGap: 6, rowGap: 0, flexShrink: 1 }}
    >
      <AppText variant={variant}>{names.from}</AppText>
      <Icon name="arrow-forward" color="accent" size={type[variant].fontSize - 2} />
      <AppText variant={variant}>{names.to}</AppText>
    </Row>
  );
}
