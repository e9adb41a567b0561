/** Renders the SVG templates to the PNG files of assets/icons and assets/markers. */
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { Resvg } from '@resvg/resvg-js';
import Mustache from 'mustache';

import { BRAND_IMAGES } from './brandImages';
import { MARKER_IMAGES } from './markerImages';

const ASSETS_URL = new URL('../../assets/', import.meta.url);
const FONT_URL = import.meta.resolve('@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf');
const PIXEL_RATIO_BY_SUFFIX = { '': 1, '@2x': 2, '@3x': 3 };

function readSvg(name: string): string {
  return readFileSync(new URL(`svg/${name}.svg`, import.meta.url), 'utf8');
}

function writePng(assetPath: string, svg: string, width: number): void {
  const renderer = new Resvg(svg, {
    fitTo: { mode: 'width', value: width },
    font: { fontFiles: [fileURLToPath(FONT_URL)], loadSystemFonts: false },
  });
  const outputUrl = new URL(assetPath, ASSETS_URL);
  mkdirSync(new URL('.', outputUrl), { recursive: true });
  writeFileSync(outputUrl, renderer.render().asPng());
}

for (const [name, image] of Object.entries(BRAND_IMAGES)) {
  writePng(`icons/${name}.png`, Mustache.render(readSvg('brand'), image), image.width);
}

for (const [name, marker] of Object.entries(MARKER_IMAGES)) {
  const glyph = marker.glyphName && readSvg(`glyphs/${marker.glyphName}`);
  const svg = Mustache.render(readSvg('marker'), { ...marker, glyph, center: marker.size / 2 });
  for (const [suffix, pixelRatio] of Object.entries(PIXEL_RATIO_BY_SUFFIX)) {
    writePng(`markers/${name}${suffix}.png`, svg, marker.size * pixelRatio);
  }
}
