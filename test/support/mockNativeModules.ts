import { NativeModules } from 'react-native';

import { createNotifeeModule } from './loadNotifee';

// Import this file first. It mocks the native modules that index.ts needs and jest-expo lacks.

function createSubscription() {
  return { remove: jest.fn() };
}

const notifeeModule = createNotifeeModule(35);
notifeeModule.getTriggerNotifications.mockResolvedValue([]);
NativeModules.NotifeeApiModule = notifeeModule;
NativeModules.RNShare = { getConstants: () => ({}) };
NativeModules.CloudStorageKVStore = { onKVStoreChangedExternally: createSubscription };
NativeModules.CloudStorageCloudKit = {
  isCloudAvailable: async () => false,
  onCloudAvailabilityChanged: createSubscription,
};

// Under Jest, react-native-mmkv uses its own in-memory store but still imports Nitro.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove: jest.fn() }) }));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-calendar', () => ({}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: async () => undefined,
}));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'Europe/Paris', uses24hourClock: true, firstWeekday: 2 }],
  getLocales: () => [{ languageCode: 'en' }],
}));
jest.mock('expo-quick-actions', () => ({
  addListener: jest.fn(),
  setItems: async () => undefined,
}));
