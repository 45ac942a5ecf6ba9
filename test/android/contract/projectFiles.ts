import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');
export const MAIN_DIRECTORY = 'android/app/src/main';
export const KOTLIN_DIRECTORY = `${MAIN_DIRECTORY}/java`;

export function resolvePath(relativePath: string) {
  return path.join(ROOT_DIRECTORY, relativePath);
}

export function readText(relativePath: string) {
  return readFileSync(resolvePath(relativePath), 'utf8');
}

/** Lists recursively. The results are relative to the project's root. */
export function listFiles(directory: string, pattern: RegExp) {
  return readdirSync(resolvePath(directory), {recursive: true})
    .map(name => `${directory}/${name}`.replaceAll(path.sep, '/'))
    .filter(filePath => pattern.test(filePath))
    .sort();
}

/** Returns the first capture group of each match, without duplicates and sorted. */
export function findCaptures(text: string, pattern: RegExp) {
  return [...new Set([...text.matchAll(pattern)].map(match => match[1]))].sort();
}

export function readAllKotlin() {
  return listFiles(KOTLIN_DIRECTORY, /\.kt$/).map(readText).join('\n');
}

/** `className` is fully qualified. Throws unless a file of that name exists. */
export function readKotlinClass(className: string) {
  return readText(`${KOTLIN_DIRECTORY}/${className.replaceAll('.', '/')}.kt`);
}
