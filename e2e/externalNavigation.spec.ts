import { buildReminder } from '../test/support/builders';
import { getClockRow } from './support/clocks';
import { getAddButton, getTextbox, pressButton } from './support/controls';
import { openAppUrl } from './support/device';
import { expect, openApp, test } from './support/preview';
import { openSavedReminder } from './support/reminderEditor';
import { openSettings } from './support/settings';
import { saveReminders } from './support/userData';

function pressNotification(page, reminderId) {
  return page.evaluate((id) => window.preview.services.scheduler.pressNotification(id), reminderId);
}

for (const actionTitle of ['New reminder', 'Add city']) {
  test(`the quick action "${actionTitle}" opens its screen`, async ({ page }) => {
    await openApp(page);

    await page.evaluate((title) => {
      const { actions, selectAction } = window.preview.services.quickActionMenu;
      selectAction(actions.find((action) => action.title === title).id);
    }, actionTitle);

    await expect(page.getByRole('heading', { name: actionTitle })).toBeVisible();
  });
}

test('a widget link opens Clocks from another screen', async ({ page }) => {
  await openSettings(page);
  await pressButton(page, /^About/);

  await openAppUrl(page, 'noonward://clocks');

  await expect(page.getByRole('tab', { name: 'Clocks' })).toHaveAttribute('aria-selected', 'true');
  await expect(getClockRow(page, 'location')).toBeVisible();
});

test('an unknown link leaves the screen unchanged', async ({ page }) => {
  await openSavedReminder(page, buildReminder());

  await openAppUrl(page, 'noonward://unknown/%');

  await expect(getTextbox(page, 'Title')).toHaveValue('Standup');
});

test('the notification of a deleted reminder shows a toast', async ({ page }) => {
  await openApp(page);
  await saveReminders(page, [buildReminder({ id: 'standup' })]);
  await page.evaluate(() => window.preview.runtime.actions.deleteReminder('standup'));

  await pressNotification(page, 'standup');

  await expect(page.getByText('That reminder has been deleted.')).toBeVisible();
});

test('the notification of the open reminder keeps its unsaved input', async ({ page }) => {
  await openSavedReminder(page, buildReminder({ id: 'standup' }));
  await getTextbox(page, 'Title').fill('Retro');

  await pressNotification(page, 'standup');

  await expect(getTextbox(page, 'Title')).toHaveValue('Retro');
});

test('a notification hides the Add sheet of the tab bar', async ({ page }) => {
  await openSettings(page);
  await saveReminders(page, [buildReminder({ id: 'standup' })]);
  await getAddButton(page).click();
  await page.getByRole('dialog').waitFor();

  await pressNotification(page, 'standup');

  await expect(page.getByRole('heading', { name: 'Edit reminder' })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});
