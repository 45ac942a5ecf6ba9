import {XMLValidator} from 'fast-xml-parser';
import {
  MAIN_DIRECTORY,
  findCaptures,
  listFiles,
  readAllKotlin,
  readText,
} from './projectFiles';

const xmlPaths = listFiles('android/app/src', /\.xml$/);
const allXml = xmlPaths.map(readText).join('\n');

/** Formats each as `type/name`. A resource that exists only with a qualifier does not count. */
function listResources() {
  const values = listFiles(`${MAIN_DIRECTORY}/res/values`, /\.xml$/)
    .map(readText)
    .join('\n');
  const valueResources = [
    ...values.matchAll(/<(string|color|dimen|style) name="([\w.]+)"/g),
  ];
  const fileResources = [
    ...xmlPaths.join('\n').matchAll(/res\/(\w+)(?:-anydpi)?\/(\w+)\.xml/g),
  ];
  const idResources = [...allXml.matchAll(/@\+(id)\/(\w+)/g)];
  return [...valueResources, ...fileResources, ...idResources].map(
    ([, type, name]) => `${type}/${name}`,
  );
}

function findMissingResources(references: string[]) {
  const resources = listResources();
  return references.filter(reference => !resources.includes(reference));
}

it('has only well-formed XML files', () => {
  expect(
    xmlPaths.filter(
      filePath => XMLValidator.validate(readText(filePath)) !== true,
    ),
  ).toEqual([]);
});

it('has every resource that a manifest or another resource names', () => {
  // The names that start with `abc_` belong to AppCompat.
  const references = findCaptures(allXml, /[">]@(\w+\/(?!abc_)[\w.]+)/g);

  expect(findMissingResources(references)).toEqual([]);
});

it('has every resource that Kotlin names', () => {
  const references = findCaptures(readAllKotlin(), /(?<![\w.])R\.(\w+\.\w+)/g);

  expect(
    findMissingResources(references.map(name => name.replace('.', '/'))),
  ).toEqual([]);
});

it('has the icon that the permission notice names', () => {
  const [iconName] = findCaptures(
    readText('src/shared/native/androidNotifier.ts'),
    /SMALL_ICON_NAME = '(\w+)'/g,
  );

  expect(listResources()).toContain(`drawable/${iconName}`);
});

it('has the font that the cover window loads', () => {
  const [assetPath] = findCaptures(readAllKotlin(), /assets, "(.+?)"/g);

  expect(listFiles(`${MAIN_DIRECTORY}/assets`, /\.ttf$/)).toContain(
    `${MAIN_DIRECTORY}/assets/${assetPath}`,
  );
});

it("has a font file named as the theme's display family", () => {
  const theme = listFiles('src/shared/ui/theme', /\.tsx?$/).map(readText);
  const families = findCaptures(theme.join('\n'), /'(Fraunces[^']*)'/g);

  expect(listFiles(`${MAIN_DIRECTORY}/assets/fonts`, /\.ttf$/)).toEqual(
    families.map(family => `${MAIN_DIRECTORY}/assets/fonts/${family}.ttf`),
  );
});
