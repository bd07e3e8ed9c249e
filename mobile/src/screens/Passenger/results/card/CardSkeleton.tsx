import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Row, Stack } from '../../../../components/Stack';
import { useCommonText } from '../../../../i18n/text/common';
import { colors, radii, space } from '../../../../theme';

function Bar({ width, height = 14 }: { width: number; height?: number }): ReactNode {
  return <View style={[styles.bar, { width, height }]} />;
}

/** The summary and cards in outline, where they will be. */
export function CardSkeleton(): ReactNode {
  const t = useCommonText();
  return (
    <Stack role="progressbar" aria-label={t('loading')} gap="lg">
      <Bar width={180} />
      {[1, 0.7, 0.4].map((opacity) => (
        <Card key={opacity} style={[styles.card, { opacity }]}>
          <Bar width={110} height={20} />
          <Row justify="space-between">
            <Bar width={60} height={30} />
            <Bar width={80} height={4} />
            <Bar width={60} height={30} />
          </Row>
          <Row justify="space-between">
            <Bar width={120} />
            <Bar width={76} height={26} />
          </Row>
        </Card>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xl },
  bar: { backgroundColor: colors.border, borderRadius: radii.small },
});
