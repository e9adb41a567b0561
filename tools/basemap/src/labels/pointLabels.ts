/** Candidate positions for horizontal labels. */
import { cross, least } from 'd3-array';

import { buildBox, type Box, type Point } from '../tileGrid';
import type { Label, TextRun } from './label';
import { measureTextWidth, type TextStyle } from './textStyle';

const MAX_LINE_LENGTH = 14;
const LINE_HEIGHT = 1.16;
const AREA_OFFSETS_POINTS = [0, 12, 24];

/** Directions from an anchor to its label, most preferred first. */
export const SIDES = [
  [1, 0],
  [-1, 0],
  [0, -1],
  [0, 1],
];
const SIDES_AND_CORNERS = [...SIDES, [1, -1], [1, 1], [-1, -1], [-1, 1]];

/** Breaks a long name into two lines of similar length, after a space or a hyphen. */
export function wrapName(name: string): string[] {
  if (name.length <= MAX_LINE_LENGTH) return [name];
  const splits = [...name.matchAll(/[ -]/g)].map(({ index }) => [
    name.slice(0, index + 1).trimEnd(),
    name.slice(index + 1),
  ]);
  return least(splits, ([first, second]) => Math.max(first.length, second.length)) ?? [name];
}

function buildCenteredLabel(name: string, style: TextStyle, [x, y]: Point): Label {
  const lines = wrapName(name);
  const lineHeight = LINE_HEIGHT * style.size + style.letterSpacing;
  const runs = lines.map((text, index): TextRun => ({
    text,
    center: [x, y + (index - (lines.length - 1) / 2) * lineHeight],
    angle: 0,
  }));
  const width = Math.max(...lines.map((text) => measureTextWidth(text, style)));
  return { name, style, runs, textBoxes: [buildBox([x, y], width, lines.length * lineHeight)] };
}

/** Returns labels centred on a point, then at increasing offsets from it. */
export function listLabelsNear(name: string, style: TextStyle, [x, y]: Point): Label[] {
  return cross(AREA_OFFSETS_POINTS, SIDES_AND_CORNERS, (offset, [directionX, directionY]) =>
    buildCenteredLabel(name, style, [x + directionX * offset, y + directionY * offset]),
  );
}

/** Returns one label in each direction from `anchor`, with its lines aligned towards it. */
export function listLabelsAround(
  name: string,
  style: TextStyle,
  anchor: Box,
  directions = SIDES_AND_CORNERS,
): Label[] {
  const { runs, textBoxes } = buildCenteredLabel(name, style, [0, 0]);
  const { maxX: halfWidth, maxY: halfHeight } = textBoxes[0];

  return directions.map(([directionX, directionY]) => {
    const x =
      (anchor.minX + anchor.maxX) / 2 + directionX * ((anchor.maxX - anchor.minX) / 2 + halfWidth);
    const y =
      (anchor.minY + anchor.maxY) / 2 + directionY * ((anchor.maxY - anchor.minY) / 2 + halfHeight);
    const alignedRuns = runs.map((run): TextRun => {
      const indent = halfWidth - measureTextWidth(run.text, style) / 2;
      return { ...run, center: [x - directionX * indent, y + run.center[1]] };
    });
    return {
      name,
      style,
      runs: alignedRuns,
      textBoxes: [buildBox([x, y], 2 * halfWidth, 2 * halfHeight)],
    };
  });
}
