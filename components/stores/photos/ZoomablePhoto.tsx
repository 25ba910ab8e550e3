import { Image, type ImageSource } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Notice } from '@/components/ui/Notice';
import { colors, spacing } from '@/constants/theme';

const MAX_SCALE = 5;
const MIN_SWIPE_DISTANCE = 60;

interface ZoomablePhotoProps {
  source: ImageSource;
  /** Receives 1 for a swipe to the next photo and -1 for the previous one. */
  onSwipe: (indexOffset: number) => void;
}

/** A pinch zooms the photo. A drag moves it while it is zoomed, and is a swipe otherwise. */
export function ZoomablePhoto({ source, onSwipe }: ZoomablePhotoProps): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function movePhoto(changeX: number, changeY: number): void {
    'worklet';
    const overflow = (scale.get() - 1) / 2;
    offsetX.set(clamp(offsetX.get() + changeX, -width * overflow, width * overflow));
    offsetY.set(clamp(offsetY.get() + changeY, -height * overflow, height * overflow));
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    movePhoto(0, 0);
  });
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => movePhoto(changeX, changeY))
    .onEnd(({ translationX }) => {
      const isSwipe = scale.get() === 1 && Math.abs(translationX) >= MIN_SWIPE_DISTANCE;
      if (isSwipe) scheduleOnRN(onSwipe, -Math.sign(translationX));
    });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  // On Android a Modal is a separate window, which needs its own gesture root.
  return (
    <GestureHandlerRootView style={styles.frame}>
      {status === 'loading' && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          size="large"
          color={colors.textOnAccent}
        />
      )}
      {status === 'failed' && <Notice tone="gray" message={t('stores.photos.loadFailed')} />}
      <GestureDetector gesture={Gesture.Race(pinch, pan)}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image
            source={source}
            contentFit="contain"
            allowDownscaling={false}
            onLoad={() => setStatus('loaded')}
            onError={() => setStatus('failed')}
            style={styles.image}
          />
        </Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center', overflow: 'hidden', padding: spacing.gutter },
  image: { flex: 1 },
});
