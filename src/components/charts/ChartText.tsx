import { max } from 'd3-array';
import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/layout';

/** A digit of the footnote variant, in points. */
const CHARACTER_WIDTH = 6.4;

/** A label over a chart. Unlike SVG text, it follows the system text size, up to a limit. */
export function ChartText(props: ComponentProps<typeof AppText>): ReactElement {
  return (
    <AppText
      variant="footnote"
      secondary
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      {...props}
    />
  );
}

export function useChartFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, COMPACT_MAX_FONT_SCALE);
}

/** Returns a width that holds the longest of `labels` as a `ChartText`. */
export function estimateTextWidth(labels: string[], fontScale: number): number {
  return Math.ceil((max(labels, ({ length }) => length) ?? 0) * CHARACTER_WIDTH * fontScale);
}
