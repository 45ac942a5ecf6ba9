import path from 'node:path';
import {
  KOTLIN_DIRECTORY,
  findCaptures,
  listFiles,
  readAllKotlin,
  readText,
} from './projectFiles';

const LIBRARY_DIRECTORIES = [
  'node_modules/react-native/ReactAndroid/src/main/java',
  'node_modules/react-native-screens/android/src/main/java',
];
const GRADLE_TASK_DIRECTORY =
  'node_modules/@react-native/gradle-plugin/react-native-gradle-plugin/src/main/kotlin/com/facebook/react/tasks';

/** The classes that React Native's Gradle plugin generates, and the source that declares each. */
const GENERATED_IMPORTS: Record<string, [string, string]> = {
  'com.facebook.react.PackageList': [
    'GeneratePackageListTask.kt',
    'public class PackageList',
  ],
  'com.facebook.react.ReactNativeApplicationEntryPoint.loadReactNative': [
    'GenerateEntryPointTask.kt',
    'public static void loadReactNative(',
  ],
};

const kotlinPaths = listFiles(KOTLIN_DIRECTORY, /\.kt$/);
const libraryPaths = LIBRARY_DIRECTORIES.flatMap(directory =>
  listFiles(directory, /\.(kt|java)$/),
);
const importNames = findCaptures(readAllKotlin(), /^import (\S+)$/gm);

function createDeclarationPattern(name: string) {
  return new RegExp(
    `^ *(?!private|internal)(\\w+ )*(class|interface|object|fun|val|var) ${name}\\b`,
    'm',
  );
}

/** Returns the source of the class that `importName` is, or is a member of. */
function readLibraryClass(importName: string) {
  const [className] = findCaptures(importName, /^([a-z.]+[A-Z]\w+)/g);
  const pattern = new RegExp(`/${className.replaceAll('.', '/')}\\.\\w+$`);
  const filePath = libraryPaths.find(candidate => pattern.test(candidate));
  return filePath ? readText(filePath) : '';
}

function getDirectoryPackage(filePath: string) {
  return path.posix
    .relative(KOTLIN_DIRECTORY, path.posix.dirname(filePath))
    .replaceAll('/', '.');
}

it.each(
  importNames.filter(
    name => name.startsWith('com.') && !(name in GENERATED_IMPORTS),
  ),
)('finds %s in the installed sources', importName => {
  expect(readLibraryClass(importName)).toMatch(
    createDeclarationPattern(importName.split('.').at(-1)!),
  );
});

it.each(Object.entries(GENERATED_IMPORTS))(
  "finds %s in the Gradle plugin's templates",
  (_importName, [fileName, declaration]) => {
    expect(readText(`${GRADLE_TASK_DIRECTORY}/${fileName}`)).toContain(
      declaration,
    );
  },
);

it('imports only declarations that exist from its own packages', () => {
  const declaredNames = kotlinPaths.flatMap(filePath =>
    findCaptures(
      readText(filePath),
      /^(?:abstract |data )?(?:class|object|fun|val) (\w+)/gm,
    ).map(name => `${getDirectoryPackage(filePath)}.${name}`),
  );
  const ownImportNames = importNames.filter(name =>
    /^app\.blockerquests\.(?!R$|specs\.)/.test(name),
  );

  expect(ownImportNames.filter(name => !declaredNames.includes(name))).toEqual(
    [],
  );
});

it("declares each file's package as its directory", () => {
  const misplacedPaths = kotlinPaths.filter(
    filePath =>
      !readText(filePath).startsWith(
        `package ${getDirectoryPackage(filePath)}\n`,
      ),
  );

  expect(misplacedPaths).toEqual([]);
});
