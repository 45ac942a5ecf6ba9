import {existsSync, readFileSync} from 'node:fs';
import {inflateRawSync} from 'node:zlib';
import {XMLParser} from 'fast-xml-parser';
import {MAIN_DIRECTORY, listFiles, readText, resolvePath} from './projectFiles';

const COMPONENT_TAGS = ['activity', 'service', 'receiver', 'provider'];
const LIST_TAGS = [...COMPONENT_TAGS, 'uses-permission', 'exclude', 'intent'];
const ZIP_HEADER_LENGTH = 30;

/** Attributes become properties, without their namespace prefix. */
export function parseXml(xml: string) {
  return new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (name, _path, _isLeaf, isAttribute) =>
      !isAttribute && LIST_TAGS.includes(name),
  }).parse(xml);
}

function parseManifest(xml: string) {
  const {manifest} = parseXml(xml);
  const application = manifest.application ?? {};
  return {
    application,
    queries: manifest.queries,
    permissions: manifest['uses-permission'] ?? [],
    components: COMPONENT_TAGS.flatMap(tag => application[tag] ?? []),
  };
}

/** Notifee's core ships as a ZIP archive whose manifest is deflated text. */
function readNotifeeCoreManifest() {
  const entryName = 'AndroidManifest.xml';
  const [archivePath] = listFiles(
    'node_modules/@notifee/react-native/android/libs',
    /\.aar$/,
  );
  const archive = readFileSync(resolvePath(archivePath));
  const nameOffset = archive.indexOf(entryName);
  const headerOffset = nameOffset - ZIP_HEADER_LENGTH;
  const extraFieldLength = archive.readUInt16LE(headerOffset + 28);
  const dataOffset = nameOffset + entryName.length + extraFieldLength;
  return inflateRawSync(archive.subarray(dataOffset)).toString();
}

/** The manifests that npm installs. Those of Maven dependencies are not available here. */
function readLibraryManifests() {
  const {dependencies} = JSON.parse(readText('package.json'));
  const autolinkedManifests = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(filePath => existsSync(resolvePath(filePath)))
    .map(readText);
  return [
    ...autolinkedManifests,
    readText('node_modules/react-native/ReactAndroid/src/main/AndroidManifest.xml'),
    readNotifeeCoreManifest(),
  ];
}

export const mainManifest = parseManifest(
  readText(`${MAIN_DIRECTORY}/AndroidManifest.xml`),
);

/** Applies the release manifest's removals and replacements, as Gradle's manifest merger does. */
export function mergeReleaseElements(kind: 'permissions' | 'components') {
  const manifests = [
    ...readLibraryManifests().map(parseManifest),
    mainManifest,
    parseManifest(readText('android/app/src/release/AndroidManifest.xml')),
  ];
  const elementsByName = new Map();
  for (const element of manifests.flatMap(manifest => manifest[kind])) {
    elementsByName.set(element.name, {
      ...elementsByName.get(element.name),
      ...element,
    });
  }
  return [...elementsByName.values()].filter(({node}) => node !== 'remove');
}
