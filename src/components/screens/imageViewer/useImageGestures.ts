import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from '@/domain/map/camera';

import { constrainTransform, IDENTITY_TRANSFORM, zoomAround } from './zoomGeometry';

export interface ImageGestureOptions {
  viewport: Size;
  /** While true, a drag moves the image. Otherwise it swipes the gallery or dismisses it. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  /** Reports a second finger at once: on Android, the gallery's scroll would cancel the pinch. */
  onPinchChange: (isPinching: boolean) => void;
  onDismiss: () => void;
}

interface ImageGestures {
  gesture: ComposedGesture;
  imageStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
}

const DOUBLE_TAP_SCALE = 3;
/** A smaller scale would look unzoomed and still block the swipe. */
const MIN_ZOOMED_SCALE = 1.1;
/** Beyond this distance in points, a touch is a drag. */
const MAX_TAP_DISTANCE = 24;
/** Below the gallery's touch slop, so that a horizontal drag is left to the gallery. */
const MAX_DISMISS_DRIFT = 8;
const DISMISS_DISTANCE = 100;

/** Pinch or double-tap to zoom, drag to move, and drag down to dismiss. */
export function useImageGestures(
  url: string,
  aspectRatio: number,
  { viewport, isZoomed, onZoomChange, onPinchChange, onDismiss }: ImageGestureOptions,
): ImageGestures {
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  const dismissOffset = useSharedValue(0);

  const pinch = Gesture.Pinch()
    .withTestId(`pinch ${url}`)
    .onTouchesDown(({ numberOfTouches }) => scheduleOnRN(onPinchChange, numberOfTouches > 1))
    .onChange(({ scaleChange, focalX, focalY }) => {
      const zoomed = zoomAround(transform.get(), scaleChange, { x: focalX, y: focalY }, viewport);
      transform.set(constrainTransform(zoomed, aspectRatio, viewport));
    })
    .onEnd(() => {
      const staysZoomed = transform.get().scale >= MIN_ZOOMED_SCALE;
      if (!staysZoomed) transform.set(withTiming(IDENTITY_TRANSFORM));
      scheduleOnRN(onZoomChange, staysZoomed);
    })
    .onFinalize(() => scheduleOnRN(onPinchChange, false));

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

  const dismiss = Gesture.Pan()
    .withTestId(`dismiss ${url}`)
    .enabled(!isZoomed)
    .maxPointers(1)
    .activeOffsetY(MAX_TAP_DISTANCE)
    .failOffsetX([-MAX_DISMISS_DRIFT, MAX_DISMISS_DRIFT])
    .onUpdate(({ translationY }) => dismissOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }, isCompleted) => {
      if (isCompleted && translationY > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      else dismissOffset.set(withTiming(0));
    });

  const imageStyle = useAnimatedStyle<ViewStyle>(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y + dismissOffset.get() }, { scale }] };
  });

  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap, dismiss), imageStyle };
}
