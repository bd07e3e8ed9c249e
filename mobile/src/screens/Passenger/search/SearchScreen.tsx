import type { ReactNode } from 'react';
import { useMenuText } from '../../../i18n/text/menu';
import { HomeFrame } from '../../Shared/home/HomeFrame';

export function SearchScreen(): ReactNode {
  return <HomeFrame title={useMenuText()('Search')}>{null}</HomeFrame>;
}
