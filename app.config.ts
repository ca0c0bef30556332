// Lets this file import TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { APP_GROUP_ID, APP_NAME, BUNDLE_ID, URL_SCHEME } from './app/Constants/appIdentity';
import { THEME_COLORS } from './app/Constants/theme';
import { LANGUAGES } from './app/Domain/language';
import { permissionPrompts } from './app/Locales/permissionPrompts';
import { version } from './package.json';

/** Each entry is a required-reason API category and Apple's codes for the app's reasons. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1', '1C8F.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
};

const ios: ExpoConfig['ios'] = {
  bundleIdentifier: BUNDLE_ID,
  appleTeamId: process.env.APPLE_TEAM_ID,
  icon: {
    light: './assets/images/icon.png',
    dark: './assets/images/icon-dark.png',
    tinted: './assets/images/icon-tinted.png',
  },
  config: { usesNonExemptEncryption: false },
  entitlements: {
    'com.apple.developer.usernotifications.time-sensitive': true,
    'com.apple.security.application-groups': [APP_GROUP_ID],
  },
  infoPlist: { NSLocationDefaultAccuracyReduced: true },
  privacyManifests: {
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reasons]) => ({
      NSPrivacyAccessedAPIType: category,
      NSPrivacyAccessedAPITypeReasons: reasons,
    })),
  },
};

const android: ExpoConfig['android'] = {
  package: BUNDLE_ID,
  adaptiveIcon: {
    foregroundImage: './assets/images/adaptive-foreground.png',
    backgroundImage: './assets/images/adaptive-background.png',
    monochromeImage: './assets/images/adaptive-monochrome.png',
  },
  allowBackup: false,
  // Sheets and the editor's confirmation intercept Back in JavaScript, through BackHandler.
  predictiveBackGestureEnabled: false,
  permissions: ['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED', 'SCHEDULE_EXACT_ALARM'],
  // The project template and library manifests declare these; the app uses none of them.
  blockedPermissions: [
    'ACCESS_FINE_LOCATION',
    'ACCESS_WIFI_STATE',
    'BROADCAST_CLOSE_SYSTEM_DIALOGS',
    'FOREGROUND_SERVICE',
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ].map((name) => `android.permission.${name}`),
};

const locales: ExpoConfig['locales'] = Object.fromEntries(
  LANGUAGES.map((language) => [
    language,
    {
      ios: {
        NSLocationWhenInUseUsageDescription: permissionPrompts[language].location,
        NSCalendarsWriteOnlyAccessUsageDescription: permissionPrompts[language].calendar,
        // iOS 16 has no write-only access.
        NSCalendarsUsageDescription: permissionPrompts[language].calendar,
      },
    },
  ]),
);

/** Plugins that edit the same native file run in reverse order: the first entry writes last. */
const plugins: ExpoConfig['plugins'] = [
  './plugins/withoutUnusedIosCapabilities',
  './plugins/withNotificationIcon',
  './plugins/withNotificationSounds',
  '@bacons/apple-targets',
  'expo-background-task',
  [
    'expo-audio',
    { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
  ],
  [
    'expo-build-properties',
    {
      ios: { enableSceneSupport: true },
      // Gradle resolves this path from android/app.
      android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] },
    },
  ],
  [
    'expo-calendar',
    {
      writeOnlyAccess: true,
      writeOnlyCalendarPermission: permissionPrompts.en.calendar,
      calendarPermission: permissionPrompts.en.calendar,
      remindersPermission: false,
    },
  ],
  ['expo-localization', { supportedLocales: [...LANGUAGES], supportsRTL: false }],
  [
    'expo-location',
    {
      locationWhenInUsePermission: permissionPrompts.en.location,
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
    },
  ],
  [
    'expo-quick-actions',
    {
      androidIcons: {
        shortcut_new_reminder: {
          foregroundImage: './assets/images/shortcut-new-reminder.png',
          backgroundColor: THEME_COLORS.light.accent,
        },
        shortcut_add_city: {
          foregroundImage: './assets/images/shortcut-add-city.png',
          backgroundColor: THEME_COLORS.light.accent,
        },
      },
    },
  ],
  [
    'expo-splash-screen',
    {
      image: './assets/images/splash.png',
      imageWidth: 128,
      backgroundColor: THEME_COLORS.light.background,
      dark: {
        image: './assets/images/splash-dark.png',
        backgroundColor: THEME_COLORS.dark.background,
      },
    },
  ],
  ['react-native-cloud-storage', { enableKeyValueStorage: true }],
];

const config: ExpoConfig = {
  name: APP_NAME,
  slug: 'noonward',
  scheme: URL_SCHEME,
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  primaryColor: THEME_COLORS.light.accent,
  ios,
  android,
  locales,
  plugins,
};

export default config;
