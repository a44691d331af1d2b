import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';

const BACKEND_DIRECTORY = path.join(import.meta.dirname, '../..');
const UNDEPLOYED_NAMES = ['dev', 'node_modules', 'test', 'vitest.config.js'];
// Captures `name` or `@scope/name`; a relative path or `node:` does not match.
const PACKAGE_IMPORT = /(?: from |import\()'((?:@[\w-]+\/)?\w[\w.-]*)['/]/g;

const readText = relativePath =>
  readFileSync(path.join(BACKEND_DIRECTORY, relativePath), 'utf8');

const listDeployedFiles = (directory = '') =>
  readdirSync(path.join(BACKEND_DIRECTORY, directory), { withFileTypes: true })
    .filter(({ name }) => !UNDEPLOYED_NAMES.includes(name))
    .flatMap(entry => {
      const entryPath = path.join(directory, entry.name);
      return entry.isDirectory() ? listDeployedFiles(entryPath) : [entryPath];
    });

test('the deployed code imports exactly the production dependencies', () => {
  const importedNames = listDeployedFiles()
    .filter(filePath => filePath.endsWith('.js'))
    .flatMap(filePath => [...readText(filePath).matchAll(PACKAGE_IMPORT)])
    .map(([, packageName]) => packageName);

  const { dependencies } = JSON.parse(readText('package.json'));
  expect(new Set(importedNames)).toEqual(new Set(Object.keys(dependencies)));
});
