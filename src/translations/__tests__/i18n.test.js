import en from '../en';
import hi from '../hi';

const listEntries = (resource, prefix = '') =>
  Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : listEntries(value, `${prefix}${key}.`),
  );

const listKeys = resource =>
  listEntries(resource)
    .map(([key]) => key)
    .sort();

/** A singular form can spell out its count, so `{{count}}` is not compared there. */
const getPlaceholdersByKey = resource =>
  Object.fromEntries(
    listEntries(resource).map(([key, text]) => [
      key,
      (text.match(/{{.*?}}/g) ?? [])
        .filter(name => !(key.endsWith('_one') && name === '{{count}}'))
        .sort(),
    ]),
  );

test('English and Hindi have the same keys', () => {
  expect(listKeys(hi)).toEqual(listKeys(en));
});

test('English and Hindi have the same placeholders', () => {
  expect(getPlaceholdersByKey(hi)).toEqual(getPlaceholdersByKey(en));
});

describe('without Intl.PluralRules, as on Hermes', () => {
  afterEach(() => jest.restoreAllMocks());

  test.each([
    [0, '0\u00a0days'],
    [1, '1\u00a0day'],
    [2, '2\u00a0days'],
  ])('a count of %i gives "%s"', (count, expectedText) => {
    jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
      throw new TypeError('Intl.PluralRules is not a constructor');
    });

    jest.isolateModules(() => {
      const i18n = require('../i18n').default;

      expect(i18n.t('format.days', {count})).toBe(expectedText);
    });
  });
});
