// A full-size photo that zooms by pinch or double tap, and pans while zoomed.

import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import ImageIcon from 'lucide-react-native/icons/image';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { translate } from '../../i18n';
import { ErrorState } from '../EmptyState';
import { Icon } from '../Icon';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const ZOOM_TIMING = { duration: 200 };

interface ZoomablePhotoProps {
  uri: string;
  label: string;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** Limits `offset` so that a frame of `length` stays covered at `scale`. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

export function ZoomablePhoto({
  uri,
  label,
  isZoomed,
  onZoomChange,
}: ZoomablePhotoProps): ReactElement {
  const [hasFailed, setHasFailed] = useState(false);
  const [{ width, height }, setFrameSize] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) =>
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE))
    )
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      scale.set(withTiming(isZoomed ? 1 : DOUBLE_TAP_SCALE, ZOOM_TIMING));
      scheduleOnRN(onZoomChange, !isZoomed);
    });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  if (hasFailed) {
    return (
      <View style={styles.frame}>
        <ErrorState
          message={translate('community.photos.unavailable')}
          onRetry={() => setHasFailed(false)}
        />
      </View>
    );
  }
  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        onLayout={event => setFrameSize(event.nativeEvent.layout)}
        style={styles.frame}
      >
        <Icon icon={ImageIcon} size={32} color="secondary" />
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image
            source={{ uri }}
            accessible
            aria-label={label}
            accessibilityIgnoresInvertColors
            resizeMode="contain"
            onError={() => setHasFailed(true)}
            style={styles.image}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  image: { flex: 1 },
});
