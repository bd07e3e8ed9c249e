import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useOnline } from '../api/connection';
import { useCommonText } from '../i18n/text/common';
import { colors, space } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';

export function OfflineBanner(): ReactNode {
  const t = useCommonText();
  if (useOnline()) return null;
  return (
    <Row role="alert" justify="center" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} />
      <AppText variant="smallStrong">{t('offlineBanner')}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { backgroundColor: colors.offline, paddingHorizontal: space.gutter, paddingVertical: 6 },
});
