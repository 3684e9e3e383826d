import {
  isValidLoanAmount,
  isValidRatePct,
  isValidTenureMonths,
} from '../loanFields';

test.each([
  ['0', false],
  ['0.01', true],
  ['1.005', false],
  ['-5', false],
  ['1000000000', true],
  ['1000000000.01', false],
])('isValidLoanAmount(%p) is %s', (value, expected) => {
  expect(isValidLoanAmount(value)).toBe(expected);
});

test.each([
  ['0', true],
  ['12.3456', true],
  ['12.34567', false],
  ['50', true],
  ['50.0001', false],
])('isValidRatePct(%p) is %s', (value, expected) => {
  expect(isValidRatePct(value)).toBe(expected);
});

test.each([
  [0, false],
  [1, true],
  ['12.5', false],
  [480, true],
  [481, false],
])('isValidTenureMonths(%p) is %s', (value, expected) => {
  expect(isValidTenureMonths(value)).toBe(expected);
});
