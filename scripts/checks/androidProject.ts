// Checks android/ after `expo prebuild --clean --no-install`. Needs `unzip` on PATH.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { it } from 'node:test';

import { BUNDLED_SOUND_IDS } from '@Domain/sound';
import { type AndroidConfig, XML } from 'expo/config-plugins';

import { readProjectFile, resolveProjectPath } from '../projectFiles';

type Manifest = AndroidConfig.Manifest.AndroidManifest['manifest'];

/** docs/phone-builds.md gives the reason for each. */
const EXPECTED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_NOTIFICATION_POLICY',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'READ_CALENDAR',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
  'WRITE_CALENDAR',
].map((name) => `android.permission.${name}`);

const MANIFEST_PATH = 'src/main/AndroidManifest.xml';
const NOTIFEE_REPOSITORY = 'node_modules/@notifee/react-native/android/libs';
const NOTIFEE_ARCHIVE = `${NOTIFEE_REPOSITORY}/app/notifee/core/202108261754/core-202108261754.aar`;

async function parseManifest(xml: string): Promise<Manifest> {
  return (await XML.parseXMLAsync(xml)).manifest as Manifest;
}

function readAppManifest(): Promise<Manifest> {
  return parseManifest(readProjectFile('android/app', MANIFEST_PATH));
}

function runCommand(command: string, ...parameters: string[]): string {
  return execFileSync(command, parameters, { cwd: resolveProjectPath(), encoding: 'utf8' });
}

/** Returns the Gradle project directories of the Expo modules and the React Native libraries. */
function listLibraryDirectories(): string[] {
  const directories: string[] = [];
  for (const command of ['resolve', 'react-native-config']) {
    const json = runCommand('npx', 'expo-modules-autolinking', command, '-p', 'android', '--json');
    JSON.parse(json, (key, value) => {
      if (key === 'sourceDir') directories.push(value);
      return value;
    });
  }
  return directories;
}

/** Omits the manifests of Maven dependencies, which only Gradle downloads. */
function readLibraryManifests(): Promise<Manifest[]> {
  const sourceManifests = listLibraryDirectories()
    .filter((directory) => existsSync(resolveProjectPath(directory, MANIFEST_PATH)))
    .map((directory) => readProjectFile(directory, MANIFEST_PATH));
  const notifeeManifest = runCommand('unzip', '-p', NOTIFEE_ARCHIVE, 'AndroidManifest.xml');
  return Promise.all([...sourceManifests, notifeeManifest].map(parseManifest));
}

function assertResourceExists(resourcePath: string): void {
  const filePath = resolveProjectPath('android/app/src/main/res', resourcePath);
  assert.ok(existsSync(filePath), `expected ${filePath} to exist`);
}

it('Android: the app and its libraries request exactly the expected permissions', async () => {
  const manifests = [await readAppManifest(), ...(await readLibraryManifests())];
  const entries = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []);

  const permissions = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) {
    if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
  }

  assert.deepEqual([...permissions].sort(), EXPECTED_PERMISSIONS);
});

it('Android: backup is off', async () => {
  const { application } = await readAppManifest();

  assert.equal(application?.[0]?.$['android:allowBackup'], 'false');
});

it('Android: predictive back is off, so that BackHandler receives Back', async () => {
  const { application } = await readAppManifest();

  assert.equal(application?.[0]?.$['android:enableOnBackInvokedCallback'], 'false');
});

it('Android: every sound is a raw resource', () => {
  BUNDLED_SOUND_IDS.forEach((soundId) => assertResourceExists(`raw/${soundId}.wav`));
});

it('Android: the icons that the app names at run time exist', () => {
  assertResourceExists('drawable-xxxhdpi/notification_icon.png');
  assertResourceExists('mipmap-anydpi-v26/shortcut_new_reminder.xml');
  assertResourceExists('mipmap-anydpi-v26/shortcut_add_city.xml');
});

it('Android: Gradle has the Maven repository of notifee', () => {
  const property = `android.extraMavenRepos=[{"url":"../../${NOTIFEE_REPOSITORY}"}]`;

  assert.ok(
    readProjectFile('android/gradle.properties').includes(property),
    `expected ${property}`,
  );
});
