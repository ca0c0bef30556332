import { FakeCloudAccount } from '../../../dev/FakeCloudAccount';
import { advanceDays, createSyncApp, restartSyncApp } from '../../support/launchSyncApp';

const ACCOUNT_CHANGED = { status: 'off', reason: 'accountChanged' };

async function createSyncedApp() {
  const app = await createSyncApp();
  await app.actions.addCity(10);
  await app.syncRecords();
  return app;
}

async function confirmAccount(app) {
  app.stores.settings.getState().updateSettings({ syncEnabled: true });
  await app.syncRecords();
}

describe('account change', () => {
  it('turns sync off synchronously when the store reports it', async () => {
    const app = await createSyncedApp();
    app.start();

    app.syncStore.changeAccount();

    expect(app.stores.settings.getState().syncEnabled).toBe(false);
    expect(app.getSyncStatus()).toEqual(ACCOUNT_CHANGED);
  });

  it('uploads nothing when it occurred while the app was closed', async () => {
    const closedApp = await createSyncedApp();
    closedApp.syncStore.changeAccount();
    const app = await restartSyncApp(closedApp);

    await app.syncRecords();

    expect(app.syncStore.account.payloads.size).toBe(0);
    expect(app.getSyncStatus()).toEqual(ACCOUNT_CHANGED);
  });

  it('uploads nothing when it occurs between the pull and the push', async () => {
    const app = await createSyncApp();
    await app.actions.addCity(10);
    const { userDatabase } = app.device;
    jest.spyOn(userDatabase, 'executeTransaction').mockImplementationOnce(async () => {
      app.syncStore.changeAccount();
    });

    app.start();
    await app.syncRecords();

    expect(app.syncStore.account.payloads.size).toBe(0);
  });

  it('uploads nothing when the settings cannot be written', async () => {
    const app = await createSyncedApp();
    const stopSync = app.start();
    jest.spyOn(app.device.keyValueStorage, 'setString').mockImplementation(() => {
      throw new Error('disk full');
    });

    app.syncStore.changeAccount();
    await app.syncRecords();
    stopSync();

    expect(app.syncStore.account.payloads.size).toBe(0);
  });

  it('is still reported after a restart', async () => {
    const app = await createSyncedApp();
    app.syncStore.changeAccount();
    await app.syncRecords();

    const restartedApp = await restartSyncApp(app);
    restartedApp.start();

    expect(restartedApp.getSyncStatus()).toEqual(ACCOUNT_CHANGED);
  });

  it('merges both ways after confirmation, also on a device that was stale', async () => {
    const app = await createSyncedApp();
    const otherApp = await createSyncApp(new FakeCloudAccount('other'));
    await otherApp.actions.addCity(20);
    await otherApp.syncRecords();
    advanceDays(40, app);
    app.syncStore.changeAccount(otherApp.syncStore.account);
    await app.syncRecords();

    await confirmAccount(app);
    await otherApp.syncRecords();

    expect(app.getCityIds().sort()).toEqual([10, 20]);
    expect(otherApp.getCityIds().sort()).toEqual([10, 20]);
  });

  it('needs a new confirmation for each account', async () => {
    const app = await createSyncedApp();
    app.syncStore.changeAccount();
    await app.syncRecords();
    await confirmAccount(app);

    app.syncStore.changeAccount();
    await app.syncRecords();

    expect(app.syncStore.account.payloads.size).toBe(0);
  });

  it('is assumed when the stored checkpoint is invalid', async () => {
    const app = await createSyncedApp();
    await app.device.userDatabase.executeTransaction([
      { sql: "UPDATE sync_checkpoint SET payload = '{'" },
    ]);

    await app.syncRecords();

    expect(app.getSyncStatus()).toEqual(ACCOUNT_CHANGED);
  });
});
