import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, ClipPath, Defs, G, Path, Svg } from 'react-native-svg';

import { Icon } from '@/components/icons/Icon';
import type { IconName } from '@/constants/icons';
import { usePalette } from '@/context/ThemeContext';

const DISC = { cx: 44, cy: 44, r: 44 };
const ICON_SIZE_RATIO = 0.41;

/** An icon above the water line of a disc. */
export function WaterEmblem({ icon, size }: { icon: IconName; size: number }): ReactElement {
  const { accent, accentTone } = usePalette();
  const clipId = useId();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 88 88">
        <Defs>
          <ClipPath id={clipId}>
            <Circle {...DISC} />
          </ClipPath>
        </Defs>
        <Circle {...DISC} fill={accentTone.background} />
        <G clipPath={`url(#${clipId})`} fill={accent}>
          <Path d="M0 60q14-8 29 0t30 1 29-2v29H0Z" opacity={0.2} />
          <Path d="M0 66q16 9 31 2t28 0 29 0v20H0Z" opacity={0.35} />
          <Path d="M0 78q20-7 38-1t50-3v14H0Z" opacity={0.7} />
        </G>
      </Svg>
      <View style={styles.icon}>
        <Icon name={icon} size={Math.round(size * ICON_SIZE_RATIO)} color={accentTone.text} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { position: 'absolute', top: '19%', alignSelf: 'center' },
});
