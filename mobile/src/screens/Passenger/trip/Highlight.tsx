import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Titled } from '../../../components/Titled';
import { type ColorName, colors } from '../../../theme';

interface HighlightProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  detail?: string;
}

/** One thing to know about a trip, and what it means for the passenger. */
export function Highlight({ icon, color = 'accent', title, detail }: HighlightProps): ReactNode {
  return (
    <Row gap="md" align="flex-start">
      <View style={{ paddingTop: 2 }}>
        <Icon name={icon} color={color} />
      </View>
      <Titled title={title} detail={detail} />
    </Row>
  );
}

export function Rule(): ReactNode {
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}
