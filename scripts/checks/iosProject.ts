// Checks ios/ after `expo prebuild --clean --no-install`.
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { it } from 'node:test';

import { APP_GROUP_ID, BUNDLE_ID, URL_SCHEME } from '@Constants/appIdentity';
import { LANGUAGES } from '@Domain/language';
import { BUNDLED_SOUND_IDS } from '@Domain/sound';
import plist from '@expo/plist';
import { permissionPrompts } from '@Locales/permissionPrompts';

import { readProjectFile, resolveProjectPath } from '../projectFiles';

const APP_DIRECTORY = 'ios/Noonward';
const APP_GROUPS_KEY = 'com.apple.security.application-groups';

const PROMPT_NAMES_BY_KEY = {
  NSCalendarsUsageDescription: 'calendar',
  NSCalendarsWriteOnlyAccessUsageDescription: 'calendar',
  NSLocationWhenInUseUsageDescription: 'location',
} as const;

/** A build phase of expo-dev-launcher removes this key from release builds. */
const DEVELOPMENT_PROMPT_KEY = 'NSLocalNetworkUsageDescription';

const infoPlist = plist.parse(readProjectFile(APP_DIRECTORY, 'Info.plist'));
const xcodeProject = readProjectFile('ios/Noonward.xcodeproj/project.pbxproj');

function assertProjectIncludes(text: string): void {
  assert.ok(xcodeProject.includes(text), `expected project.pbxproj to include "${text}"`);
}

it('iOS: the app has exactly the expected entitlements', () => {
  const entitlements = plist.parse(readProjectFile(APP_DIRECTORY, 'Noonward.entitlements'));

  assert.deepEqual(
    { ...entitlements },
    {
      'com.apple.developer.icloud-container-environment': 'Production',
      'com.apple.developer.icloud-container-identifiers': [`iCloud.${BUNDLE_ID}`],
      'com.apple.developer.icloud-services': ['CloudDocuments'],
      'com.apple.developer.ubiquity-container-identifiers': [`iCloud.${BUNDLE_ID}`],
      'com.apple.developer.ubiquity-kvstore-identifier':
        '$(TeamIdentifierPrefix)$(CFBundleIdentifier)',
      'com.apple.developer.usernotifications.time-sensitive': true,
      [APP_GROUPS_KEY]: [APP_GROUP_ID],
    },
  );
});

it('iOS: the iCloud container is not public', () => {
  assert.equal(infoPlist.NSUbiquitousContainers, undefined);
});

it('iOS: the widget target is embedded in the app', () => {
  assertProjectIncludes('NoonwardWidget.appex in Embed Foundation Extensions');
  assertProjectIncludes('INFOPLIST_FILE = ../targets/widget/Info.plist;');
  assertProjectIncludes(`PRODUCT_BUNDLE_IDENTIFIER = ${BUNDLE_ID}.widget;`);
  assertProjectIncludes('IPHONEOS_DEPLOYMENT_TARGET = 17.0;');
});

it('iOS: the widget target shares the App Group', () => {
  const entitlementsPath = '.targets/NoonwardWidget/generated.entitlements';
  const entitlements = plist.parse(readProjectFile('ios', entitlementsPath));

  assertProjectIncludes(`CODE_SIGN_ENTITLEMENTS = ${entitlementsPath};`);
  assert.deepEqual(entitlements[APP_GROUPS_KEY], [APP_GROUP_ID]);
});

it('iOS: every sound is a resource of the app', () => {
  for (const soundId of BUNDLED_SOUND_IDS) {
    const soundPath = resolveProjectPath(APP_DIRECTORY, `${soundId}.wav`);
    assert.ok(existsSync(soundPath), `expected ${soundPath} to exist`);
    assertProjectIncludes(`${soundId}.wav in Resources`);
  }
});

it('iOS: the app has exactly the expected permission prompts', () => {
  const promptKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

  assert.deepEqual(
    promptKeys.sort(),
    [...Object.keys(PROMPT_NAMES_BY_KEY), DEVELOPMENT_PROMPT_KEY].sort(),
  );
  assertProjectIncludes('Strip Local Network Keys for Release');
});

for (const language of LANGUAGES) {
  it(`iOS: every permission prompt has a translation in "${language}"`, () => {
    const stringsPath = `${language}.lproj/InfoPlist.strings`;
    const lines = readProjectFile(APP_DIRECTORY, 'Supporting', stringsPath).split('\n');
    const expectedLines = Object.entries(PROMPT_NAMES_BY_KEY).map(
      ([key, promptName]) => `${key} = "${permissionPrompts[language][promptName]}";`,
    );

    assert.deepEqual(lines.sort(), expectedLines.sort());
    assertProjectIncludes(stringsPath);
  });
}

it('iOS: location is approximate by default', () => {
  assert.equal(infoPlist.NSLocationDefaultAccuracyReduced, true);
});

it('iOS: the only background mode is that of the background task', () => {
  assert.deepEqual(infoPlist.UIBackgroundModes, ['processing']);
  assert.deepEqual(infoPlist.BGTaskSchedulerPermittedIdentifiers, [
    'com.expo.modules.backgroundtask.processing',
  ]);
});

it('iOS: the app uses the scene life cycle', () => {
  assert.ok('UIApplicationSceneManifest' in infoPlist);
});

it('iOS: the app registers its URL scheme', () => {
  assert.ok(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes.includes(URL_SCHEME));
});

it('iOS: the privacy manifest declares no tracking and no collected data', () => {
  const manifest = plist.parse(readProjectFile(APP_DIRECTORY, 'PrivacyInfo.xcprivacy'));

  assert.equal(manifest.NSPrivacyTracking, false);
  assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
  assertProjectIncludes('PrivacyInfo.xcprivacy in Resources');
});
