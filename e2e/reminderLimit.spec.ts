import { buildReminder } from '../test/support/builders';
import { openTab } from './support/controls';
import { expect, openApp, test } from './support/preview';
import { saveReminders } from './support/userData';

test('a banner reports more active reminders than notification slots', async ({ page }) => {
  await openApp(page, { scenario: 'full' });
  await openTab(page, 'Reminders');

  await saveReminders(page, [buildReminder()]);

  await expect(page.getByRole('alert')).toContainText('Only the next 60 are scheduled');
});
