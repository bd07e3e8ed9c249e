import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { persistOptions, queryClient } from './src/api/queryClient';
import { DialogHost } from './src/components/Dialog';
import { OfflineBanner } from './src/components/OfflineBanner';
import { ToastHost } from './src/components/Toast';
import { useStartup } from './src/hooks/useStartup';
import { useIsRtl } from './src/i18n/language';
import { Root } from './src/navigation/Root';
import { directionProps } from './src/platform/direction';
import { colors, layout } from './src/theme';

export function App(): ReactNode {
  const ready = useStartup();
  const rtl = useIsRtl();
  return (
    <GestureHandlerRootView style={styles.page}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          {ready && (
            <View style={styles.column} {...directionProps(rtl)}>
              <SafeAreaView edges={['top', 'left', 'right']} style={styles.page}>
                <OfflineBanner />
                <Root />
              </SafeAreaView>
              <ToastHost />
              <DialogHost />
            </View>
          )}
        </PersistQueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  column: { flex: 1, ...layout.column, overflow: 'hidden' },
});
