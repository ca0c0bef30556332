import { buildWidgetPayload, type WidgetPayloadInput } from '@Domain/widget/widgetPayload';
import type { Stores } from '@Stores/createStores';
import { combineSubscriptions, type Unsubscribe } from '@Utils/emitter';
import { shallow } from 'zustand/vanilla/shallow';

import type { WidgetPublisher } from './WidgetPublisher';

interface WidgetCoordinatorDependencies {
  stores: Stores;
  /** Null on a platform without widgets. */
  widgetPublisher: WidgetPublisher | null;
}

interface WidgetCoordinator {
  start(): Unsubscribe;
}

/** Publishes the widget payload whenever its content changes. A minute tick changes nothing. */
export function createWidgetCoordinator({
  stores,
  widgetPublisher,
}: WidgetCoordinatorDependencies): WidgetCoordinator {
  let publishedInput: WidgetPayloadInput | null = null;
  let publishedJson: string | null = null;

  function publishChanges(publisher: WidgetPublisher): void {
    const input = readPayloadInput(stores);
    if (input === null || shallow(input, publishedInput)) return;

    try {
      const payloadJson = JSON.stringify(buildWidgetPayload(input));
      if (payloadJson !== publishedJson) publisher.publishPayload(payloadJson);
      publishedInput = input;
      publishedJson = payloadJson;
    } catch {
      // The widgets keep their previous payload; the next store update tries again.
      publishedInput = null;
      publishedJson = null;
    }
  }

  return {
    start() {
      if (widgetPublisher === null) return () => undefined;

      const handleStoreUpdate = (): void => publishChanges(widgetPublisher);
      const subscriptions = [stores.userData, stores.city, stores.formatter, stores.device].map(
        (store) => store.subscribe(handleStoreUpdate),
      );
      handleStoreUpdate();
      return combineSubscriptions(subscriptions);
    },
  };
}

/** Returns null until the data has loaded, so that a failed read cannot empty the widgets. */
function readPayloadInput(stores: Stores): WidgetPayloadInput | null {
  const userData = stores.userData.getState();
  const city = stores.city.getState();
  if (userData.loadStatus !== 'ready' || city.loadStatus !== 'ready') return null;

  const { now, timeZone } = stores.device.getState();
  return {
    savedCities: city.visibleCities,
    selectedCityIds: userData.widgetCityIds,
    userTimeZone: timeZone,
    formatter: stores.formatter.getState().formatter,
    startYear: new Date(now).getUTCFullYear(),
  };
}
