import {mainManifest, mergeReleaseElements, parseXml} from './manifests';
import {
  MAIN_DIRECTORY,
  listFiles,
  readAllKotlin,
  readText,
} from './projectFiles';

const NETWORK_API_PATTERN =
  /\b(fetch\s*\(|XMLHttpRequest|WebSocket|EventSource|sendBeacon|SvgUri|fetchBaseQuery|openURL)|uri:\s*['`]http/;

it('requests only the documented permissions in a release', () => {
  const names = mergeReleaseElements('permissions').map(({name}) => name);

  expect(names.sort()).toEqual([
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_SPECIAL_USE',
    'android.permission.PACKAGE_USAGE_STATS',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.VIBRATE',
    'android.permission.WAKE_LOCK',
  ]);
});

it('exports only the launcher activity in a release', () => {
  const exportedComponents = mergeReleaseElements('components').filter(
    ({exported}) => exported !== 'false',
  );

  expect(exportedComponents.map(({name}) => name)).toEqual(['.MainActivity']);
});

it('has no accessibility service', () => {
  expect(JSON.stringify(mergeReleaseElements('components'))).not.toMatch(
    /accessibility/i,
  );
});

it('can see only launchable apps, home apps and dialers', () => {
  expect(mainManifest.queries).toEqual({
    intent: [
      {
        action: {name: 'android.intent.action.MAIN'},
        category: {name: 'android.intent.category.LAUNCHER'},
      },
      {
        action: {name: 'android.intent.action.MAIN'},
        category: {name: 'android.intent.category.HOME'},
      },
      {action: {name: 'android.intent.action.DIAL'}},
    ],
  });
});

it('turns backup off', () => {
  expect(mainManifest.application).toMatchObject({
    allowBackup: 'false',
    fullBackupContent: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
});

it.each(['cloud-backup', 'device-transfer'])(
  'excludes all stored data from %s',
  section => {
    const rules = parseXml(
      readText(`${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`),
    );

    expect(rules['data-extraction-rules'][section]).toEqual({
      exclude: [
        {domain: 'root', path: '.'},
        {domain: 'file', path: '.'},
        {domain: 'database', path: '.'},
        {domain: 'sharedpref', path: '.'},
        {domain: 'external', path: '.'},
      ],
    });
  },
);

it('uses no network API in src/', () => {
  const offendingPaths = listFiles('src', /\.tsx?$/).filter(filePath =>
    NETWORK_API_PATTERN.test(readText(filePath)),
  );

  expect(offendingPaths).toEqual([]);
});

it('uses no network API in Kotlin', () => {
  expect(readAllKotlin()).not.toMatch(
    /\b(javax?\.net|okhttp3|android\.webkit|DownloadManager)\b/,
  );
});

it('holds no signing password in the Gradle files', () => {
  const gradleText =
    readText('android/app/build.gradle') + readText('android/gradle.properties');

  expect(gradleText).not.toMatch(/Password[ =]+["']|^\w*PASSWORD\s*=/m);
});
