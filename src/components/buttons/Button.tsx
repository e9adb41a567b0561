import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import type { Palette, Tone } from '@/constants/colors/palette';
import type { IconName } from '@/constants/icons';
import { RADIUS, SPACING } from '@/constants/layout';
import { usePalette } from '@/context/ThemeContext';

import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'destructive';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled = false,
  busy = false,
  style,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const tone = disabled ? palette.rating.UNKNOWN : getVariantTone(variant, palette);
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, { backgroundColor: tone.background }, style]}
    >
      {busy && <ActivityIndicator color={tone.text} aria-hidden />}
      {!busy && icon && <Icon name={icon} size={20} color={tone.text} />}
      <AppText variant="bodyStrong" color={tone.text} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

function getVariantTone(variant: ButtonVariant, palette: Palette): Tone {
  switch (variant) {
    case 'primary':
      return { background: palette.accent, text: palette.onAccent };
    case 'secondary':
      return palette.accentTone;
    case 'plain':
      return { background: 'transparent', text: palette.accent };
    case 'destructive':
      return palette.rating.NOT_PRACTICABLE;
  }
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
