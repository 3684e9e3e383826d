export const LOAN_LIMITS = {
  maxAmount: 1_000_000_000,
  amountDecimals: 2,
  maxRatePct: 50,
  rateDecimals: 4,
  maxTenureMonths: 480,
};

export const TEXT_LIMITS = {
  name: 120,
  dealNumber: 40,
  address: 300,
  title: 120,
  notes: 2000,
};

/** The case fields that an officer can edit. `emi` is derived from them. */
export const EDITABLE_FIELDS = [
  'borrowerName',
  'borrowerPhone',
  'dealNumber',
  'loanAmount',
  'ratePct',
  'tenureMonths',
];

const isDecimalString = (value, maxDecimalCount) => {
  const match = /^\d+(?:\.(\d+))?$/.exec(value);
  return match !== null && (match[1] ?? '').length <= maxDecimalCount;
};

export const isValidLoanAmount = value =>
  isDecimalString(value, LOAN_LIMITS.amountDecimals) &&
  Number(value) > 0 &&
  Number(value) <= LOAN_LIMITS.maxAmount;

export const isValidRatePct = value =>
  isDecimalString(value, LOAN_LIMITS.rateDecimals) &&
  Number(value) <= LOAN_LIMITS.maxRatePct;

export const isValidTenureMonths = value =>
  isDecimalString(value, 0) &&
  Number(value) >= 1 &&
  Number(value) <= LOAN_LIMITS.maxTenureMonths;
