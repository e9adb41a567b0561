import { clamp } from 'react-native-reanimated';

import type { Size } from '@/domain/map/camera';
import type { Point } from '@/domain/map/geography';

/** `x` and `y` offset the image's centre from the viewport's centre, in points. */
type ZoomTransform = { scale: number; x: number; y: number };

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 6;

/** Scales by `factor` while the image point under `focus`, a viewport position, stays there. */
export function zoomAround(
  transform: ZoomTransform,
  factor: number,
  focus: Point,
  viewport: Size,
): ZoomTransform {
  'worklet';
  const scale = clamp(transform.scale * factor, 1, MAX_SCALE);
  const appliedFactor = scale / transform.scale;
  const focusX = focus.x - viewport.width / 2;
  const focusY = focus.y - viewport.height / 2;
  return {
    scale,
    x: focusX + (transform.x - focusX) * appliedFactor,
    y: focusY + (transform.y - focusY) * appliedFactor,
  };
}

/** Keeps the image centred on an axis where it fits, and covering the viewport on the other. */
export function constrainTransform(
  { scale, x, y }: ZoomTransform,
  imageAspectRatio: number,
  viewport: Size,
): ZoomTransform {
  'worklet';
  const width = scale * Math.min(viewport.width, viewport.height * imageAspectRatio);
  const maxX = Math.max(0, (width - viewport.width) / 2);
  const maxY = Math.max(0, (width / imageAspectRatio - viewport.height) / 2);
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}
