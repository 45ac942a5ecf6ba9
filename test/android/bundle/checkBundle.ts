// Checks the output of `bundle:android` and `bytecode:android`, so it runs after them, outside Jest.
import assert from 'node:assert/strict';
import {readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {it} from 'node:test';

const sourceMap = JSON.parse(readFileSync('build/android/index.map', 'utf8'));
const sourcePaths: string[] = sourceMap.sources.map((source: string) =>
  path.relative('.', source).replaceAll(path.sep, '/'),
);

function findSources(pattern: RegExp) {
  return sourcePaths.filter(sourcePath => pattern.test(sourcePath));
}

it('bundles the phone entry point', () => {
  assert.deepEqual(findSources(/^index\.js$/), ['index.js']);
});

it('bundles nothing from dev/ or test/', () => {
  assert.deepEqual(findSources(/^(dev|test|src\/.*__tests__)\//), []);
});

it('bundles no browser renderer', () => {
  assert.deepEqual(findSources(/\/(react-native-web|react-dom)\//), []);
});

it('compiles to less than 5 MB of bytecode', context => {
  const byteCount = statSync('build/android/index.hbc').size;
  context.diagnostic(`Bytecode size: ${byteCount} bytes`);

  assert.ok(byteCount < 5_000_000, `${byteCount} bytes is not under 5 MB.`);
});
