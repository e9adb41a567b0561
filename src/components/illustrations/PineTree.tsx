import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

interface PineTreeProps {
  /** Position of the base of the trunk. */
  x: number;
  y: number;
  scale: number;
  color: string;
}

export function PineTree({ x, y, scale, color }: PineTreeProps): ReactElement {
  return (
    <Path
      d="M0-52l9 17H5l8 14H8l9 15H2v6h-4v-6h-15l9-15h-5l8-14h-4Z"
      transform={`translate(${x} ${y}) scale(${scale})`}
      fill={color}
    />
  );
}
