import { cumsum } from 'd3-array';
import { z } from 'zod';

import type { HistoryPoint } from '@/domain/history';
import { MINUTE_MS } from '@/domain/time';

/** Gauges resolve 1 mm and 1 L/s, which are thousandths of m and m³/s. */
const STEPS_PER_UNIT = 1000;

const encodedPointsSchema = z
  .object({ minuteDeltas: z.array(z.number()), valueDeltas: z.array(z.number()) })
  .refine(({ minuteDeltas, valueDeltas }) => minuteDeltas.length === valueDeltas.length);

/** Delta encoding: a point takes about 6 characters of JSON instead of about 37. */
export const pointsCodec = z.codec(encodedPointsSchema, z.custom<HistoryPoint[]>(), {
  encode: (points) => ({
    minuteDeltas: computeDeltas(points.map(({ time }) => Math.floor(time / MINUTE_MS))),
    valueDeltas: computeDeltas(points.map(({ value }) => Math.round(value * STEPS_PER_UNIT))),
  }),
  decode({ minuteDeltas, valueDeltas }) {
    const steps = cumsum(valueDeltas);
    return Array.from(cumsum(minuteDeltas), (minutes, index) => ({
      time: minutes * MINUTE_MS,
      value: (steps[index] ?? 0) / STEPS_PER_UNIT,
    }));
  },
});

function computeDeltas(integers: number[]): number[] {
  return integers.map((integer, index) => integer - (integers[index - 1] ?? 0));
}
