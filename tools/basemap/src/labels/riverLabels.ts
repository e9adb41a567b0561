/** Candidate positions for labels that curve along a river. */
import { blur, cumsum, group, pairs, range, sort, sum } from 'd3-array';
import { scaleLinear } from 'd3-scale';

import type { Position } from '../geography';
import type { Reach } from '../layers';
import { buildBox, measureDistance, type Point } from '../tileGrid';
import type { Label, TextRun } from './label';
import { measureTextWidth, type TextStyle } from './textStyle';

const SMOOTHING_RADIUS_POINTS = 20;
const CANDIDATE_STEP_POINTS = 8;
const RIVER_GAP_POINTS = 2.5;
const MAX_TOTAL_TURN_RADIANS = 0.9;
const MAX_MEANDER_POINTS = 9;

export interface RiverLine {
  name: string;
  positions: Position[];
  upstreamAreaKm2: number;
}

/** Joins consecutive reaches of the same name. The largest river comes first. */
export function joinNamedReaches(reaches: Reach[]): RiverLine[] {
  const lines: RiverLine[] = [];
  for (const [name, namedReaches] of group(reaches, ({ properties }) => properties.name)) {
    if (!name) continue;
    const reachesByStart = new Map(
      namedReaches.map((reach) => [String(reach.geometry.coordinates[0]), reach]),
    );
    const ends = new Set(namedReaches.map(({ geometry }) => String(geometry.coordinates.at(-1))));
    for (const start of [...reachesByStart.keys()].filter((key) => !ends.has(key))) {
      const line: RiverLine = { name, positions: [], upstreamAreaKm2: 0 };
      let key = start;
      for (let reach = reachesByStart.get(key); reach; reach = reachesByStart.get(key)) {
        reachesByStart.delete(key);
        line.positions.push(...reach.geometry.coordinates);
        line.upstreamAreaKm2 = reach.properties.upstreamAreaKm2;
        key = String(line.positions.at(-1));
      }
      lines.push(line);
    }
  }
  return sort(lines, ({ upstreamAreaKm2 }) => -upstreamAreaKm2);
}

/** Returns the line's vertices at a spacing of one point, so that an index is a distance. */
function resampleLine(line: Point[]): Point[] {
  const distances = [0, ...cumsum(pairs(line, measureDistance))];
  const getX = scaleLinear(
    distances,
    line.map(([x]) => x),
  );
  const getY = scaleLinear(
    distances,
    line.map(([, y]) => y),
  );
  return range(distances[distances.length - 1]).map((distance) => [getX(distance), getY(distance)]);
}

function smoothLine(line: Point[]): Point[] {
  const xs = blur(
    line.map(([x]) => x),
    SMOOTHING_RADIUS_POINTS,
  );
  const ys = blur(
    line.map(([, y]) => y),
    SMOOTHING_RADIUS_POINTS,
  );
  return line.map((_, index) => [xs[index], ys[index]]);
}

function getAngle(line: Point[], index: number): number {
  const [startX, startY] = line[Math.max(index - 1, 0)];
  const [endX, endY] = line[Math.min(index + 1, line.length - 1)];
  return Math.atan2(endY - startY, endX - startX);
}

/** A positive `offset` moves a left-to-right line down the screen. */
function offsetLine(line: Point[], offset: number): Point[] {
  return line.map(([x, y], index) => {
    const angle = getAngle(line, index);
    return [x - offset * Math.sin(angle), y + offset * Math.cos(angle)];
  });
}

/** Returns each vertex's offset from the smoothed `axis`, signed as in offsetLine. */
function measureMeanders(river: Point[], axis: Point[]): number[] {
  return axis.map(([x, y], index) => {
    const angle = getAngle(axis, index);
    return (river[index][1] - y) * Math.cos(angle) - (river[index][0] - x) * Math.sin(angle);
  });
}

/** Centres the letters on `path`, from left to right. Returns no run if they do not fit. */
function layOutLetters(letters: string[], widths: number[], path: Point[]): TextRun[] {
  const baseline = resampleLine(path[0][0] <= path[path.length - 1][0] ? path : path.toReversed());
  const margin = (baseline.length - 1 - sum(widths)) / 2;
  if (margin < 0) return [];

  const letterEnds = cumsum(widths);
  return letters.map((text, letterIndex) => {
    const distance = margin + letterEnds[letterIndex] - widths[letterIndex] / 2;
    const [x, y] = baseline[Math.floor(distance)];
    const angle = getAngle(baseline, Math.floor(distance));
    const fraction = distance % 1;
    return {
      text,
      angle,
      center: [x + fraction * Math.cos(angle), y + fraction * Math.sin(angle)],
    };
  });
}

/** Returns labels on both banks of `line`. Straight, level labels near the water come first. */
export function listLabelsAlong(name: string, style: TextStyle, line: Point[]): Label[] {
  const letters = [...name];
  const widths = letters.map((letter) => measureTextWidth(letter, style));
  const spanLength = Math.ceil(1.6 * sum(widths));
  const river = resampleLine(line);
  const axis = smoothLine(river);
  const meanders = measureMeanders(river, axis);

  const candidates = range(0, river.length - spanLength, CANDIDATE_STEP_POINTS).flatMap((start) =>
    [-1, 1].flatMap((side) => {
      const end = start + spanLength;
      const meander = Math.max(...meanders.slice(start, end).map((offset) => side * offset));
      const offset = side * (meander + RIVER_GAP_POINTS + style.size / 2);
      const runs = layOutLetters(letters, widths, offsetLine(axis.slice(start, end), offset));
      const totalTurn = sum(pairs(runs, (first, second) => Math.abs(second.angle - first.angle)));
      if (runs.length === 0 || totalTurn > MAX_TOTAL_TURN_RADIANS || meander > MAX_MEANDER_POINTS) {
        return [];
      }
      const tilt = sum(runs, ({ angle }) => Math.abs(angle)) / runs.length;
      const textBoxes = runs.map(({ center }) => buildBox(center, style.size));
      return {
        label: { name, style, runs, textBoxes },
        cost: totalTurn + 0.4 * tilt + 0.08 * meander,
      };
    }),
  );
  return sort(candidates, ({ cost }) => cost).map(({ label }) => label);
}
