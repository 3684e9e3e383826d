import {TEXT_LIMITS} from '@doorstep/domain/loanFields.js';
import {expect, test} from 'vitest';
import {assertMatchesOpenApi, SCHEMAS} from './support/openApi.js';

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

test('the text limits equal those that the app enforces', () => {
  expect({
    name: SCHEMAS.Name.maxLength,
    dealNumber: SCHEMAS.DealNumber.maxLength,
    address: SCHEMAS.Address.maxLength,
    title: SCHEMAS.MediaFields.properties.title.maxLength,
    notes: SCHEMAS.SessionFields.properties.notes.maxLength,
  }).toEqual(TEXT_LIMITS);
});
