import type { SKRSContext2D } from '@napi-rs/canvas';

import type { Theme } from './themes';
import type { Label, LabelSymbol, TextRun } from '../labels/label';
import { applyTextStyle } from '../labels/textStyle';

const HALO_WIDTH_POINTS = 2.6;
/** Distance from the middle of a line of text to its baseline, in em. */
const BASELINE_OFFSET = 0.34;

function traceSymbol(context: SKRSContext2D, { shape, center: [x, y], radius }: LabelSymbol): void {
  context.beginPath();
  if (shape === 'triangle') {
    context.moveTo(x, y - radius);
    context.lineTo(x + radius, y + 0.7 * radius);
    context.lineTo(x - radius, y + 0.7 * radius);
  } else {
    context.arc(x, y, radius, 0, 2 * Math.PI);
  }
  context.closePath();
}

function drawRuns(
  context: SKRSContext2D,
  runs: TextRun[],
  paintText: (text: string) => void,
): void {
  for (const { text, center, angle } of runs) {
    context.save();
    context.translate(...center);
    context.rotate(angle);
    paintText(text);
    context.restore();
  }
}

export function drawLabel(
  context: SKRSContext2D,
  { runs, style, symbol }: Label,
  theme: Theme,
): void {
  applyTextStyle(context, style);
  context.textAlign = 'center';
  context.fillStyle = theme.text[style.color];
  context.strokeStyle = style.color === 'sea' ? theme.sea : theme.halo;
  context.lineWidth = HALO_WIDTH_POINTS;

  const baseline = BASELINE_OFFSET * style.size;
  drawRuns(context, runs, (text) => context.strokeText(text, 0, baseline));
  drawRuns(context, runs, (text) => context.fillText(text, 0, baseline));

  if (!symbol) return;
  traceSymbol(context, symbol);
  context.stroke();
  context.fill();
  if (symbol.shape === 'ring') {
    traceSymbol(context, { ...symbol, radius: 0.55 * symbol.radius });
    context.fillStyle = theme.halo;
    context.fill();
  }
}
