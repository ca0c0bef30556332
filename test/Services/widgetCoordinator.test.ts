import { MS_PER_DAY } from '@Domain/duration';
import { createWidgetCoordinator } from '@Services/widgetCoordinator';

import { FakeWidgetPublisher } from '../../dev/FakeWidgetPublisher';
import { buildReminder, TOKYO } from '../support/builders';
import { createTestDevice, loadTestStores, TEST_NOW } from '../support/createTestDevice';

async function createWidgetApp() {
  const device = await createTestDevice();
  const { stores, actions } = await loadTestStores(device);
  await actions.addCity(TOKYO.id);
  await stores.city.getState().loadReferencedCities();

  const widgetPublisher = new FakeWidgetPublisher();
  return {
    ...device,
    stores,
    actions,
    coordinator: createWidgetCoordinator({ stores, widgetPublisher }),
    publishPayload: jest.spyOn(widgetPublisher, 'publishPayload'),
    readPayload: () => JSON.parse(widgetPublisher.payloadJson ?? 'null'),
  };
}

it('publishes the saved cities on start', async () => {
  const { coordinator, readPayload } = await createWidgetApp();

  coordinator.start();

  expect(readPayload().smallCities).toMatchObject([{ name: 'Tokyo' }]);
});

it('publishes after a city is removed', async () => {
  const { coordinator, actions, readPayload } = await createWidgetApp();
  coordinator.start();

  await actions.removeCity(TOKYO.id);

  expect(readPayload().smallCities).toEqual([]);
});

it('publishes after a language change', async () => {
  const { coordinator, stores, readPayload } = await createWidgetApp();
  coordinator.start();

  stores.settings.getState().updateSettings({ language: 'es' });

  expect(readPayload().smallCities).toMatchObject([{ name: 'Tokio' }]);
});

it.each([
  ['zone', { timeZone: 'Europe/Paris' }, { userZone: { identifier: 'Europe/Paris' } }],
  ['12/24 h', { uses24HourClock: false }, { uses24HourClock: false }],
])('publishes after a %s change', async (_description, settings, expected) => {
  const { coordinator, deviceEnvironment, readPayload } = await createWidgetApp();
  coordinator.start();

  deviceEnvironment.updateSettings(settings);

  expect(readPayload()).toMatchObject(expected);
});

it('does not publish as time passes within a year', async () => {
  const { coordinator, deviceEnvironment, publishPayload } = await createWidgetApp();
  coordinator.start();

  deviceEnvironment.setNow(TEST_NOW + 200 * MS_PER_DAY);

  expect(publishPayload).toHaveBeenCalledTimes(1);
});

it('does not publish for an edit that leaves the payload unchanged', async () => {
  const { coordinator, actions, publishPayload } = await createWidgetApp();
  coordinator.start();

  await actions.setWidgetCityIds([TOKYO.id]);
  await actions.saveReminder('reminder-1', buildReminder(), 'active');

  expect(publishPayload).toHaveBeenCalledTimes(1);
});

it.each([
  ['userData', 'loading'],
  ['userData', 'failed'],
  ['city', 'loading'],
  ['city', 'failed'],
] as const)('waits while the %s store is %s', async (storeName, loadStatus) => {
  const { coordinator, stores, publishPayload } = await createWidgetApp();
  stores[storeName].setState({ loadStatus });

  coordinator.start();
  expect(publishPayload).not.toHaveBeenCalled();

  stores[storeName].setState({ loadStatus: 'ready' });
  expect(publishPayload).toHaveBeenCalledTimes(1);
});

it('retries on the next store update after the publisher throws', async () => {
  const { coordinator, deviceEnvironment, publishPayload, readPayload } = await createWidgetApp();
  publishPayload.mockImplementationOnce(() => {
    throw new Error('App Group is unavailable');
  });
  coordinator.start();

  deviceEnvironment.setNow(TEST_NOW + MS_PER_DAY);

  expect(readPayload().smallCities).toMatchObject([{ name: 'Tokyo' }]);
});

it('stops publishing after unsubscribe', async () => {
  const { coordinator, actions, publishPayload } = await createWidgetApp();
  const unsubscribe = coordinator.start();

  unsubscribe();
  await actions.removeCity(TOKYO.id);

  expect(publishPayload).toHaveBeenCalledTimes(1);
});

it('subscribes to nothing without a publisher', async () => {
  const { stores } = await createWidgetApp();
  const subscribe = jest.spyOn(stores.device, 'subscribe');

  createWidgetCoordinator({ stores, widgetPublisher: null }).start();

  expect(subscribe).not.toHaveBeenCalled();
});
