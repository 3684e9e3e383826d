// Builds the Android and iOS release bundles into build/, as Gradle and Xcode
// do: Metro, then the Hermes compiler.
import {execFileSync} from 'node:child_process';
import {mkdirSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';
import {PLATFORMS, readJson, resolvePath, runReactNative} from './project.mjs';

const HERMES_COMPILERS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const assertNoDevelopmentSources = (platform, sources) => {
  const developmentDirectory = resolvePath('dev') + path.sep;
  const developmentSources = sources.filter(source =>
    resolvePath(source).startsWith(developmentDirectory),
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains sources from dev/: ${developmentSources.join(', ')}`,
    );
  }
};

const buildBundle = platform => {
  const outputDirectory = resolvePath('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  rmSync(outputDirectory, {recursive: true, force: true});
  mkdirSync(outputDirectory, {recursive: true});

  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  const {sources} = readJson(sourceMapPath);
  assertNoDevelopmentSources(platform, sources);

  execFileSync(
    resolvePath(
      'node_modules/hermes-compiler/hermesc',
      HERMES_COMPILERS[process.platform],
    ),
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    {stdio: 'inherit'},
  );
  const megabytes = (statSync(bytecodePath).size / 1024 ** 2).toFixed(1);
  console.log(
    `${platform}: ${sources.length} modules, ${megabytes} MB of Hermes bytecode`,
  );
};

PLATFORMS.forEach(buildBundle);
