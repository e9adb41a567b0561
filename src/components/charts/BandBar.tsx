import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Rect, Svg } from 'react-native-svg';

import type { Band } from '@/api/types';
import { usePalette } from '@/context/ThemeContext';
import { clampValue } from '@/domain/clampValue';

import { ChartText, estimateTextWidth, useChartFontScale } from './ChartText';
import { layOutBands, type BandSegment } from './geometry/bandLayout';

interface BandBarProps {
  bands: readonly Band[];
  value: number;
  width: number;
  /** Shown under the segment that contains `value`. */
  caption: string | null;
}

const HEIGHT = 20;
const BAR_HEIGHT = 6;
const SEGMENT_GAP = 2;
const MIN_SEGMENT_WIDTH = 32;
const MARKER_RADIUS = 7.5;

/** The bands from low to high in one thin bar, with a dot at `value`. Draw it on a `Card`. */
export function BandBar({ bands, value, width, caption }: BandBarProps): ReactElement {
  const palette = usePalette();
  // Each band may have a gap beside it, and the bar cannot grow.
  const minSegmentLength = Math.min(MIN_SEGMENT_WIDTH, width / (2 * bands.length));
  const layout = layOutBands(bands, value, { preferredLength: width, minSegmentLength });
  const valueSegment = layout.segments.find(({ valueFraction }) => valueFraction !== null);

  return (
    <View>
      <Svg width={width} height={HEIGHT}>
        {layout.segments.map(({ min, band, offset, length }) => (
          <Rect
            key={min}
            x={offset + SEGMENT_GAP / 2}
            y={(HEIGHT - BAR_HEIGHT) / 2}
            width={length - SEGMENT_GAP}
            height={BAR_HEIGHT}
            rx={BAR_HEIGHT / 2}
            fill={band ? palette.rating[band.rating].solid : palette.separator}
          />
        ))}
        {layout.valueOffset !== null && (
          <Circle
            cx={clampValue(layout.valueOffset, HEIGHT / 2, width - HEIGHT / 2)}
            cy={HEIGHT / 2}
            r={MARKER_RADIUS}
            fill={palette.textPrimary}
            stroke={palette.surface}
            strokeWidth={3}
          />
        )}
      </Svg>
      {caption !== null && valueSegment && (
        <SegmentCaption text={caption} segment={valueSegment} barWidth={width} />
      )}
    </View>
  );
}

interface SegmentCaptionProps {
  text: string;
  segment: BandSegment;
  barWidth: number;
}

function SegmentCaption({ text, segment, barWidth }: SegmentCaptionProps): ReactElement {
  const width = estimateTextWidth([text], useChartFontScale());
  const left = clampValue(segment.offset + (segment.length - width) / 2, 0, barWidth - width);
  return <ChartText style={[styles.caption, { left, width }]}>{text}</ChartText>;
}

const styles = StyleSheet.create({ caption: { textAlign: 'center' } });
