// Checks what Gradle and CocoaPods derive from node_modules, without either SDK.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  PLATFORMS,
  readJson,
  reportErrors,
  resolvePath,
  ROOT_DIRECTORY,
  runReactNativeCli,
} from './project.mjs';

const listNativeLibraries = () =>
  Object.keys(readJson('package.json').dependencies)
    .filter(name => existsSync(resolvePath('node_modules', name, 'android')))
    .map(name => readJson('node_modules', name, 'package.json'));

const findAutolinkingErrors = (platform, libraries, config) => {
  if (!config.project[platform]) {
    return [`Autolinking found no ${platform} project`];
  }
  return libraries
    .filter(({ name }) => !config.dependencies[name]?.platforms[platform])
    .map(({ name }) => `${name} is not autolinked on ${platform}`);
};

/** Runs codegen in a temporary directory and returns the generated file names. */
const runCodegen = platform => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'yardmark-codegen-'));
  try {
    execFileSync(
      process.execPath,
      [
        resolvePath(
          'node_modules/react-native/scripts/generate-codegen-artifacts.js',
        ),
        `--path=${ROOT_DIRECTORY}`,
        `--targetPlatform=${platform}`,
        `--outputPath=${outputDirectory}`,
        '--forceOutputPath',
      ],
      { encoding: 'utf8' },
    );
    return readdirSync(outputDirectory, { recursive: true }).map(filePath =>
      path.basename(filePath),
    );
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
};

const findCodegenErrors = (platform, libraries) => {
  const fileNames = runCodegen(platform);
  return libraries
    .filter(
      ({ codegenConfig }) =>
        codegenConfig && !codegenConfig.includesGeneratedCode,
    )
    .filter(
      ({ codegenConfig }) =>
        !fileNames.includes(`${codegenConfig.name}.h`) &&
        !fileNames.includes(codegenConfig.name),
    )
    .map(({ name }) => `Codegen wrote no ${platform} code for ${name}`);
};

const nativeLibraries = listNativeLibraries();
const autolinkingConfig = JSON.parse(runReactNativeCli(['config']));

for (const platform of PLATFORMS) {
  reportErrors(
    findAutolinkingErrors(platform, nativeLibraries, autolinkingConfig),
  );
  reportErrors(findCodegenErrors(platform, nativeLibraries));
  console.log(
    `${platform}: checked autolinking and codegen of ${nativeLibraries.length} libraries`,
  );
}
