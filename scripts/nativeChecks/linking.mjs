import assert from 'node:assert/strict';
import {mkdtempSync, readdirSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {test} from 'node:test';
import {PLATFORMS, readJson, resolvePath, runReactNative} from '../project.mjs';

const hasPodspec = name =>
  readdirSync(resolvePath('node_modules', name)).some(fileName =>
    fileName.endsWith('.podspec'),
  );

const nativeLibraries = Object.keys(readJson('package.json').dependencies)
  .filter(name => name !== 'react-native')
  .filter(hasPodspec);

const specNames = nativeLibraries
  .map(name => readJson('node_modules', name, 'package.json').codegenConfig)
  .filter(config => config && !config.includesGeneratedCode)
  .map(config => config.name);

const linkedLibraries = JSON.parse(runReactNative(['config'])).dependencies;

for (const platform of PLATFORMS) {
  test(`${platform}: every native library is autolinked`, () => {
    const unlinked = nativeLibraries.filter(
      name => !linkedLibraries[name]?.platforms[platform],
    );

    assert.notEqual(nativeLibraries.length, 0);
    assert.deepEqual(unlinked, []);
  });

  test(`${platform}: codegen generates every library's specification`, context => {
    const outputDirectory = mkdtempSync(path.join(tmpdir(), 'codegen-'));
    context.after(() => rmSync(outputDirectory, {recursive: true}));

    runReactNative([
      'codegen',
      `--platform=${platform}`,
      `--outputPath=${outputDirectory}`,
    ]);

    const generatedNames = readdirSync(outputDirectory, {recursive: true}).map(
      filePath => path.basename(filePath, '.h'),
    );
    assert.notEqual(specNames.length, 0);
    assert.deepEqual(
      specNames.filter(name => !generatedNames.includes(name)),
      [],
    );
  });
}
