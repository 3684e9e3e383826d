import {object, string} from 'yup';

import {
  LOAN_LIMITS,
  isValidLoanAmount,
  isValidRatePct,
  isValidTenureMonths,
} from '@domain/loanFields';
import {parseDecimal} from '@domain/numbers';
import {normalizePhone} from '@domain/phone';

import {formatPhone} from './formatPhone';

const LOAN_RULES = {
  loanAmount: {isValid: isValidLoanAmount, convert: String},
  ratePct: {isValid: isValidRatePct, convert: String},
  tenureMonths: {isValid: isValidTenureMonths, convert: Number},
};

/** Returns the value to store for a typed loan field, or null when it is invalid. */
export const parseLoanField = (name, text, decimalSeparator) => {
  const {isValid, convert} = LOAN_RULES[name];
  const decimal = parseDecimal(text, decimalSeparator);
  return decimal !== null && isValid(decimal) ? convert(decimal) : null;
};

const mapLoanFields = getValue =>
  Object.fromEntries(
    Object.keys(LOAN_RULES).map(name => [name, getValue(name)]),
  );

/** Returns `{loanAmount, ratePct, tenureMonths}`, or null when any of them is invalid. */
export const parseLoanValues = (values, decimalSeparator) => {
  const terms = mapLoanFields(name =>
    parseLoanField(name, values[name], decimalSeparator),
  );
  return Object.values(terms).includes(null) ? null : terms;
};

/** Digits are not grouped: deleting one from "50,000" would leave a valid decimal comma. */
export const toLoanValues = (loanCase, decimalSeparator) =>
  mapLoanFields(name => String(loanCase[name]).replace('.', decimalSeparator));

export const toCaseValues = (loanCase, decimalSeparator) => ({
  borrowerName: loanCase.borrowerName,
  borrowerPhone: formatPhone(loanCase.borrowerPhone),
  dealNumber: loanCase.dealNumber,
  ...toLoanValues(loanCase, decimalSeparator),
});

/** Returns the case fields for valid form `values`. */
export const parseCaseValues = (values, decimalSeparator) => ({
  borrowerName: values.borrowerName.trim(),
  borrowerPhone: normalizePhone(values.borrowerPhone),
  dealNumber: values.dealNumber.trim(),
  ...parseLoanValues(values, decimalSeparator),
});

// formik passes an empty field to yup as undefined, hence the default parameters.
export const createLoanSchema = ({t, decimalSeparator, formatMoney}) => {
  const limits = {
    ...LOAN_LIMITS,
    maxAmount: formatMoney(LOAN_LIMITS.maxAmount),
  };
  return object(
    mapLoanFields(name =>
      string().test(
        'limits',
        t(`loan.error.${name}`, limits),
        (text = '') => parseLoanField(name, text, decimalSeparator) !== null,
      ),
    ),
  );
};

export const createCaseSchema = ({t, ...options}) =>
  createLoanSchema({t, ...options}).shape({
    borrowerName: string().trim().required(t('loan.error.borrowerName')),
    dealNumber: string().trim().required(t('loan.error.dealNumber')),
    borrowerPhone: string().test(
      'e164',
      t('loan.error.borrowerPhone'),
      (text = '') => normalizePhone(text) !== null,
    ),
  });
