import { MAX_SAVED_CITY_COUNT } from '@Domain/savedCity';

import { buildReminder } from '../support/builders';
import { createTestDevice, loadTestStores } from '../support/createTestDevice';

async function createDeviceWithCities(cityIds) {
  const device = await createTestDevice();
  const { stores, actions } = await loadTestStores(device);
  for (const cityId of cityIds) await actions.addCity(cityId);
  return { device, stores, actions };
}

function getSavedCityIds(stores) {
  return stores.userData.getState().savedCities.map(({ cityId }) => cityId);
}

describe('saved cities', () => {
  it('keeps a moved city at the top after a restart', async () => {
    const { device, actions } = await createDeviceWithCities([10, 20, 30]);

    await actions.moveCity(30, null);

    const { stores } = await loadTestStores(device);
    expect(getSavedCityIds(stores)).toEqual([30, 10, 20]);
  });

  it('saves a city once when it is added twice concurrently', async () => {
    const { actions } = await createDeviceWithCities([]);

    const results = await Promise.all([actions.addCity(10), actions.addCity(10)]);

    expect(results).toEqual(['added', 'alreadySaved']);
  });

  it('refuses the 51st city', async () => {
    const cityIds = Array.from({ length: MAX_SAVED_CITY_COUNT }, (_, index) => index + 10);
    const { actions } = await createDeviceWithCities(cityIds);

    expect(await actions.addCity(999)).toBe('limitReached');
  });

  it('restores a removed city at its previous index', async () => {
    const { stores, actions } = await createDeviceWithCities([10, 20, 30]);
    await actions.removeCity(20);

    await actions.restoreCity(20);

    expect(getSavedCityIds(stores)).toEqual([10, 20, 30]);
  });

  it('leaves the state unchanged when the write fails', async () => {
    const { device, stores, actions } = await createDeviceWithCities([10]);
    jest.spyOn(device.userDatabase, 'executeTransaction').mockRejectedValue(new Error('disk full'));

    await expect(actions.addCity(20)).rejects.toThrow('disk full');

    expect(getSavedCityIds(stores)).toEqual([10]);
  });
});

describe('reminders', () => {
  it('stores SQL syntax in a title as text', async () => {
    const { device, actions } = await createDeviceWithCities([]);
    const title = "'); DROP TABLE records; --";

    await actions.saveReminder('id', buildReminder({ title }), 'active');

    const { stores } = await loadTestStores(device);
    expect(stores.userData.getState().reminders).toMatchObject([{ title }]);
  });

  it('advances updatedAt when the clock has moved backwards', async () => {
    const { device, stores, actions } = await createDeviceWithCities([]);
    await actions.saveReminder('id', buildReminder(), 'active');
    device.deviceEnvironment.setNow(Date.parse('2026-01-01T00:00Z'));

    await actions.setReminderState('id', 'paused');

    expect(stores.userData.getState().reminders[0].updatedAt).toBe('2027-01-15T12:00:00.001Z');
  });
});
