import { createI18n } from '@Locales/i18n';
import { createStores, type Stores } from '@Stores/createStores';
import { startMinuteTimer } from '@Stores/deviceStore';
import { createUserDataActions, type UserDataActions } from '@Stores/userDataActions';
import { combineSubscriptions, type Unsubscribe } from '@Utils/emitter';
import type { i18n as I18n } from 'i18next';

import { createCityRepository } from './cityDatabase/createCityRepository';
import type { CityRepository } from './CityRepository';
import {
  createLocationCoordinator,
  type LocationCoordinator,
} from './location/locationCoordinator';
import {
  createScheduleCoordinator,
  type ScheduleCoordinator,
} from './schedule/scheduleCoordinator';
import type { Services } from './Services';
import { createSyncCoordinator, type SyncCoordinator } from './sync/syncCoordinator';
import { createRecordRepository } from './userDatabase/recordRepository';
import { createWidgetCoordinator } from './widgetCoordinator';

/** The stores, repositories and coordinators built on one Services object. It needs no React. */
export interface Runtime {
  services: Services;
  stores: Stores;
  i18n: I18n;
  actions: UserDataActions;
  cityRepository: CityRepository;
  scheduleCoordinator: ScheduleCoordinator;
  locationCoordinator: LocationCoordinator;
  syncCoordinator: SyncCoordinator;
  /** Loads the user's data and starts the minute timer and the coordinators. */
  start(): Unsubscribe;
}

const runtimesByServices = new WeakMap<Services, Runtime>();

/** Returns one runtime per `services`, so the UI and background handlers share one schedule coordinator. */
export function getRuntime(services: Services): Runtime {
  const runtime = runtimesByServices.get(services) ?? createRuntime(services);
  runtimesByServices.set(services, runtime);
  return runtime;
}

function createRuntime(services: Services): Runtime {
  const i18n = createI18n();
  const cityRepository = createCityRepository(services.openCityDatabase);
  const recordRepository = createRecordRepository(services.openUserDatabase);
  const stores = createStores({ ...services, i18n, cityRepository, recordRepository });

  const dependencies = { ...services, stores, cityRepository, recordRepository };
  const locationCoordinator = createLocationCoordinator(dependencies);
  const scheduleCoordinator = createScheduleCoordinator(dependencies);
  const syncCoordinator = createSyncCoordinator(dependencies);
  const widgetCoordinator = createWidgetCoordinator(dependencies);

  function start(): Unsubscribe {
    void stores.userData.getState().loadRecords();
    const subscriptions = [
      startMinuteTimer(stores.device, services.deviceEnvironment),
      locationCoordinator.start(),
      scheduleCoordinator.start(),
      syncCoordinator.start(),
      widgetCoordinator.start(),
    ];
    return combineSubscriptions(subscriptions);
  }

  return {
    services,
    stores,
    i18n,
    actions: createUserDataActions(
      stores.userData,
      services.deviceEnvironment,
      services.idGenerator,
    ),
    cityRepository,
    scheduleCoordinator,
    locationCoordinator,
    syncCoordinator,
    start,
  };
}
