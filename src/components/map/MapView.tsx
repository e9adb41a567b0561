import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { BASEMAP } from '@/constants/basemap';
import { SPACING } from '@/constants/layout';
import { useServices } from '@/context/ServicesContext';
import { usePalette } from '@/context/ThemeContext';
import type { MapSurfaceProps } from '@/services/map';

interface MapViewProps extends Omit<MapSurfaceProps, 'palette' | 'interactive'> {
  /** When false, touches reach the parent and screen readers skip the map. */
  interactive?: boolean;
  style: StyleProp<ViewStyle>;
}

/** The native maps draw their provider's logo in the bottom-left corner. */
const PROVIDER_LOGO_WIDTH = 72;

/** The bundled basemap in the current theme, with its credits. */
export function MapView({
  interactive = true,
  style,
  ...surfaceProps
}: MapViewProps): ReactElement {
  const { Surface } = useServices().map;
  const palette = usePalette();
  return (
    <View
      aria-hidden={!interactive}
      style={[
        styles.frame,
        { backgroundColor: palette.surface },
        !interactive && styles.untouchable,
        style,
      ]}
    >
      <Surface palette={palette} interactive={interactive} {...surfaceProps} />
      <View style={[styles.creditsRow, styles.untouchable]}>
        <AppText
          variant="caption"
          allowFontScaling={false}
          style={[styles.credits, { backgroundColor: palette.floating }]}
        >
          {BASEMAP.credits}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  untouchable: { pointerEvents: 'none' },
  creditsRow: {
    position: 'absolute',
    left: PROVIDER_LOGO_WIDTH,
    right: 0,
    bottom: 0,
    alignItems: 'flex-end',
  },
  credits: {
    fontSize: 8.5,
    lineHeight: 11,
    opacity: 0.88,
    textAlign: 'right',
    paddingVertical: 1,
    paddingHorizontal: SPACING.xs,
    borderTopLeftRadius: SPACING.xs,
  },
});
