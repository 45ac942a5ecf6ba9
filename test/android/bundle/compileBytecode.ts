import {execFileSync} from 'node:child_process';

const COMPILER_DIRECTORIES: Record<string, string> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};

// The flags are those of a Gradle release build.
execFileSync(
  `node_modules/hermes-compiler/hermesc/${COMPILER_DIRECTORIES[process.platform]}/hermesc`,
  [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    'build/android/index.hbc',
    'build/android/index.bundle',
  ],
  {stdio: 'inherit'},
);
