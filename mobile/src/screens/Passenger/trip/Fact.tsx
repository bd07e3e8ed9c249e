import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { Row, Stack } from '../../../components/Stack';
import { type ColorName, colors } from '../../../theme';

interface FactProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  detail?: string;
}

/** One thing to know about a trip, and what it means for the passenger. */
export function Fact({ icon, color = 'accent', title, detail }: FactProps): ReactNode {
  return (
    <Row gap="md" align="flex-start">
      <View style={{ paddingTop: 2 }}>
        <Icon name={icon} color={color} />
      </View>
      <Stack gap="none" grow>
        <AppText variant="strong">{title}</AppText>
        {!!detail && (
          <AppText variant="small" color="muted">
            {detail}
          </AppText>
        )}
      </Stack>
    </Row>
  );
}

export function Rule(): ReactNode {
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}
