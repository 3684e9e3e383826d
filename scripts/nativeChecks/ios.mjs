import assert from 'node:assert/strict';
import {existsSync, readdirSync} from 'node:fs';
import {test} from 'node:test';
import plist from 'plist';
import xcode from 'xcode';
import {readJson, readText, resolvePath} from '../project.mjs';

const PURPOSE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'VisitVerification',
];

const info = plist.parse(readText('ios/Doorstep/Info.plist'));
const {objects} = xcode
  .project(resolvePath('ios/Doorstep.xcodeproj/project.pbxproj'))
  .parseSync().hash.project;

/** The parser stores each object's comment as a sibling string. */
const listObjects = type =>
  Object.values(objects[type]).filter(value => typeof value === 'object');

const removeQuotes = text => text.replace(/^"|"$/g, '');

const readLocalizedStrings = language =>
  Object.fromEntries(
    [
      ...readText(`ios/Doorstep/${language}.lproj/InfoPlist.strings`).matchAll(
        /^"(\w+)" = "(.+)";$/gm,
      ),
    ].map(([, key, text]) => [key, text]),
  );

const fontNames = readdirSync(resolvePath('assets/fonts')).sort();

test('ios: Info.plist has each English purpose string', () => {
  const texts = {
    ...info,
    ...info.NSLocationTemporaryUsageDescriptionDictionary,
  };

  assert.deepEqual(
    Object.fromEntries(PURPOSE_KEYS.map(key => [key, texts[key]])),
    readLocalizedStrings('en'),
  );
});

test('ios: each purpose string has a Hindi translation', () => {
  assert.deepEqual(Object.keys(readLocalizedStrings('hi')), PURPOSE_KEYS);
});

test('ios: audio is the only background mode', () => {
  assert.deepEqual(info.UIBackgroundModes, ['audio']);
});

test('ios: release builds allow no cleartext', () => {
  assert.deepEqual(info.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
  });
});

test('ios: Info.plist registers every font', () => {
  assert.deepEqual(info.UIAppFonts, ['MaterialDesignIcons.ttf', ...fontNames]);
});

test('ios: the target copies the fonts, strings, splash screen and privacy manifest', () => {
  const [{files}] = listObjects('PBXResourcesBuildPhase');
  const copiedNames = files.map(({value}) => {
    const {fileRef_comment: name} = objects.PBXBuildFile[value];
    return name;
  });
  const requiredNames = [
    ...fontNames,
    `${info.UILaunchStoryboardName}.storyboard`,
    'InfoPlist.strings',
    'PrivacyInfo.xcprivacy',
  ];

  assert.deepEqual(
    requiredNames.filter(name => !copiedNames.includes(name)),
    [],
  );
});

test('ios: every file that the project references exists', () => {
  const missingPaths = listObjects('PBXFileReference')
    .filter(({sourceTree}) => sourceTree === '"<group>"')
    .map(reference => removeQuotes(reference.path))
    // `pod install` generates these.
    .filter(filePath => !filePath.startsWith('Target Support Files/'))
    .filter(filePath => !existsSync(resolvePath('ios', filePath)));

  assert.deepEqual(missingPaths, []);
});

test('ios: both configurations have the version in package.json', () => {
  const {version} = readJson('package.json');
  const versions = listObjects('XCBuildConfiguration').flatMap(
    ({buildSettings}) => buildSettings.MARKETING_VERSION ?? [],
  );

  assert.deepEqual(versions, [version, version]);
});

test('ios: the privacy manifest declares no tracking', () => {
  const manifest = plist.parse(readText('ios/Doorstep/PrivacyInfo.xcprivacy'));

  assert.equal(manifest.NSPrivacyTracking, false);
});
