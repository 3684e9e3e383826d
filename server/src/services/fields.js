import {
  isValidLoanAmount,
  isValidRatePct,
  isValidTenureMonths,
  LOAN_LIMITS,
  TEXT_LIMITS,
} from '@doorstep/domain/loanFields.js';
import {parseDecimal} from '@doorstep/domain/numbers.js';
import {normalizePhone} from '@doorstep/domain/phone.js';
import {errors} from '../errors.js';
import {STAFF_ROLES} from './actors.js';

/*
 * A field rule is `{parse, message}`. `parse` takes a JSON value or typed text, and returns
 * the value to store, or null when it is invalid. The API, pages and command line share them.
 */

const MAX_NUMBER_LENGTH = 40;

/** Unlike `String`, this never writes an exponent. */
const PLAIN_NUMBER_FORMAT = new Intl.NumberFormat('en-US', {
  maximumFractionDigits: 20,
});

export const createTextRule = maxLength => ({
  parse: value => {
    const text = String(value)
      .replaceAll('\0', '')
      .replaceAll('\r\n', '\n')
      .trim();
    return text.length > 0 && text.length <= maxLength ? text : null;
  },
  message: `Enter 1 to ${maxLength} characters.`,
});

export const createNumberRule = ({isValid, convert = String, message}) => ({
  parse: value => {
    const text =
      typeof value === 'number'
        ? PLAIN_NUMBER_FORMAT.format(value)
        : String(value);
    const decimal =
      text.length <= MAX_NUMBER_LENGTH ? parseDecimal(text, '.') : null;
    return decimal !== null && isValid(decimal) ? convert(decimal) : null;
  },
  message,
});

const createCoordinateRule = maxDegrees =>
  createNumberRule({
    isValid: decimal => Math.abs(Number(decimal)) <= maxDegrees,
    convert: Number,
    message: `Enter decimal degrees from -${maxDegrees} to ${maxDegrees}.`,
  });

export const NAME_RULE = createTextRule(TEXT_LIMITS.name);

export const PHONE_RULE = {
  parse: value => normalizePhone(String(value)),
  message: 'Enter the number with its country code, such as +91 98765 43210.',
};

export const STAFF_ROLE_RULE = {
  parse: value => (STAFF_ROLES.includes(value) ? value : null),
  message: `Choose ${STAFF_ROLES.join(' or ')}.`,
};

export const EXPECTED_LOCATION_RULES = {
  expectedAddress: createTextRule(TEXT_LIMITS.address),
  expectedLat: createCoordinateRule(90),
  expectedLng: createCoordinateRule(180),
};

export const CASE_RULES = {
  dealNumber: createTextRule(TEXT_LIMITS.dealNumber),
  borrowerName: NAME_RULE,
  borrowerPhone: PHONE_RULE,
  ...EXPECTED_LOCATION_RULES,
  loanAmount: createNumberRule({
    isValid: isValidLoanAmount,
    message: `Enter an amount above 0 and up to ${LOAN_LIMITS.maxAmount.toLocaleString('en-US')}, with at most ${LOAN_LIMITS.amountDecimals} decimals.`,
  }),
  ratePct: createNumberRule({
    isValid: isValidRatePct,
    message: `Enter a rate from 0 to ${LOAN_LIMITS.maxRatePct}, with at most ${LOAN_LIMITS.rateDecimals} decimals.`,
  }),
  tenureMonths: createNumberRule({
    isValid: isValidTenureMonths,
    convert: Number,
    message: `Enter a whole number of months from 1 to ${LOAN_LIMITS.maxTenureMonths}.`,
  }),
};

/** Applies every rule to `input`. Returns the valid `values`, and a message for each other field. */
export const validateFields = (rules, input) => {
  const values = {};
  const fieldErrors = {};
  for (const [field, {parse, message}] of Object.entries(rules)) {
    const value = parse(input[field] ?? '');
    if (value === null) {
      fieldErrors[field] = message;
    } else {
      values[field] = value;
    }
  }
  return {values, fieldErrors};
};

/** Returns the value of every field in `rules`, or throws `invalid_request` with `fields`. */
export const parseFields = (rules, input) => {
  const {values, fieldErrors} = validateFields(rules, input);
  if (Object.keys(fieldErrors).length > 0) {
    throw errors.invalidFields(fieldErrors);
  }
  return values;
};

/** Like `parseFields`, for only the fields that `input` has. */
export const parsePresentFields = (rules, input) =>
  parseFields(
    Object.fromEntries(
      Object.entries(rules).filter(([field]) => input[field] !== undefined),
    ),
    input,
  );
