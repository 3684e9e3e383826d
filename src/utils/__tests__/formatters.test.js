import i18n from '@translations/i18n';

import {createFormatters, formatTimer} from '../formatters';

const toTimeMs = localTime => new Date(localTime).getTime();

const createTestFormatters = options =>
  createFormatters({
    locale: 'en-IN',
    currencyCode: 'INR',
    uses24HourClock: false,
    t: i18n.t,
    getTimeMs: () => toTimeMs('2027-01-10T10:42'),
    ...options,
  });

/** Units follow a no-break space, and ICU versions differ in which space they use. */
const normalizeSpaces = text => text.replace(/\s/g, ' ');

const formatters = createTestFormatters();

test.each([
  ['en-IN', 'INR', '850000', '₹8,50,000'],
  ['en-IN', 'INR', '31600.6', '₹31,600.60'],
  ['hi-IN', 'INR', '1000000000', '₹1,00,00,00,000'],
  ['en-US', 'USD', '850000', '$850,000'],
])(
  'formatMoney in %s formats %s %s as %s',
  (locale, currencyCode, amount, expected) => {
    const {formatMoney} = createTestFormatters({locale, currencyCode});

    expect(formatMoney(amount)).toBe(expected);
  },
);

test('formatExactMoney keeps the decimals of a whole amount', () => {
  expect(formatters.formatExactMoney('100000')).toBe('₹1,00,000.00');
});

test('currencySymbol is the symbol of currencyCode', () => {
  expect(formatters.currencySymbol).toBe('₹');
});

test.each([
  [149.6, '150 m'],
  [999.4, '999 m'],
  [999.5, '1 km'],
  [1240, '1.2 km'],
])('formatDistance(%d) is %s', (distanceM, expected) => {
  expect(normalizeSpaces(formatters.formatDistance(distanceM))).toBe(expected);
});

test.each([
  [1, '1 KB'],
  [2_516_582, '2.4 MB'],
  [20_971_520, '20 MB'],
  [1_610_612_736, '1.5 GB'],
])('formatSize(%d) is %s', (sizeBytes, expected) => {
  expect(normalizeSpaces(formatters.formatSize(sizeBytes))).toBe(expected);
});

test.each([
  [40_000, '40 s'],
  [59_600, '1 min'],
  [1_448_000, '24 min'],
  [3_590_000, '1 h'],
  [3_900_000, '1 h 5 min'],
])('formatDuration(%d) is %s', (durationMs, expected) => {
  expect(normalizeSpaces(formatters.formatDuration(durationMs))).toBe(expected);
});

test.each([
  [-5, '0:00'],
  [425_900, '7:05'],
  [4_025_000, '1:07:05'],
])('formatTimer(%d) is %s', (durationMs, expected) => {
  expect(formatTimer(durationMs)).toBe(expected);
});

test.each([
  ['2027-01-10T11:00', 'just now'],
  ['2027-01-10T10:39:10', '2 min ago'],
  ['2027-01-10T07:00', '3 h ago'],
  ['2027-01-08T07:00', '2 days ago'],
])('formatTimeAgo(%s) is %s', (time, expected) => {
  expect(normalizeSpaces(formatters.formatTimeAgo(toTimeMs(time)))).toBe(
    expected,
  );
});

test.each([
  ['2027-01-10T00:00', 'Today'],
  ['2027-01-09T23:59', 'Yesterday'],
  ['2027-01-05T12:00', 'Tue, 5 Jan'],
  ['2026-12-30T12:00', '30 Dec 2026'],
])('formatDay(%s) is %s', (time, expected) => {
  expect(formatters.formatDay(toTimeMs(time))).toBe(expected);
});

test.each([
  ['09:48', '10:12', false, '9:48 – 10:12 am'],
  ['11:48', '12:12', false, '11:48 am – 12:12 pm'],
  ['11:48', '13:12', true, '11:48 – 13:12'],
])(
  'formatTimeRange from %s to %s with uses24HourClock=%s is %s',
  (start, end, uses24HourClock, expected) => {
    const {formatTimeRange} = createTestFormatters({uses24HourClock});

    const range = formatTimeRange(`2027-01-10T${start}`, `2027-01-10T${end}`);

    expect(normalizeSpaces(range)).toBe(expected);
  },
);
