import { StyleSheet } from 'react-native';

import { FONT_FAMILIES } from './fonts';

const { serifBold, regular, medium, bold } = FONT_FAMILIES;

export const TEXT_VARIANTS = StyleSheet.create({
  title: { fontFamily: serifBold, fontSize: 26, lineHeight: 34 },
  heading: { fontFamily: serifBold, fontSize: 22, lineHeight: 29 },
  headingSmall: { fontFamily: serifBold, fontSize: 17, lineHeight: 23 },
  subheading: { fontFamily: bold, fontSize: 18, lineHeight: 24 },
  figure: { fontFamily: bold, fontSize: 34, lineHeight: 40 },
  figureSmall: { fontFamily: bold, fontSize: 19, lineHeight: 24 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  bodySmall: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: bold, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: medium, fontSize: 11, lineHeight: 14 },
});

export type TextVariant = keyof typeof TEXT_VARIANTS;
