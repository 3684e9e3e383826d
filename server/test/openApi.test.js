import {expect, test} from 'vitest';
import {assertMatchesOpenApi} from './support/openApi.js';

test.each([
  ['/config', 200, {minVersion: '1.0.0'}, "required property 'latestVersion'"],
  ['/config', 201, {}, 'does not document status 201'],
  ['/cases', 401, {code: 'unauthorized'}, "required property 'message'"],
  ['/back-office/staff', 200, {items: []}, "required property 'page'"],
])(
  'the test client rejects GET %s %i with %j',
  (path, status, body, expectedMessage) => {
    const response = {req: {method: 'GET', path}, status, body};

    expect(() => assertMatchesOpenApi(response)).toThrow(expectedMessage);
  },
);
