import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { IconName } from '@/constants/icons';
import { RADIUS } from '@/constants/layout';
import { usePalette } from '@/context/ThemeContext';

import { SettingsRow } from './SettingsRow';

interface SwitchRowProps {
  icon: IconName;
  title: string;
  description: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRANSITION_MS = 140;

/** The whole row is the switch, because the system's own is smaller than a touch target. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { accent, background, textDisabled } = usePalette();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: TRANSITION_MS }) }],
  }));

  return (
    <SettingsRow role="switch" aria-checked={value} onPress={() => onChange(!value)} {...rowProps}>
      <View style={[styles.track, { backgroundColor: value ? accent : textDisabled }]}>
        <Animated.View style={[styles.thumb, { backgroundColor: background }, thumbStyle]} />
      </View>
    </SettingsRow>
  );
}

const styles = StyleSheet.create({
  track: { padding: 3, borderRadius: RADIUS.pill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginEnd: THUMB_TRAVEL,
    borderRadius: RADIUS.pill,
  },
});
