import { ExtensionStorage } from '@bacons/apple-targets';
import { APP_GROUP_ID, WIDGET_PAYLOAD_KEY } from '@Constants/appIdentity';
import type { WidgetPublisher } from '@Services/WidgetPublisher';
import { Platform } from 'react-native';

/** Returns null on Android, which has no widget target. */
export function createWidgetPublisher(): WidgetPublisher | null {
  if (Platform.OS !== 'ios') return null;

  const storage = new ExtensionStorage(APP_GROUP_ID);
  return {
    publishPayload(payloadJson) {
      // A reload during a background launch counts against the daily budget of WidgetKit.
      if (storage.get(WIDGET_PAYLOAD_KEY) === payloadJson) return;
      storage.set(WIDGET_PAYLOAD_KEY, payloadJson);
      ExtensionStorage.reloadWidget();
    },
  };
}
