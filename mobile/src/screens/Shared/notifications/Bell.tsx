import { notificationsApi } from '@sekka/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApiQuery } from '../../../api/queries';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/Button';
import { useNotificationText } from '../../../i18n/text/notifications';
import { colors, radii, space } from '../../../theme';
import { unreadFigure } from './useNotifications';

export function Bell({ onPress }: { onPress: () => void }): ReactNode {
  const t = useNotificationText();
  const count = useApiQuery(notificationsApi.list, { query: { limit: 1 } }).data?.unread;
  const unread = count ? unreadFigure(count) : null;
  return (
    <IconButton
      icon="notifications-outline"
      label={unread ? t('bell', { unread }) : t('title')}
      onPress={onPress}
    >
      {unread && (
        <View style={styles.badge}>
          <AppText variant="label" color="onAccent" align="center" maxFontSizeMultiplier={1.2}>
            {unread}
          </AppText>
        </View>
      )}
    </IconButton>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -space.xs,
    end: -space.xs,
    minWidth: 18,
    paddingHorizontal: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
