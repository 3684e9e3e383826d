/** Each family is named after its file in assets/fonts, which both platforms resolve. */
const FONTS = {
  heading: 'Poppins-SemiBold',
  medium: 'Poppins-Medium',
  regular: 'Poppins-Regular',
  body: 'Nunito-Regular',
  bodyStrong: 'Nunito-SemiBold',
};

export const MAX_FONT_SCALE = 2;

const createStyle = (fontFamily, fontSize, lineHeight) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

const LATIN_STYLES = {
  timer: createStyle(FONTS.heading, 52, 68),
  display: createStyle(FONTS.heading, 32, 44),
  title: createStyle(FONTS.heading, 24, 32),
  sheetTitle: createStyle(FONTS.heading, 19, 28),
  header: createStyle(FONTS.heading, 17, 24),
  cardTitle: createStyle(FONTS.heading, 15, 22),
  link: createStyle(FONTS.heading, 14, 20),
  value: createStyle(FONTS.medium, 15, 22),
  rowTitle: createStyle(FONTS.medium, 14, 20),
  label: createStyle(FONTS.medium, 12, 18),
  lead: createStyle(FONTS.body, 16, 23),
  body: createStyle(FONTS.body, 15, 21),
  detail: createStyle(FONTS.body, 14, 20),
  detailStrong: createStyle(FONTS.bodyStrong, 14, 20),
  caption: createStyle(FONTS.body, 13, 18),
  captionStrong: createStyle(FONTS.bodyStrong, 13, 18),
};

/** Nunito has no Devanagari, and Devanagari vowel signs need taller lines. */
const DEVANAGARI_STYLES = {
  ...LATIN_STYLES,
  title: createStyle(FONTS.heading, 24, 36),
  header: createStyle(FONTS.heading, 17, 26),
  lead: createStyle(FONTS.regular, 16, 25),
  body: createStyle(FONTS.regular, 15, 23),
  detail: createStyle(FONTS.regular, 14, 22),
  detailStrong: createStyle(FONTS.medium, 14, 22),
  caption: createStyle(FONTS.regular, 13, 20),
  captionStrong: createStyle(FONTS.medium, 13, 20),
};

export const TEXT_STYLES_BY_LANGUAGE = {
  en: LATIN_STYLES,
  hi: DEVANAGARI_STYLES,
};
