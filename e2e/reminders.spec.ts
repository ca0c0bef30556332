import { buildReminder } from '../test/support/builders';
import { disableToastDismissal, openTab, pressButton } from './support/controls';
import {
  freezeDeviceTime,
  getOpenedUrls,
  getPendingNotifications,
  revokeExactAlarmAccess,
  setDeviceTime,
} from './support/device';
import { swipeLeft } from './support/gestures';
import { configureLaunch, expect, openApp, test } from './support/preview';
import { getReminderCard, openReminders } from './support/reminders';

test('a card shows the next time in both zones, the repeat and the countdown', async ({ page }) => {
  await openReminders(page, [buildReminder({ repeat: 'weekdays' })]);

  await freezeDeviceTime(page, '2027-01-11T19:20:00Z');

  await expect(getReminderCard(page, 'Standup')).toHaveAccessibleName(
    'Standup, Tokyo 09:00 Tue, Your time 19:00 Mon, Weekdays, in 4 h 40 min',
  );
});

test('pausing a reminder cancels its notifications', async ({ page }) => {
  await openReminders(page, [buildReminder()]);
  await expect.poll(() => getPendingNotifications(page)).toHaveLength(8);

  await page.getByRole('switch', { name: 'Standup' }).click();

  await expect(page.getByRole('heading', { name: 'Paused' })).toBeVisible();
  await expect.poll(() => getPendingNotifications(page)).toEqual([]);
});

test('a one-time reminder moves to Past when its time has passed', async ({ page }) => {
  await openReminders(page, [buildReminder({ repeat: 'once', onceDate: '2027-01-12' })]);

  await setDeviceTime(page, '2027-01-12T00:01Z');

  await expect(page.getByRole('heading', { name: 'Past' })).toBeVisible();
});

test('a swipe deletes a reminder', async ({ page }) => {
  await openReminders(page, [buildReminder()]);

  await swipeLeft(getReminderCard(page, 'Standup'));

  await expect(page.getByText('No reminders yet')).toBeVisible();
  await expect.poll(() => getPendingNotifications(page)).toEqual([]);
});

test('Undo restores a deleted reminder and its notifications', async ({ page }) => {
  await openReminders(page, [buildReminder()]);
  await disableToastDismissal(page);
  await swipeLeft(getReminderCard(page, 'Standup'));

  await pressButton(page, 'Undo');

  await expect(getReminderCard(page, 'Standup')).toBeInViewport();
  await expect.poll(() => getPendingNotifications(page)).toHaveLength(8);
});

test('a card shows an upcoming change of the user’s time', async ({ page }) => {
  const reminder = buildReminder({
    timeZone: 'America/New_York',
    time: '08:00',
    repeat: 'custom',
    customDays: [2],
  });

  await openReminders(page, [reminder], { now: '2027-03-08T10:00:00Z', timeZone: 'Europe/London' });

  await expect(page.getByText('From 16 March this is 12:00 your time')).toBeVisible();
});

test('the banner for denied notifications opens the system settings', async ({ page }) => {
  await openReminders(page, [], { notifications: 'denied' });

  await pressButton(page, 'Settings');

  await expect.poll(() => getOpenedUrls(page)).toEqual(['app-settings:']);
});

test('a reminder saved before the permission prompt is scheduled from its banner', async ({
  page,
}) => {
  await openReminders(page, [buildReminder()], { notifications: 'unknown' });

  await pressButton(page, 'Allow');

  await expect.poll(() => getPendingNotifications(page)).toHaveLength(8);
});

test('a banner reports missing exact-alarm access', async ({ page }) => {
  await configureLaunch(page, revokeExactAlarmAccess);

  await openReminders(page, [buildReminder()]);

  await expect(page.getByText('Reminders may be late')).toBeVisible();
});

test('the list mounts only the cards near the viewport', async ({ page }) => {
  await openApp(page, { scenario: 'full' });

  await openTab(page, 'Reminders');

  await expect(getReminderCard(page, 'Check-in .*').first()).toBeVisible();
  expect(await getReminderCard(page, 'Check-in .*').count()).toBeLessThan(30);
});
