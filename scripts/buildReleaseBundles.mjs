// Builds each platform's release bundle into build/, compiles it to Hermes
// bytecode and checks its contents.
import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { TEST_LOGINS } from '../backend/dev/testLogins.js';
import {
  PLATFORMS,
  readJson,
  readText,
  reportErrors,
  resolvePath,
  ROOT_DIRECTORY,
  runReactNativeCli,
} from './project.mjs';
import { findBundleErrors } from './release/bundleRules.js';

const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

// Like Gradle and Xcode, this leaves minification to the Hermes compiler.
const writeBundle = (platform, bundlePath) =>
  runReactNativeCli([
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);

const compileBytecode = (bundlePath, bytecodePath) =>
  execFileSync(
    resolvePath(
      'node_modules/hermes-compiler/hermesc',
      HERMESC_PATHS[process.platform],
    ),
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );

// Metro's generated prelude is the only source without an absolute path.
const readSources = bundlePath =>
  readJson(`${bundlePath}.map`)
    .sources.filter(source => path.isAbsolute(source))
    .map(source =>
      path.relative(ROOT_DIRECTORY, source).replaceAll(path.sep, '/'),
    );

const buildPlatform = platform => {
  const outputDirectory = resolvePath('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  writeBundle(platform, bundlePath);
  compileBytecode(bundlePath, bytecodePath);

  const bundle = {
    sources: readSources(bundlePath),
    code: readText(bundlePath),
  };
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${bundle.sources.length} modules, ${megabytes} MB of bytecode`,
  );
  reportErrors(
    findBundleErrors(bundle, TEST_LOGINS).map(
      error => `The ${platform} bundle ${error}`,
    ),
  );
};

PLATFORMS.forEach(buildPlatform);
