import {
  MAIN_ACTIVITY_CLASS_NAME,
  MAIN_ROOT_NAME,
  OVERLAY_ACTIVITY_CLASS_NAME,
  OVERLAY_ROOT_NAME,
  OWN_PACKAGE_NAME,
} from '../../../src/shared/device';
import {mainManifest} from './manifests';
import {
  findCaptures,
  readAllKotlin,
  readKotlinClass,
  readText,
} from './projectFiles';

const appGradle = readText('android/app/build.gradle');

function getClassName(element: {name: string}) {
  return OWN_PACKAGE_NAME + element.name;
}

function getSimpleName(element: {name: string}) {
  return element.name.split('.').at(-1);
}

it.each(['namespace', 'applicationId'])(
  "sets Gradle's %s to the package name that the engine knows",
  property => {
    expect(appGradle).toContain(`${property} = "${OWN_PACKAGE_NAME}"`);
  },
);

it('gives the APK the version of package.json', () => {
  const {version} = JSON.parse(readText('package.json'));

  expect(appGradle).toContain(`versionName = "${version}"`);
});

it('declares the activities under the class names that the engine knows', () => {
  expect(mainManifest.application.activity.map(getClassName)).toEqual([
    MAIN_ACTIVITY_CLASS_NAME,
    OVERLAY_ACTIVITY_CLASS_NAME,
  ]);
});

it.each([
  [MAIN_ACTIVITY_CLASS_NAME, MAIN_ROOT_NAME],
  [OVERLAY_ACTIVITY_CLASS_NAME, OVERLAY_ROOT_NAME],
])('has %s host the root %s', (className, rootName) => {
  expect(readKotlinClass(className)).toContain(
    `getMainComponentName(): String = "${rootName}"`,
  );
});

it.each([mainManifest.application, ...mainManifest.components])(
  "has a Kotlin class for the manifest's $name",
  element => {
    expect(readKotlinClass(getClassName(element))).toContain(
      `\nclass ${getSimpleName(element)} :`,
    );
  },
);

it('declares every activity, service and static receiver in the manifest', () => {
  const componentPattern =
    /^class (\w+) : (?:BaseReactActivity|Service|JobService|BroadcastReceiver)\(/gm;

  expect(mainManifest.components.map(getSimpleName).sort()).toEqual(
    findCaptures(readAllKotlin(), componentPattern),
  );
});

it('starts monitoring after a boot and after an update', () => {
  const [receiver] = mainManifest.application.receiver;

  expect(receiver['intent-filter'].action).toEqual([
    {name: 'android.intent.action.BOOT_COMPLETED'},
    {name: 'android.intent.action.MY_PACKAGE_REPLACED'},
  ]);
});

it('gives the monitor service the type whose permission the app holds', () => {
  expect(mainManifest.application.service).toContainEqual(
    expect.objectContaining({
      name: '.scheduler.MonitorService',
      foregroundServiceType: 'specialUse',
    }),
  );
});
