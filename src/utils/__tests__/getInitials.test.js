import {getInitials} from '../getInitials';

test.each([
  ['Kaveri Textiles', 'KT'],
  ['green leaf bakery', 'GL'],
  ['Millworks', 'M'],
  ['Rice & Spices', 'RS'],
  ['कावेरी टेक्सटाइल्स', 'कट'],
])('the initials of "%s" are %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
