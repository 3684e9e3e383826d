import {describe, expect, test} from 'vitest';
import {createVisitDiagrams} from '../../src/backOfficePages/presenters/diagram.js';
import {summarizeFlags} from '../../src/backOfficePages/presenters/flags.js';
import {createFormatters} from '../../src/backOfficePages/presenters/formatters.js';
import {describeHistory} from '../../src/backOfficePages/presenters/history.js';
import {getLatitudeAt} from '../support/cases.js';
import {EXPECTED_POINT} from '../support/media.js';
import {SCHEMAS} from '../support/openApi.js';

const createFixNorth = (distanceM, number) => ({
  ...EXPECTED_POINT,
  lat: getLatitudeAt(distanceM),
  accuracyM: 10,
  number,
});

const drawVisit = (startDistanceM, photos = []) =>
  createVisitDiagrams(
    {
      expected: EXPECTED_POINT,
      start: createFixNorth(startDistanceM),
      end: null,
      photos,
    },
    {matchRadiusM: 200, warnRadiusM: 500},
  );

describe('the visit diagram', () => {
  test('draws both radii and the scale bar at one scale', () => {
    expect(drawVisit(0).overview).toMatchObject({
      warnRadius: 112,
      matchRadius: 44.8,
      scaleBar: {lengthM: 200, length: 44.8},
    });
  });

  test('puts a start 200 m north at the top of the match circle', () => {
    expect(drawVisit(200).overview).toMatchObject({
      expected: {x: 180, y: 130},
      start: {x: 180, y: 85.2},
    });
  });

  test('keeps a start 50 km away inside the frame', () => {
    expect(drawVisit(50_000).overview.start).toMatchObject({x: 180, y: 18.1});
  });

  test('gives overlapping photos one label', () => {
    const photos = [
      createFixNorth(0, 1),
      createFixNorth(1, 2),
      createFixNorth(80, 3),
    ];

    expect(
      drawVisit(0, photos).closeUp.photoLabels.map(({text}) => text),
    ).toEqual(['1, 2', '3']);
  });
});

test.each([
  ['INR', '1200000', '₹12,00,000'],
  ['INR', '31600.60', '₹31,600.60'],
  ['USD', '1200000', '$1,200,000'],
  ['UGX', '8884.88', 'USh\u00a08,884.88'],
])('formats %s %s as %s', (currencyCode, amount, expected) => {
  expect(createFormatters(currencyCode).money(amount)).toBe(expected);
});

test('names the month and the zone of a time', () => {
  expect(createFormatters('INR').dateTime('2027-01-02T15:04:00Z')).toMatch(
    /^2 Jan 2027, 3:04\spm UTC$/,
  );
});

test.each([
  [0, '0:00'],
  [425_000, '7:05'],
  [1_448_000, '24:08'],
  [4_025_000, '1:07:05'],
])('formats the position %i ms as %s', (positionMs, expected) => {
  expect(createFormatters().position(positionMs)).toBe(expected);
});

describe('flags', () => {
  test.each(SCHEMAS.Flag.properties.code.enum)('%s has its texts', code => {
    expect(summarizeFlags([{code}])).toMatchObject([
      {label: expect.any(String), title: expect.any(String)},
    ]);
  });

  test('an unknown code is never hidden', () => {
    expect(() => summarizeFlags([{code: 'unknown'}])).toThrow(
      'FLAG_TEXTS has no entry for flag code unknown',
    );
  });
});

describe('the history', () => {
  const listTitles = action =>
    describeHistory([{action, details: {}}]).map(({title}) => title);

  test.each(SCHEMAS.AuditEntry.properties.action.enum)(
    'does not show %s by its code',
    action => {
      expect(listTitles(action)).not.toContain(action);
    },
  );

  test('shows an unknown action by its code', () => {
    expect(listTitles('case.archived')).toEqual(['case.archived']);
  });
});
