import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '@/components/text/AppText';
import { photoPalette } from '@/constants/colors/photoPalette';
import type { Size } from '@/domain/camera';

import { constrainTransform, IDENTITY_TRANSFORM, zoomAround } from './zoomGeometry';

interface ZoomableImageProps {
  url: string;
  label: string;
  viewport: Size;
  /** While true, a drag moves the image. Otherwise it is left to the gallery's swipe. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

const DOUBLE_TAP_SCALE = 3;
/** Beyond this distance in points, two quick touches are swipes. */
const MAX_TAP_DISTANCE = 24;

export function ZoomableImage({
  url,
  label,
  viewport,
  isZoomed,
  onZoomChange,
}: ZoomableImageProps): ReactElement {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  const [aspectRatio, setAspectRatio] = useState(1);
  const transform = useSharedValue(IDENTITY_TRANSFORM);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const zoomed = zoomAround(transform.get(), scaleChange, { x: focalX, y: focalY }, viewport);
      transform.set(constrainTransform(zoomed, aspectRatio, viewport));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, transform.get().scale > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      const moved = { scale, x: x + changeX, y: y + changeY };
      transform.set(constrainTransform(moved, aspectRatio, viewport));
    });

  const doubleTap = Gesture.Tap()
    .withTestId(`double-tap ${url}`)
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart((tap) => {
      const zoomed = zoomAround(IDENTITY_TRANSFORM, isZoomed ? 1 : DOUBLE_TAP_SCALE, tap, viewport);
      transform.set(withTiming(constrainTransform(zoomed, aspectRatio, viewport)));
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const imageStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  if (hasFailed) {
    return (
      <View style={[styles.viewport, viewport]}>
        <AppText color={photoPalette.caption.text}>{t('images.unavailable')}</AppText>
      </View>
    );
  }
  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        accessible
        role="img"
        aria-label={label}
        tabIndex={0}
        style={[styles.viewport, viewport]}
      >
        <Animated.View style={imageStyle}>
          <Image
            source={url}
            accessibilityLabel=""
            contentFit="contain"
            // A bitmap downscaled to the viewport would blur when zoomed.
            allowDownscaling={false}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            onError={() => setHasFailed(true)}
            style={viewport}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
