export const FONT_FAMILIES = {
  serifBold: 'Merriweather-Bold',
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  bold: 'Roboto-Bold',
} as const;

export const FONT_ASSETS = {
  [FONT_FAMILIES.serifBold]: require('@assets/fonts/Merriweather-Bold.ttf'),
  [FONT_FAMILIES.regular]: require('@assets/fonts/Roboto-Regular.ttf'),
  [FONT_FAMILIES.medium]: require('@assets/fonts/Roboto-Medium.ttf'),
  [FONT_FAMILIES.bold]: require('@assets/fonts/Roboto-Bold.ttf'),
};
