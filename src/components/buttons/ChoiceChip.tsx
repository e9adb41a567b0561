import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import type { IconName } from '@/constants/icons';
import { COMPACT_MAX_FONT_SCALE, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { usePalette } from '@/context/ThemeContext';

import { Touchable } from './Touchable';

interface ChoiceChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  icon?: IconName;
  /** Disables the chip and is shown after its label. */
  disabledReason?: string;
  /** Adds the shadow of a control over the map. */
  floating?: boolean;
}

const FILL_TRANSITION_MS = 120;

/** One option of a group. Put it in a view with `role="radiogroup"`. */
export function ChoiceChip({
  label,
  selected,
  onPress,
  icon,
  disabledReason,
  floating = false,
}: ChoiceChipProps): ReactElement {
  const palette = usePalette();
  const isDisabled = disabledReason !== undefined;
  const idleFill = floating ? palette.floating : palette.surface;
  const idleColor = isDisabled ? palette.textDisabled : palette.textPrimary;
  const fill = selected ? palette.accent : idleFill;
  const color = selected ? palette.onAccent : idleColor;
  const fillStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(fill, { duration: FILL_TRANSITION_MS }),
  }));

  return (
    <Touchable
      role="radio"
      label={isDisabled ? `${label}, ${disabledReason}` : label}
      aria-checked={selected}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.target}
    >
      <Animated.View style={[styles.chip, floating && { boxShadow: palette.shadow }, fillStyle]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <AppText variant="label" color={color} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {label}
        </AppText>
        {isDisabled && (
          <AppText variant="footnote" color={color} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {disabledReason}
          </AppText>
        )}
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
