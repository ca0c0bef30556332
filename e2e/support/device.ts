import type { Page } from '@playwright/test';
import type { DeviceSettings } from '@Services/DeviceEnvironment';

export function setDeviceTime(page: Page, isoInstant: string) {
  return page.evaluate(
    (instant) => window.preview.services.deviceEnvironment.setNow(instant),
    Date.parse(isoInstant),
  );
}

export function getPendingNotifications(page: Page) {
  return page.evaluate(() => window.preview.services.scheduler.listNotifications());
}

/** Stops the device clock at `isoInstant`, for a test that asserts an exact minute. Timers still run. */
export function freezeDeviceTime(page: Page, isoInstant: string) {
  return page.evaluate((instant) => {
    const { deviceEnvironment } = window.preview.services;
    deviceEnvironment.getNow = () => instant;
    deviceEnvironment.setNow(instant);
  }, Date.parse(isoInstant));
}

export function updateDeviceSettings(page: Page, changes: Partial<DeviceSettings>) {
  return page.evaluate(
    (settings) => window.preview.services.deviceEnvironment.updateSettings(settings),
    changes,
  );
}

/** Evaluates `changeServices` while the app is in the background, then foregrounds the app. */
export async function evaluateInBackground(page: Page, changeServices: () => void) {
  await updateDeviceSettings(page, { isForeground: false });
  await page.evaluate(changeServices);
  await updateDeviceSettings(page, { isForeground: true });
}

export function openAppUrl(page: Page, url: string) {
  return page.evaluate(
    (appUrl) => window.preview.services.deviceEnvironment.emitAppUrl(appUrl),
    url,
  );
}

export function getOpenedUrls(page: Page) {
  return page.evaluate(() => window.preview.services.deviceEnvironment.openedUrls);
}

export function getCalendarEvents(page: Page) {
  return page.evaluate(() => window.preview.services.calendarWriter.events);
}

export function getWidgetPayloadJson(page: Page) {
  return page.evaluate(() => window.preview.services.widgetPublisher.payloadJson);
}

export function getUploadedRecordCount(page: Page) {
  return page.evaluate(() => window.preview.services.syncStore.account.payloads.size);
}

/** A `configureServices` callback for a platform without iCloud and widgets. */
export function removeAppleServices(services) {
  Object.assign(services, { syncStore: null, widgetPublisher: null });
}

/** A `configureServices` callback for Android without exact-alarm access. */
export function revokeExactAlarmAccess({ scheduler }) {
  scheduler.access = { permission: 'granted', hasExactAlarmAccess: false };
}
