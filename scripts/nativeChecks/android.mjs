import assert from 'node:assert/strict';
import {readdirSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {XMLParser} from 'fast-xml-parser';
import {readText, resolvePath} from '../project.mjs';

const MAIN_DIRECTORY = 'android/app/src/main';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
});
const parseXml = filePath =>
  parser.parse(readText(MAIN_DIRECTORY, filePath), true);

const {manifest} = parseXml('AndroidManifest.xml');
const {application} = manifest;

const resourcePaths = readdirSync(resolvePath(MAIN_DIRECTORY, 'res'), {
  recursive: true,
})
  .filter(filePath => filePath.endsWith('.xml'))
  .map(filePath => path.join('res', filePath));

/** Returns `type/name` for each resource that a file defines. */
const listDefinitions = filePath => {
  const {resources} = parseXml(filePath);
  if (!resources) {
    const [type] = path.basename(path.dirname(filePath)).split('-');
    return [`${type}/${path.basename(filePath, '.xml')}`];
  }
  return Object.entries(resources).flatMap(([type, entries]) =>
    [entries].flat().map(({name}) => `${type}/${name}`),
  );
};

const listReferences = filePath =>
  [...readText(MAIN_DIRECTORY, filePath).matchAll(/["'>]@(\w+\/\w+)/g)]
    .map(([, reference]) => reference)
    // AppCompat defines these.
    .filter(reference => !reference.includes('/abc_'));

test('android: the manifest requests only the permissions in use', () => {
  const requested = manifest['uses-permission']
    .filter(permission => permission['tools:node'] !== 'remove')
    .map(permission => permission['android:name'].split('.').pop());

  assert.deepEqual(requested, [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MICROPHONE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECORD_AUDIO',
    'WAKE_LOCK',
  ]);
});

test('android: the foreground service has the microphone type', () => {
  assert.deepEqual(application.service, {
    'android:name': 'app.notifee.core.ForegroundService',
    'android:exported': 'false',
    'android:foregroundServiceType': 'microphone',
    'tools:replace': 'android:foregroundServiceType',
  });
});

test('android: release builds allow no cleartext and add no certificate', () => {
  const config = parseXml('res/xml/network_security_config.xml');

  assert.equal(
    application['android:networkSecurityConfig'],
    '@xml/network_security_config',
  );
  assert.deepEqual(config['network-security-config'], {
    'base-config': {cleartextTrafficPermitted: 'false'},
  });
});

test('android: files and databases are excluded from backups', () => {
  const rules = parseXml('res/xml/data_extraction_rules.xml')[
    'data-extraction-rules'
  ];

  assert.equal(application['android:allowBackup'], 'false');
  for (const transport of ['cloud-backup', 'device-transfer']) {
    assert.deepEqual(
      rules[transport].exclude.map(({domain}) => domain),
      ['root', 'file', 'database', 'sharedpref'],
    );
  }
});

test('android: every referenced resource exists', () => {
  const definitions = resourcePaths.flatMap(listDefinitions);
  const references = [
    ...['AndroidManifest.xml', ...resourcePaths].flatMap(listReferences),
    // Referenced by src/services/notifications.js.
    'drawable/ic_notification',
  ];

  assert.deepEqual(
    references.filter(reference => !definitions.includes(reference)),
    [],
  );
});
