import { buildBox, type Box, type Point } from '../tileGrid';
import type { TextStyle } from './textStyle';

/** A line of a horizontal label, or one letter of a curved label. `angle` is in radians. */
export interface TextRun {
  text: string;
  center: Point;
  angle: number;
}

export interface LabelSymbol {
  shape: 'dot' | 'ring' | 'triangle';
  center: Point;
  radius: number;
}

export interface Label {
  name: string;
  style: TextStyle;
  runs: TextRun[];
  symbol?: LabelSymbol;
  /** The area that the text covers. */
  textBoxes: Box[];
}

export function listLabelBoxes({ textBoxes, symbol }: Label): Box[] {
  return symbol ? [...textBoxes, buildBox(symbol.center, 2 * symbol.radius)] : textBoxes;
}
