/** One file per weight, named by its PostScript name. */
export const fonts = {
  regular: 'Archivo-Regular',
  semibold: 'Archivo-SemiBold',
  bold: 'Archivo-Bold',
  extrabold: 'Archivo-ExtraBold',
};

const defineVariant = (fontFamily, fontSize, lineHeight, maxFontScale) => ({
  style: { fontFamily, fontSize, lineHeight, fontVariant: ['tabular-nums'] },
  maxFontScale,
});

export const textVariants = {
  scoreboard: defineVariant(fonts.extrabold, 44, 50, 1.1),
  screenTitle: defineVariant(fonts.extrabold, 26, 32, 1.2),
  title: defineVariant(fonts.extrabold, 19, 24, 1.3),
  heading: defineVariant(fonts.bold, 16, 21, 1.4),
  score: defineVariant(fonts.extrabold, 16, 20, 1.3),
  paragraph: defineVariant(fonts.regular, 15, 21, 1.8),
  item: defineVariant(fonts.semibold, 15, 20, 1.4),
  label: defineVariant(fonts.semibold, 14, 18, 1.4),
  labelStrong: defineVariant(fonts.bold, 14, 18, 1.3),
  detail: defineVariant(fonts.semibold, 12, 16, 1.5),
  badge: defineVariant(fonts.bold, 11, 14, 1.15),
  tabLabel: defineVariant(fonts.semibold, 11, 14, 1.1),
};
