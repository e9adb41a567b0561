import { darkPalette } from '../darkPalette';
import { lightPalette } from '../lightPalette';
import type { Palette } from '../palette';

/** The WCAG 2 relative luminance of a `#rrggbb` colour. */
function computeLuminance(color: string) {
  const [red, green, blue] = color.match(/\w\w/g).map((hexDigits) => {
    const channel = parseInt(hexDigits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(colors: string[]) {
  const luminances = colors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextPairs(palette: Palette) {
  const { textPrimary, textSecondary, textDisabled, accent, danger, toast } = palette;
  const ratings = Object.values(palette.rating);
  const tones = [palette.accentTone, ...ratings];
  const textColors = [textPrimary, textSecondary, textDisabled, accent, danger].concat(
    tones.map(({ text }) => text),
  );
  return [
    ...[palette.background, palette.surface, palette.floating].flatMap((fill) =>
      textColors.map((text) => [text, fill]),
    ),
    ...[...tones, toast].map(({ text, background }) => [text, background]),
    ...ratings.map(({ onSolid, solid }) => [onSolid, solid]),
    [palette.onAccent, accent],
    [toast.action, toast.background],
  ];
}

it.each([lightPalette, darkPalette])(
  'gives every $scheme text pair a 4.5:1 contrast',
  (palette) => {
    expect(listTextPairs(palette).filter((pair) => computeContrastRatio(pair) < 4.5)).toEqual([]);
  },
);
