import {LOAN_LIMITS} from './loanFields.js';

const {amountDecimals, rateDecimals} = LOAN_LIMITS;

/** The monthly rate is `scaledRate / MONTHLY_RATE_DIVISOR`: annual % / 12 / 100. */
const MONTHLY_RATE_DIVISOR = 1200n * 10n ** BigInt(rateDecimals);

const toScaledInteger = (value, decimalCount) => {
  const [integerDigits, fractionDigits = ''] = String(value).split('.');
  if (fractionDigits.slice(decimalCount).match(/[1-9]/)) {
    throw new RangeError(`${value} has more than ${decimalCount} decimals`);
  }
  return BigInt(
    integerDigits +
      fractionDigits.padEnd(decimalCount, '0').slice(0, decimalCount),
  );
};

const formatMinorUnits = minorUnits => {
  const digits = String(minorUnits).padStart(amountDecimals + 1, '0');
  return `${digits.slice(0, -amountDecimals)}.${digits.slice(-amountDecimals)}`;
};

const divideRoundingHalfUp = (numerator, denominator) =>
  (2n * numerator + denominator) / (2n * denominator);

/** Evaluates P·r·(1+r)^n / ((1+r)^n − 1) as an exact fraction, then rounds once. */
const calculateInstallment = (principal, scaledRate, monthCount) => {
  if (scaledRate === 0n) {
    return divideRoundingHalfUp(principal, monthCount);
  }
  const growthNumerator = (MONTHLY_RATE_DIVISOR + scaledRate) ** monthCount;
  const growthDenominator = MONTHLY_RATE_DIVISOR ** monthCount;
  return divideRoundingHalfUp(
    principal * scaledRate * growthNumerator,
    MONTHLY_RATE_DIVISOR * (growthNumerator - growthDenominator),
  );
};

/**
 * Returns the installment and the totals as two-decimal strings.
 * Inputs are numbers or decimal strings within `LOAN_LIMITS`.
 */
export const calculateEmi = ({principal, ratePct, tenureMonths}) => {
  const principalUnits = toScaledInteger(principal, amountDecimals);
  const scaledRate = toScaledInteger(ratePct, rateDecimals);
  const monthCount = BigInt(tenureMonths);

  const emi = calculateInstallment(principalUnits, scaledRate, monthCount);
  const installmentTotal = emi * monthCount;
  const totalPayable =
    scaledRate === 0n || installmentTotal < principalUnits
      ? principalUnits
      : installmentTotal;

  return {
    emi: formatMinorUnits(emi),
    totalInterest: formatMinorUnits(totalPayable - principalUnits),
    totalPayable: formatMinorUnits(totalPayable),
  };
};

/** Returns the installment for a case's `loanAmount`, `ratePct` and `tenureMonths`. */
export const calculateCaseEmi = ({loanAmount, ratePct, tenureMonths}) =>
  calculateEmi({principal: loanAmount, ratePct, tenureMonths}).emi;
