import type { PublicVehicle } from '@sekka/contract';
import { type ReactNode, useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { fileUrl } from '../../../api/address';
import { IconButton } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { TRAVEL_ICONS } from '../../../components/travelIcons';
import { useIsRtl } from '../../../i18n/language';
import { useTripText } from '../../../i18n/text/trip';
import { colors, layout, radii, space, surfaces } from '../../../theme';

const SWIPE = 40;

/** Slides by a transform, since each platform counts a mirrored scroll offset its own way. */
export function Gallery({ vehicle }: { vehicle: PublicVehicle }): ReactNode {
  const t = useTripText();
  const forward = useIsRtl() ? 1 : -1;
  const { photoKeys, make, model } = vehicle;
  const last = photoKeys.length - 1;
  const [width, setWidth] = useState(0);
  const [wanted, setWanted] = useState(0);
  const index = Math.max(0, Math.min(wanted, last));
  const rest = forward * index * width;
  const shift = useSharedValue(0);
  useEffect(() => shift.set(withTiming(rest)), [shift, rest]);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));
  const swipe = Gesture.Pan()
    .enabled(last > 0)
    .runOnJS(true)
    .activeOffsetX([-10, 10])
    .failOffsetY([-20, 20])
    .onUpdate(({ translationX }) => shift.set(rest + translationX))
    .onEnd(({ translationX }) => {
      shift.set(withTiming(rest));
      if (Math.abs(translationX) > SWIPE) setWanted(index + Math.sign(translationX * forward));
    });
  return (
    <View style={styles.frame}>
      <Icon name={TRAVEL_ICONS[vehicle.type]} size={64} color="line" />
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View
          style={StyleSheet.absoluteFill}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <Animated.View style={[styles.strip, slide]}>
            {photoKeys.map((key, at) => (
              <View
                key={key}
                accessible={at === index}
                aria-hidden={at !== index}
                role="img"
                aria-label={t('photo', {
                  vehicle: `${make} ${model}`,
                  number: at + 1,
                  total: last + 1,
                })}
                style={styles.photo}
              >
                {at <= index + 1 && <Image source={{ uri: fileUrl(key) }} style={layout.grow} />}
              </View>
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      {last > 0 && (
        <Row justify="space-between" style={styles.controls}>
          <IconButton
            icon="chevron-back"
            label={t('previousPhoto')}
            onPress={() => setWanted(index === 0 ? last : index - 1)}
            style={styles.arrow}
          />
          <Row gap="xs" style={styles.dots}>
            {photoKeys.map((key, at) => (
              <View key={key} style={[styles.dot, at === index && styles.current]} />
            ))}
          </Row>
          <IconButton
            icon="chevron-forward"
            label={t('nextPhoto')}
            onPress={() => setWanted(index === last ? 0 : index + 1)}
            style={styles.arrow}
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...surfaces.card, ...layout.centred, aspectRatio: 16 / 9, overflow: 'hidden' },
  strip: { flex: 1, flexDirection: 'row' },
  photo: { width: '100%' },
  controls: {
    position: 'absolute',
    start: space.sm,
    end: space.sm,
    bottom: space.sm,
    pointerEvents: 'box-none',
  },
  arrow: { backgroundColor: colors.scrim, borderWidth: 0 },
  dots: {
    backgroundColor: colors.scrim,
    borderRadius: radii.pill,
    padding: 6,
    alignSelf: 'flex-end',
  },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.muted },
  current: { width: 16, backgroundColor: colors.text },
});
