import { fileURLToPath } from 'node:url';

import { createCanvas, GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';

import type { Theme } from '../render/themes';

const FONT_MODULES = {
  RobotoRegular: '@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf',
  RobotoMedium: '@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf',
  MerriweatherItalic:
    '@expo-google-fonts/merriweather/600SemiBold_Italic/Merriweather_600SemiBold_Italic.ttf',
};

for (const [family, moduleName] of Object.entries(FONT_MODULES)) {
  GlobalFonts.registerFromPath(fileURLToPath(import.meta.resolve(moduleName)), family);
}

/** Lengths are in points. */
export interface TextStyle {
  font: keyof typeof FONT_MODULES;
  size: number;
  letterSpacing: number;
  color: keyof Theme['text'];
}

const measuringContext = createCanvas(1, 1).getContext('2d');

export function applyTextStyle(context: SKRSContext2D, style: TextStyle): void {
  context.font = `${style.size}px ${style.font}`;
  context.letterSpacing = `${style.letterSpacing}px`;
}

export function measureTextWidth(text: string, style: TextStyle): number {
  applyTextStyle(measuringContext, style);
  return measuringContext.measureText(text).width;
}
