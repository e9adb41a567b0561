import type { LandscapePalette } from '@/constants/colors/landscapePalettes';

/** A scene draws land and water in the 400 × 300 view box of `Landscape`. */
export interface SceneProps {
  colors: LandscapePalette;
  waterFill: string;
}
