import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { ApiFailure } from '../api/failure';
import { failureText } from '../i18n/failureText';
import { space, type Tone } from '../theme';
import { Notice } from './Notice';

const SHOWN_MS = 5000;

const useToast = create<{ toast?: { text: string; tone: Tone } }>(() => ({}));

export function showToast(text: string, tone: Tone = 'good'): void {
  useToast.setState({ toast: { text, tone } });
}

export function showFailure(error: unknown): void {
  if (!(error instanceof ApiFailure)) console.error(error);
  // The sign-in screen says why a session ended.
  else if (error.status === 401) return;
  showToast(failureText(error), 'bad');
}

export function ToastHost(): ReactNode {
  const { toast } = useToast();
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => useToast.setState({}, true), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <View role="status" style={[styles.place, { top: top + 68 }]}>
      {toast && <Notice {...toast} icon={toast.tone === 'good' ? 'checkmark-circle' : undefined} />}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', start: space.gutter, end: space.gutter, pointerEvents: 'none' },
});
