import { useNavigation } from '@react-navigation/native';
import { type ReactNode, type RefObject, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonText } from '../i18n/text/common';
import { revealFocusedField } from '../platform/focusedField';
import { colors, layout, space } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Row, Stack } from './Stack';

interface ScreenProps {
  /** A string, or a heading of the screen's own such as `RouteTitle`. */
  title?: ReactNode;
  subtitle?: string;
  /** In place of the back button. */
  leading?: ReactNode;
  actions?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False for a screen that brings its own list, and its own gutters. */
  scrolls?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  leading,
  actions,
  footer,
  scrolls = true,
  children,
}: ScreenProps): ReactNode {
  const t = useCommonText();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const { y: screenTop } = useSafeAreaFrame();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const back = navigation.canGoBack() && (
    <IconButton icon="arrow-back" label={t('back')} onPress={navigation.goBack} />
  );
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      keyboardVerticalOffset={screenTop - bottom}
      style={styles.screen}
    >
      <Row gap="md" style={styles.header}>
        {leading ?? back}
        <Stack gap="none" grow>
          {typeof title === 'string' ? (
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
          ) : (
            title
          )}
          {!!subtitle && (
            <AppText variant="small" color="muted">
              {subtitle}
            </AppText>
          )}
        </Stack>
        {actions}
      </Row>
      {scrolls ? (
        <ScrollView
          ref={scroller}
          innerViewRef={content as RefObject<View>}
          onLayout={() => revealFocusedField(scroller.current, content.current)}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={layout.grow}>{children}</View>
      )}
      {!!footer && (
        <Stack gap="sm" style={styles.footer}>
          {footer}
        </Stack>
      )}
      <View style={{ height: bottom }} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { paddingHorizontal: space.gutter, paddingVertical: space.md },
  content: {
    flexGrow: 1,
    gap: space.lg,
    paddingHorizontal: space.gutter,
    paddingBottom: space.gutter,
  },
  footer: { paddingHorizontal: space.gutter, paddingTop: space.sm, paddingBottom: space.lg },
});
