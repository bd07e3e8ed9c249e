import { activityTab, type ActivityTab } from '@sekka/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Stack';
import { Tap } from '../../../components/Tap';
import { useActivityText } from '../../../i18n/text/activity';
import { colors, layout, radii, space, surfaces, TOUCH } from '../../../theme';

interface ActivityTabsProps {
  value: ActivityTab;
  onChange: (tab: ActivityTab) => void;
}

export function ActivityTabs({ value, onChange }: ActivityTabsProps): ReactNode {
  const t = useActivityText();
  return (
    <Row role="tablist" gap="none" align="stretch" wrap style={styles.bar}>
      {activityTab.options.map((tab) => (
        <Tap
          key={tab}
          role="tab"
          aria-selected={tab === value}
          onPress={() => onChange(tab)}
          style={[styles.tab, tab === value && surfaces.selected]}
        >
          <AppText variant="smallStrong" color={tab === value ? 'text' : 'muted'}>
            {t(tab)}
          </AppText>
        </Tap>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...surfaces.field,
    marginHorizontal: space.gutter,
    marginBottom: space.sm,
    padding: space.xs,
  },
  tab: {
    ...layout.centred,
    flexGrow: 1,
    minHeight: TOUCH,
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderColor: colors.field,
    borderRadius: radii.field - space.xs,
  },
});
