import { readFileSync } from 'node:fs';
import path from 'node:path';

import { XML } from 'expo/config-plugins';

import { getDayLink } from '@/domain/notifications/day-link';

import { listDefinedResources, listFiles, listKotlinClasses, listReferencedResources } from './android-resources';
import { runPrebuild } from './run-prebuild';

const MODULE_NAME = 'alarm-clock';

let prebuild;
let linkedModules;
/** The Gradle projects whose sources are in this repository: the generated app and the local module. */
const projectDirectories = {};

beforeAll(() => {
  prebuild = runPrebuild('android');
  linkedModules = prebuild.resolveAutolinking().modules;
  projectDirectories.app = path.join(prebuild.nativeDirectory, 'app');
  projectDirectories.module = path.join(prebuild.projectDirectory, 'modules', MODULE_NAME, 'android');
}, 300_000);

afterAll(() => prebuild?.remove());

function getSourceSet(projectDirectory) {
  return path.join(projectDirectory, 'src/main');
}

async function readManifest(projectDirectory) {
  const manifestPath = path.join(getSourceSet(projectDirectory), 'AndroidManifest.xml');
  const { manifest } = await XML.readXMLAsync({ path: manifestPath, fallback: '<manifest/>' });
  return manifest;
}

async function readApplicationAttributes() {
  return (await readManifest(projectDirectories.app)).application[0].$;
}

/** Applies the manifest merger's rule for permissions to the app and every linked Expo module. */
async function listMergedPermissions() {
  const libraryDirectories = linkedModules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir));
  const manifests = await Promise.all([projectDirectories.app, ...libraryDirectories].map(readManifest));
  const entries = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []).map((element) => element.$);
  const getName = (entry) => entry['android:name'].replace('android.permission.', '');
  const removedNames = entries.filter((entry) => entry['tools:node'] === 'remove').map(getName);
  return [...new Set(entries.map(getName))].filter((name) => !removedNames.includes(name)).sort();
}

async function listManifestComponents(projectDirectory) {
  const [, namespace] = /namespace[ =]+['"](.+)['"]/.exec(
    readFileSync(path.join(projectDirectory, 'build.gradle'), 'utf8'),
  );
  const [{ activity = [], receiver = [], service = [] }] = (await readManifest(projectDirectory)).application;
  return [...activity, ...receiver, ...service].map(({ $ }) => $['android:name'].replace(/^\./, `${namespace}.`));
}

test('the app requests only the permissions that alarms and the holiday sync need', async () => {
  expect(await listMergedPermissions()).toEqual([
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_SYSTEM_EXEMPTED',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'USE_EXACT_ALARM',
    'USE_FULL_SCREEN_INTENT',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test("the app declares none of expo-audio's services", async () => {
  expect(await listManifestComponents(projectDirectories.app)).toEqual(['au.workdayalarm.app.MainActivity']);
});

test('backup is off', async () => {
  expect(await readApplicationAttributes()).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])('the %s rules exclude the database and the plans', async (mode) => {
  const rules = await XML.parseXMLAsync(prebuild.readFile('app/src/main/res/xml/data_extraction_rules.xml'));

  const exclusions = rules['data-extraction-rules'][mode][0].exclude.map((element) => element.$);

  expect(exclusions).toEqual(
    expect.arrayContaining(['root', 'file', 'device_root', 'device_file'].map((domain) => ({ domain, path: '.' }))),
  );
});

test('a release build does not allow cleartext traffic', async () => {
  expect(await readApplicationAttributes()).not.toHaveProperty(['android:usesCleartextTraffic']);
});

test('the scheme of the links in notifications opens the main activity', async () => {
  const [{ activity }] = (await readManifest(projectDirectories.app)).application;

  const dataElements = activity[0]['intent-filter'].flatMap((filter) => filter.data ?? []);
  const protocols = dataElements.map(({ $ }) => `${$['android:scheme']}:`);

  expect(protocols).toContain(new URL(getDayLink('2027-01-26')).protocol);
});

test('the minimum SDK version is 28', () => {
  expect(prebuild.readFile('gradle.properties')).toMatch(/^android\.minSdkVersion=28$/m);
});

// Before the first unlock, MainApplication.onCreate runs ahead of each receiver and cannot use the app's storage.
test('native libraries load from the APK, so SoLoader needs no writable directory', () => {
  expect(prebuild.readFile('gradle.properties')).toMatch(/^expo\.useLegacyPackaging=false$/m);
});

test('only the development launcher adds a listener to MainApplication.onCreate', () => {
  const hasApplicationListener = ({ sourceDir }) =>
    listFiles(getSourceSet(sourceDir))
      .filter((filePath) => /Package\.(java|kt)$/.test(filePath))
      .some((filePath) => readFileSync(filePath, 'utf8').includes('createApplicationLifecycleListeners'));

  const packageNames = linkedModules
    .filter(({ projects }) => projects.some(hasApplicationListener))
    .map(({ packageName }) => packageName);

  // expo-modules-core only declares the method. The launcher's release variant returns no listener.
  expect(packageNames.sort()).toEqual(['expo-dev-launcher', 'expo-modules-core']);
});

test('the launcher icon has a monochrome layer', () => {
  expect(prebuild.readFile('app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain('<monochrome');
});

test('autolinking registers a Kotlin class of the local module', () => {
  const [project] = linkedModules.find(({ packageName }) => packageName === MODULE_NAME).projects;

  expect(listKotlinClasses(getSourceSet(projectDirectories.module))).toContain(project.modules[0].classifier);
});

test.each(['app', 'module'])('every component in the %s manifest is a Kotlin class', async (projectName) => {
  const projectDirectory = projectDirectories[projectName];

  const components = await listManifestComponents(projectDirectory);

  expect(components).not.toHaveLength(0);
  expect(listKotlinClasses(getSourceSet(projectDirectory))).toEqual(expect.arrayContaining(components));
});

test('every resource reference in the module resolves', () => {
  const sourceSet = getSourceSet(projectDirectories.module);
  const definedResources = listDefinedResources(sourceSet);

  const references = listReferencedResources(sourceSet);

  expect(references).toContain('raw/tone_11');
  expect(references.filter((reference) => !definedResources.includes(reference))).toEqual([]);
});

test('every resource reference in the app resolves', () => {
  const sourceSet = getSourceSet(projectDirectories.app);
  const definedResources = listDefinedResources(sourceSet);

  // The template's text field background uses AppCompat's drawables, which are named `abc_*`.
  const references = listReferencedResources(sourceSet).filter((reference) => !reference.includes('/abc_'));

  expect(references).toContain('drawable/splashscreen_logo');
  expect(references.filter((reference) => !definedResources.includes(reference))).toEqual([]);
});
