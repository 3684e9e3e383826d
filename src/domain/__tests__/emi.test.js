import {calculateEmi} from '../emi';

describe('calculateEmi', () => {
  test('returns the installment and the totals as two-decimal strings', () => {
    expect(
      calculateEmi({principal: 100000, ratePct: 12, tenureMonths: 12}),
    ).toEqual({
      emi: '8884.88',
      totalInterest: '6618.56',
      totalPayable: '106618.56',
    });
  });

  test.each([
    // numpy/numpy-financial@bca17cc9, numpy_financial/_financial.py, pmt docstring: 1854.0247200054619
    [200000, 7.5, 180, '1854.02'],
    // numpy/numpy-financial@bca17cc9, numpy_financial/tests/test_financial.py: 250
    [15000, 0, 60, '250.00'],
    // apache/poi@6ef7d140, TestPmt.java, testBasic: 1037.0321
    [10000, 8, 10, '1037.03'],
    // LibreOffice/help@155384c5, source/text/scalc/01/04060119.xhp, PMT example: 715.96
    [25000, 1.99, 36, '715.96'],
  ])(
    'matches the published value for %d at %d percent over %d months',
    (principal, ratePct, tenureMonths, expected) => {
      expect(calculateEmi({principal, ratePct, tenureMonths}).emi).toBe(
        expected,
      );
    },
  );

  test('accepts decimal strings', () => {
    expect(
      calculateEmi({principal: '1200000', ratePct: '12', tenureMonths: '48'})
        .emi,
    ).toBe('31600.60');
  });

  test('rounds an exact half up', () => {
    expect(
      calculateEmi({principal: '100.50', ratePct: 12, tenureMonths: 1}).emi,
    ).toBe('101.51');
  });

  test('makes the total exactly the principal at a rate of 0', () => {
    expect(calculateEmi({principal: 200, ratePct: 0, tenureMonths: 3})).toEqual(
      {
        emi: '66.67',
        totalInterest: '0.00',
        totalPayable: '200.00',
      },
    );
  });

  test('never makes the total less than the principal', () => {
    expect(
      calculateEmi({principal: 100, ratePct: '0.0001', tenureMonths: 3}),
    ).toEqual({emi: '33.33', totalInterest: '0.00', totalPayable: '100.00'});
  });

  test('calculates the largest allowed inputs', () => {
    expect(
      calculateEmi({principal: 1e9, ratePct: 50, tenureMonths: 480}).emi,
    ).toBe('41666666.80');
  });

  test('throws for a principal with three decimals', () => {
    expect(() =>
      calculateEmi({principal: '1.005', ratePct: 1, tenureMonths: 1}),
    ).toThrow('1.005 has more than 2 decimals');
  });
});
