import { type City, LIMITS } from '@sekka/contract';
import { type ReactNode, useState } from 'react';
import { useRegion } from '../../hooks/useRegion';
import { isolate } from '../../i18n/bidi';
import { useCityText } from '../../i18n/text/city';
import { useCommonText } from '../../i18n/text/common';
import { rememberCity } from '../../storage/recentCities';
import { Button } from '../Button';
import { TextField } from '../Field';
import { Sheet } from '../Sheet';
import { Message } from '../States';
import { CityDirectory, CityGroup, PlaceRow } from './CityLists';

export interface CityChoice {
  /** A city id. */
  value: string | undefined;
  onChange: (id: string) => void;
  /** Offers "Anywhere", and is called when that is chosen. */
  onAnywhere?: () => void;
  /** Ids of cities that the route already has. They can be found, but not chosen. */
  exclude?: readonly (string | undefined)[];
}

interface CitySheetProps extends CityChoice {
  open: boolean;
  onClose: () => void;
  title: string;
}

/** Searches the region that the device holds, so it needs no connection. */
export function CitySheet(props: CitySheetProps): ReactNode {
  const { open, onClose, title, value, onChange, onAnywhere, exclude = [] } = props;
  const t = useCityText();
  const common = useCommonText();
  const { cities } = useRegion();
  const [typed, setTyped] = useState('');
  // Emptied on opening: on closing, the list would change while the sheet slides away.
  const [wasOpen, setWasOpen] = useState(open);
  if (open !== wasOpen) {
    setWasOpen(open);
    if (open) setTyped('');
  }

  const matches = typed.trim() === '' ? null : cities.suggest(typed);
  const pick = ({ id }: City): void => {
    rememberCity(id);
    onChange(id);
    onClose();
  };
  const pickBest = (): void => {
    const best = matches?.[0];
    if (best && !exclude.includes(best.id)) pick(best);
  };
  const picking = { value, exclude, onPick: pick };

  const searchBox = (
    <TextField
      label={t('searchLabel')}
      placeholder={t('searchHint')}
      value={typed}
      onChangeText={setTyped}
      onSubmitEditing={pickBest}
      maxLength={LIMITS.name}
      autoFocus
      autoCorrect={false}
      autoComplete="off"
      blurOnSubmit={false}
      returnKeyType="search"
    />
  );
  return (
    <Sheet open={open} onClose={onClose} title={title} header={searchBox}>
      {matches === null && onAnywhere && (
        <PlaceRow
          icon="compass-outline"
          title={common('anywhere')}
          detail={t('anywhereHint')}
          onPress={() => {
            onAnywhere();
            onClose();
          }}
        />
      )}
      {matches === null ? (
        <CityDirectory {...picking} />
      ) : (
        <CityGroup title={t('matches')} icon="location-outline" cities={matches} {...picking} />
      )}
      {matches?.length === 0 && (
        <Message
          icon="search-outline"
          title={t('noMatch', { typed: isolate(typed.trim()) })}
          hint={t('noMatchHint')}
        >
          <Button label={t('showAll')} kind="secondary" small onPress={() => setTyped('')} />
        </Message>
      )}
    </Sheet>
  );
}
