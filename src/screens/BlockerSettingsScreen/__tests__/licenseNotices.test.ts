import {readdirSync, readFileSync} from 'node:fs';
import {dependencies} from '../../../../package.json';
import {LIBRARY_NOTICES} from '../lib/licenseNotices';

function readPackageFile(packageName: string, fileNamePattern: RegExp) {
  const directory = `node_modules/${packageName}`;
  const fileName = readdirSync(directory).find(name =>
    fileNamePattern.test(name),
  );
  return readFileSync(`${directory}/${fileName}`, 'utf8');
}

it('lists exactly the runtime dependencies', () => {
  const names = LIBRARY_NOTICES.map(notice => notice.name);

  expect(names).toEqual(Object.keys(dependencies));
});

it.each(LIBRARY_NOTICES)('names the licence that $name declares', notice => {
  const manifest = JSON.parse(readPackageFile(notice.name, /^package\.json$/));

  expect(notice.license).toBe(manifest.license);
});

it.each(LIBRARY_NOTICES)('quotes the copyright line of $name', notice => {
  const lines = readPackageFile(notice.name, /^licen[cs]e/i).split(/\s*\n/);

  expect(lines).toContain(notice.copyright);
});
