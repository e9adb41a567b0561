import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { TEXT_VARIANTS, type TextVariant } from '@/constants/text/textVariants';
import { usePalette } from '@/context/ThemeContext';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  secondary?: boolean;
  /** A palette value. Overrides `secondary`. */
  color?: string;
}

export function AppText({
  variant = 'body',
  secondary = false,
  color,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  const defaultColor = secondary ? palette.textSecondary : palette.textPrimary;
  return (
    <Text
      style={[TEXT_VARIANTS[variant], { color: color ?? defaultColor }, style]}
      {...textProps}
    />
  );
}
