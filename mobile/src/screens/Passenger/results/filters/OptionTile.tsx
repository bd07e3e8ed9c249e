import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Icon, type IconName } from '../../../../components/Icon';
import { Row } from '../../../../components/Stack';
import { Tap } from '../../../../components/Tap';
import { useFormat } from '../../../../i18n/format';
import { useTravelText } from '../../../../i18n/text/travel';
import { space, surfaces } from '../../../../theme';

interface OptionTileProps {
  icon: IconName;
  title: string;
  detail: string;
  /** The trips it has, if known. With none it can be turned off but not on. */
  count: number | undefined;
  selected: boolean;
  onPress: () => void;
}

export function OptionTile({
  icon,
  title,
  detail,
  count,
  selected,
  onPress,
}: OptionTileProps): ReactNode {
  const travel = useTravelText();
  const format = useFormat();
  const trips = count === undefined ? [] : [travel('trips', { count })];
  return (
    <Tap
      role="checkbox"
      aria-checked={selected}
      aria-label={format.list([title, ...trips, detail])}
      disabled={count === 0 && !selected}
      onPress={onPress}
      style={[styles.tile, selected && surfaces.selected]}
    >
      <Row wrap justify="space-between" gap="xs" style={{ rowGap: 0 }}>
        <Row gap="xs">
          <Icon name={icon} size={18} color={selected ? 'accent' : 'muted'} />
          <AppText variant="strong">{title}</AppText>
        </Row>

        <AppText variant="smallStrong" color={selected ? 'accent' : 'muted'}>
          {count}
        </AppText>
      </Row>
      <AppText variant="small" color="muted">
        {detail}
      </AppText>
    </Tap>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...surfaces.field,
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: space.md,
    paddingVertical: 6,
  },
});
