import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonText } from '../i18n/text/common';
import { onBackPress } from '../platform/backPress';
import { colors, radii, space } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Row, Stack } from './Stack';

/** Null outside a sheet. */
export const SheetPhase = createContext<'sliding' | 'settled' | null>(null);

interface SheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  /** A share of the screen. */
  height?: `${number}%`;
  /** Beside the title. */
  action?: ReactNode;
  /** Stay in place above and below the scrolling content. */
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

// The library's own handle, background and backdrop announce themselves in English, as sliders.
function Handle(): ReactNode {
  return <View style={styles.handle} />;
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, styles.background]} />;
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const t = useCommonText();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.7}
      accessibilityLabel={t('close')}
      accessibilityHint=""
    />
  );
}

/** A bottom sheet. Its content is drawn outside the screen, so it cannot use the screen's route. */
export function Sheet({
  open,
  onClose,
  title,
  height = '92%',
  action,
  header,
  footer,
  children,
}: SheetProps): ReactNode {
  const t = useCommonText();
  const { bottom } = useSafeAreaInsets();
  const modal = useRef<BottomSheetModal>(null);
  // True from opening until the closing slide ends; the library can be told only once each way.
  const [shown, setShown] = useState(false);
  const [settled, setSettled] = useState(false);
  const closedByOwner = useRef(false);

  useEffect(() => {
    if (open && !shown) {
      setShown(true);
      // The keyboard of a field beneath would cover the sheet.
      Keyboard.dismiss();
      modal.current?.present();
    } else if (!open && shown) {
      closedByOwner.current = true;
      Keyboard.dismiss();
      modal.current?.dismiss();
    }
  }, [open, shown]);
  const onBack = useEffectEvent(onClose);
  useEffect(() => (open ? onBackPress(() => onBack()) : undefined), [open]);
  // A link or a tapped notification can open another screen, which the sheet would cover.
  const screen = useContext(NavigationContext);
  useEffect(() => (open ? screen?.addListener('blur', () => onBack()) : undefined), [open, screen]);

  const onDismiss = (): void => {
    if (!closedByOwner.current) onClose();
    closedByOwner.current = false;
    setSettled(false);
    setShown(false);
  };

  return (
    <BottomSheetModal
      ref={modal}
      snapPoints={[height]}
      enableDynamicSizing={false}
      enableContentPanningGesture={false}
      animationConfigs={SLIDE}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      onChange={(index) => setSettled(index >= 0)}
      onDismiss={onDismiss}
      handleComponent={Handle}
      backgroundComponent={Background}
      backdropComponent={Backdrop}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
    >
      <SheetPhase value={settled ? 'settled' : 'sliding'}>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.body, { paddingBottom: bottom }]}
        >
          <Stack style={styles.top}>
            <Row>
              <AppText variant="heading" role="heading" style={styles.body}>
                {title}
              </AppText>
              {action}
              <IconButton icon="close" label={t('close')} onPress={onClose} />
            </Row>
            {header}
          </Stack>
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <Stack gap="lg" style={styles.content}>
              {children}
            </Stack>
          </BottomSheetScrollView>
          {!!footer && (
            <Stack gap="sm" style={styles.footer}>
              {footer}
            </Stack>
          )}
        </View>
      </SheetPhase>
    </BottomSheetModal>
  );
}

const SLIDE = { duration: 220 };

const styles = StyleSheet.create({
  background: {
    backgroundColor: colors.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 5,
    marginVertical: space.md,
    borderRadius: radii.pill,
    backgroundColor: colors.line,
  },
  body: { flex: 1 },
  top: { paddingHorizontal: space.gutter, paddingBottom: space.md },
  content: { paddingHorizontal: space.gutter, paddingBottom: space.gutter },
  footer: { paddingHorizontal: space.gutter, paddingTop: space.sm, paddingBottom: space.lg },
});
