import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { ApiFailure } from '../api/failure';
import { failureText } from '../i18n/failureText';
import { radii, space, type Tone, TOUCH } from '../theme';
import { Notice } from './Notice';

const SHORTEST_MS = 3500;
const MS_A_LETTER = 40;
const GLANCE_MS = 1000;

const useToast = create<{ toast?: { text: string; tone: Tone }; isSeen?: boolean }>(() => ({}));

function hideToast(): void {
  useToast.setState({}, true);
}

export function showToast(text: string, tone: Tone = 'good'): void {
  useToast.setState({ toast: { text, tone } }, true);
}

export function showFailure(error: unknown): void {
  if (!(error instanceof ApiFailure)) console.error(error);
  // The sign-in screen says why a session ended.
  else if (error.status === 401) return;
  showToast(failureText(error), 'bad');
}

/** For a new try, which makes the last one's failure old news. */
export function hideFailure(): void {
  if (useToast.getState().toast?.tone === 'bad') hideToast();
}

/** Moving on ends a toast, unless it came with the move, as "Saved" does. */
export function useToastEndsWithScreen(): void {
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('state', () => useToast.getState().isSeen && hideToast()),
    [navigation],
  );
}

/** Lies over the title and beside Back, where it hides no field, list, footer or keyboard. */
export function ToastHost(): ReactNode {
  const { toast } = useToast();
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timers = [
      setTimeout(() => useToast.setState({ isSeen: true }), GLANCE_MS),
      setTimeout(hideToast, SHORTEST_MS + toast.text.length * MS_A_LETTER),
    ];
    return () => timers.forEach(clearTimeout);
  }, [toast]);
  return (
    <View role="status" style={[styles.place, { top: top + space.xs }]}>
      {toast && (
        <Notice
          {...toast}
          icon={toast.tone === 'good' ? 'checkmark-circle' : undefined}
          style={styles.toast}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    start: space.gutter + TOUCH + space.sm,
    end: space.md,
    pointerEvents: 'none',
  },
  toast: { minHeight: 64, paddingVertical: space.xs, borderRadius: radii.field },
});
