import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icons/Icon';
import type { Tone } from '@/constants/colors/palette';
import type { IconName } from '@/constants/icons';
import { RADIUS } from '@/constants/layout';
import { usePalette } from '@/context/ThemeContext';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

const ICON_SIZE_RATIO = 0.55;

export function IconBadge({ icon, tone, size = 44 }: IconBadgeProps): ReactElement {
  const palette = usePalette();
  const { background, text } = tone ?? palette.accentTone;
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor: background }]}>
      <Icon name={icon} size={Math.round(size * ICON_SIZE_RATIO)} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
