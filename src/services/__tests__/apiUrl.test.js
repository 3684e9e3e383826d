import {parseApiUrl} from '../apiUrl';

test.each([
  ['https://doorstep.example', 'https://doorstep.example'],
  [' https://doorstep.example/ ', 'https://doorstep.example'],
  ['https://192.168.1.20:8443', 'https://192.168.1.20:8443'],
  ['https://[::1]:8443', 'https://[::1]:8443'],
])('accepts %j', (value, expected) => {
  expect(parseApiUrl(value)).toBe(expected);
});

test.each([
  undefined,
  '',
  'http://doorstep.example',
  'doorstep.example',
  'https://',
  'https://doorstep.example/api',
  'https://user:password@doorstep.example',
])('refuses %j', value => {
  expect(() => parseApiUrl(value)).toThrow('API_URL must be an HTTPS origin');
});
