import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { RADIUS } from '@/constants/layout';
import { usePalette } from '@/context/ThemeContext';

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  style?: StyleProp<ViewStyle>;
}

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.5;

/** Pulses the `SkeletonBlock` views that it contains, and is announced as "Loading". */
export function Skeleton({
  style,
  children,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);

  useEffect(() => {
    const fadeOut = withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS });
    opacity.set(withRepeat(fadeOut, -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[style, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ height, width, style }: SkeletonBlockProps): ReactElement {
  const backgroundColor = usePalette().separator;
  return <View style={[{ height, width, backgroundColor, borderRadius: RADIUS.control }, style]} />;
}
