import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import type { IconName } from '@/constants/icons';
import { usePalette } from '@/context/ThemeContext';

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
  /** Grows with the system text size, like the text beside it. */
  inline?: boolean;
}

/** Decorative: the enclosing control or the adjacent text carries the meaning. */
export function Icon({ name, size = 24, color, inline = false }: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <MaterialCommunityIcons
      name={name}
      size={size}
      color={color ?? palette.textPrimary}
      allowFontScaling={inline}
      aria-hidden
    />
  );
}
