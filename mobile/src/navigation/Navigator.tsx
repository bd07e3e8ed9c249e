import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import {
  SafeAreaInsetsContext,
  SafeAreaProvider,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useIsRtl } from '../i18n/language';
import { useCommonText } from '../i18n/text/common';
import { colors } from '../theme';
import type { Routes } from './routes';

const theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.page } };

/** The container that the sign-in stack and the app's stack share. */
export function Navigator({
  children,
  ...rest
}: ComponentProps<typeof NavigationContainer<Routes>>): ReactNode {
  const t = useCommonText();
  const direction = useIsRtl() ? 'rtl' : 'ltr';
  const windowInsets = useSafeAreaInsets();
  return (
    // A provider of its own tells screens where they start, below the offline banner.
    <SafeAreaProvider>
      {/* Its top inset is 0, but an overlay that a screen opens covers the status bar. */}
      <SafeAreaInsetsContext value={windowInsets}>
        <NavigationContainer
          theme={theme}
          direction={direction}
          documentTitle={{ formatter: () => t('appName') }}
          {...rest}
        >
          <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
        </NavigationContainer>
      </SafeAreaInsetsContext>
    </SafeAreaProvider>
  );
}
