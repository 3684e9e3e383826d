import {parseDecimal} from '@doorstep/domain/numbers.js';
import {CASE_RULES, PHONE_RULE} from '../fields.js';

const RULES = {...CASE_RULES, officerPhone: PHONE_RULE};

const MAX_QUOTED_LENGTH = 40;

const SCIENTIFIC_NOTATION = /^(-?\d)(?:[.,](\d+))?e([+-]\d{1,3})$/i;

/** A separator groups thousands when it repeats, or when the other one precedes the decimals. */
const GROUPING_EVIDENCE = {
  ',': /\d,\d+,\d|\d\.\d{1,2}\D*$/,
  '.': /\d\.\d+\.\d|\d,\d{1,2}\D*$/,
};

export const quoteCell = text =>
  text.length > MAX_QUOTED_LENGTH
    ? `“${text.slice(0, MAX_QUOTED_LENGTH).toWellFormed()}…”`
    : `“${text}”`;

/** Returns ',' or '.' when the amounts and rates of `rows` agree on it, and otherwise null. */
export const findThousandsSeparator = rows => {
  // Coordinates are no evidence: they are pasted from maps, with a point in every locale.
  const texts = rows.flatMap(row => [row.texts.loanAmount, row.texts.ratePct]);
  const separators = Object.keys(GROUPING_EVIDENCE).filter(separator =>
    texts.some(text => GROUPING_EVIDENCE[separator].test(text)),
  );
  return separators.length === 1 ? separators[0] : null;
};

const applyRule = (rule, input, text) => {
  const value = rule.parse(input);
  return value === null
    ? {message: `${quoteCell(text)} is not valid. ${rule.message}`}
    : {value};
};

/** Whether `text` is in scientific notation and omits digits left of the decimal separator. */
const hasLostDigits = text => {
  const [, , fractionDigits = '', exponent] =
    SCIENTIFIC_NOTATION.exec(text) ?? [];
  return Number(exponent) > fractionDigits.length;
};

const describeLostDigits = text => ({
  message: `A spreadsheet shortened this to ${quoteCell(text)}, which drops digits. Format the column as text and enter the value again.`,
});

const parseText = (text, rule) => applyRule(rule, text, text);

const parseIdentifier = (text, rule) =>
  hasLostDigits(text) ? describeLostDigits(text) : parseText(text, rule);

const parsePhone = (text, rule) => {
  if (SCIENTIFIC_NOTATION.test(text)) {
    return describeLostDigits(text);
  }
  if (/^[1-9]\d+$/.test(text)) {
    return {
      message: `${quoteCell(text)} does not start with + and a country code. A spreadsheet drops the + unless you write the number like (+91) 98450 12345.`,
    };
  }
  // Exports put an apostrophe before a leading +, so that it does not start a formula.
  return applyRule(rule, text.replace(/^'/, ''), text);
};

const parseNumber = (text, rule, thousandsSeparator) => {
  if (hasLostDigits(text)) {
    return describeLostDigits(text);
  }
  if (SCIENTIFIC_NOTATION.test(text)) {
    return applyRule(rule, Number(text.replace(',', '.')), text);
  }

  const candidates = [
    // NFKC turns full-width separators into plain ones.
    ...new Set(
      ['.', ','].map(mark => parseDecimal(text.normalize('NFKC'), mark)),
    ),
  ].filter(decimal => decimal !== null && rule.parse(decimal) !== null);
  if (candidates.length < 2) {
    return applyRule(rule, candidates[0] ?? text, text);
  }

  const [fractional, grouped] = candidates.sort((a, b) => a - b);
  const [, separator] = /\d([.,])\d/.exec(text) ?? [];
  return separator === thousandsSeparator
    ? applyRule(rule, grouped, text)
    : {
        message: `${quoteCell(text)} could mean ${grouped} or ${fractional}. Write it without a thousands separator.`,
      };
};

const PARSERS_BY_TYPE = {
  text: parseText,
  identifier: parseIdentifier,
  phone: parsePhone,
  number: parseNumber,
};

/** Returns `{value}`, or `{message}` that names the cause. */
export const parseCell = (text, {field, type}, thousandsSeparator) =>
  text === ''
    ? {message: `The cell is empty. ${RULES[field].message}`}
    : PARSERS_BY_TYPE[type](text, RULES[field], thousandsSeparator);
