import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Defs, G, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import type { SiteKind } from '@/api/types';
import { LANDSCAPE_PALETTES } from '@/constants/colors/landscapePalettes';
import { usePalette } from '@/context/ThemeContext';

import { LakeScene } from './LakeScene';
import { RiverScene } from './RiverScene';

interface LandscapeProps {
  kind: SiteKind;
  /** Any non-negative integer. It selects the colours and mirrors the scene. */
  seed?: number;
}

/** A drawn river or lake that covers its parent view. */
export function Landscape({ kind, seed = 0 }: LandscapeProps): ReactElement {
  const palettes = LANDSCAPE_PALETTES[usePalette().scheme];
  const colors = palettes[seed % palettes.length] ?? palettes[0];
  const isMirrored = Math.floor(seed / palettes.length) % 2 === 1;
  const skyId = useId();
  const waterId = useId();
  const Scene = kind === 'river' ? RiverScene : LakeScene;

  return (
    <View style={StyleSheet.absoluteFill} aria-hidden>
      <Svg width="100%" height="100%" viewBox="0 0 400 300" preserveAspectRatio="xMidYMid slice">
        <Defs>
          <LinearGradient id={skyId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.sky[0]} />
            <Stop offset={1} stopColor={colors.sky[1]} />
          </LinearGradient>
          <LinearGradient id={waterId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.water[0]} />
            <Stop offset={1} stopColor={colors.water[1]} />
          </LinearGradient>
        </Defs>
        <Rect width={400} height={160} fill={`url(#${skyId})`} />
        <G transform={isMirrored ? 'translate(400 0) scale(-1 1)' : undefined}>
          <Circle cx={246} cy={88} r={38} fill={colors.sun} opacity={0.2} />
          <Circle cx={246} cy={88} r={24} fill={colors.sun} />
          <Scene colors={colors} waterFill={`url(#${waterId})`} />
        </G>
      </Svg>
    </View>
  );
}
