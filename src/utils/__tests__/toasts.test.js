import {getErrorMessage} from '../toasts';

test.each([
  [
    403,
    'The server refused this. If it happens again, tell your administrator.',
  ],
  [503, 'The server has a problem. Try again in a few minutes.'],
  [null, 'Something went wrong. Your saved work is safe. Try again.'],
])(
  'an untranslated code with status %s gives "%s"',
  (status, expectedMessage) => {
    expect(getErrorMessage({code: 'unlisted_code', status})).toBe(
      expectedMessage,
    );
  },
);
