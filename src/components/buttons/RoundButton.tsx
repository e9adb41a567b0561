import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from '@/components/icons/Icon';
import type { IconName } from '@/constants/icons';
import { RADIUS, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { usePalette } from '@/context/ThemeContext';

import { Touchable } from './Touchable';

interface RoundButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  iconColor?: string;
  /** For a plain background. By default the button floats over a map or a photo. */
  flat?: boolean;
  busy?: boolean;
}

export function RoundButton({
  icon,
  label,
  onPress,
  iconColor,
  flat = false,
  busy = false,
}: RoundButtonProps): ReactElement {
  const palette = usePalette();
  const fill = flat
    ? { backgroundColor: palette.surface }
    : { backgroundColor: palette.floating, boxShadow: palette.shadow };
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={busy}
      aria-busy={busy}
      style={[styles.button, fill]}
    >
      {busy ? (
        <ActivityIndicator color={palette.accent} aria-hidden />
      ) : (
        <Icon name={icon} color={iconColor} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
