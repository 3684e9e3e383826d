import {normalizeDigits} from './digits.js';

const UNIT_PREFIX = /^(?:[$£¥\u20a0-\u20cf%]|rs\.?|inr|रु\.?)\s*/i;
const UNIT_SUFFIX = /\s*(?:[$£¥\u20a0-\u20cf%٪]|rs\.?|inr|\/-)$/i;

/** Western (1,000,000) or Indian (10,00,000) grouping, with one separator throughout. */
const GROUPED_INTEGER =
  /^[1-9]\d{0,2}([., ])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;

const parseInteger = text => {
  if (/^\d*$/.test(text)) {
    return text;
  }
  return GROUPED_INTEGER.test(text) ? text.replace(/\D/g, '') : null;
};

/** Returns `[integerDigits, fractionDigits]`, or null when `text` is not an unsigned number. */
const splitDigits = (text, decimalSeparator) => {
  const [, integerText, separator, fractionDigits] =
    /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  const isWholeNumber =
    separator === undefined ||
    integerText.includes(separator) ||
    (separator !== decimalSeparator && GROUPED_INTEGER.test(text));
  const integerDigits = parseInteger(isWholeNumber ? text : integerText);
  if (integerDigits === null) {
    return null;
  }
  return [integerDigits, isWholeNumber ? '' : fractionDigits];
};

/**
 * Returns a typed number as a canonical decimal string, or null.
 * `decimalSeparator` decides only text that is valid both ways, such as "1,500".
 */
export const parseDecimal = (text, decimalSeparator) => {
  const signedText = normalizeDigits(text)
    .trim()
    .replace(UNIT_PREFIX, '')
    .replace(UNIT_SUFFIX, '')
    .replace(/[\s'’٬]/g, ' ')
    .replace('٫', decimalSeparator);
  const unsignedText = signedText.replace(/^[-−+]/, '');
  const digits = splitDigits(unsignedText, decimalSeparator);
  if (digits === null || digits.join('') === '') {
    return null;
  }

  const integerDigits = digits[0].replace(/^0+/, '') || '0';
  const fractionDigits = digits[1].replace(/0+$/, '');
  const magnitude = fractionDigits
    ? `${integerDigits}.${fractionDigits}`
    : integerDigits;
  const isNegative = /^[-−]/.test(signedText) && magnitude !== '0';
  return isNegative ? `-${magnitude}` : magnitude;
};
