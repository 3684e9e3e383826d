import {getUpdateStatus} from '../version';

test.each([
  ['1.9.0', '1.10.0', '1.10.0', 'required'],
  ['1.10.0', '1.9.0', '1.9.0', 'current'],
  ['1.9.0', '1.9.0', '1.10.0', 'available'],
  ['1.0', '1.0.0', '1.0.0', 'current'],
  ['2.0.0', '1.5.0', '1.9.9', 'current'],
])(
  'version %s with minimum %s and latest %s is %s',
  (appVersion, minVersion, latestVersion, expected) => {
    expect(getUpdateStatus(appVersion, {minVersion, latestVersion})).toBe(
      expected,
    );
  },
);
