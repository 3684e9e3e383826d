/** Code points of the digit zero; each script has its digits 0 to 9 in sequence. */
const ZERO_CODE_POINTS = [
  0x0660, // Arabic-Indic
  0x06f0, // Persian and Urdu
  0x0966, // Devanagari
  0x09e6, // Bengali
  0x0a66, // Gurmukhi
  0x0ae6, // Gujarati
  0x0b66, // Odia
  0x0be6, // Tamil
  0x0c66, // Telugu
  0x0ce6, // Kannada
  0x0d66, // Malayalam
  0x0e50, // Thai
  0x1040, // Myanmar
  0x17e0, // Khmer
  0xff10, // Fullwidth
];

/** Contact apps and right-to-left keyboards add these invisible characters to pasted text. */
const FORMAT_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

const toLatinDigit = character => {
  const codePoint = character.codePointAt(0);
  const zero = ZERO_CODE_POINTS.find(
    candidate => codePoint >= candidate && codePoint <= candidate + 9,
  );
  return zero === undefined ? character : String(codePoint - zero);
};

/** Returns `text` with Latin digits and without invisible format characters. */
export const normalizeDigits = text =>
  text.replace(FORMAT_CHARACTERS, '').replace(/[^ -~]/g, toLatinDigit);
