import type { Page } from '@playwright/test';

import { buildReminder } from '../../test/support/builders';
import {
  type AccessibleName,
  getAddButton,
  getButton,
  getTextbox,
  openTab,
  pressButton,
  selectOption,
} from '../support/controls';
import { getCalendarEvents, revokeExactAlarmAccess } from '../support/device';
import { CITY_IDS, DEMO, expect } from '../support/preview';
import { selectZone } from '../support/reminderEditor';
import { getReminderCard } from '../support/reminders';
import { saveReminders } from '../support/userData';
import type { ScreenState } from './screenState';

/** The week in which the United States changes its clocks and Europe does not. */
const CLOCK_CHANGE_WEEK = '2027-03-08T15:00:00Z';

function openRemindersTab(page: Page) {
  return openTab(page, 'Reminders');
}

async function openEditor(page: Page, ...buttonNames: AccessibleName[]) {
  await openRemindersTab(page);
  await getAddButton(page).click();
  await getTextbox(page, 'Title').fill('Team call');
  for (const name of buttonNames) await pressButton(page, name);
}

export const REMINDER_STATES: ScreenState[] = [
  { name: 'reminders', parameters: DEMO, openState: openRemindersTab },
  {
    name: 'reminders-empty-denied',
    parameters: { notifications: 'denied' },
    openState: openRemindersTab,
  },
  {
    name: 'reminders-clock-change-and-past',
    parameters: { now: CLOCK_CHANGE_WEEK, hourCycle: '12' },
    configureServices: revokeExactAlarmAccess,
    async openState(page) {
      const pastReminder = {
        id: 'past',
        title: 'Call the consulate about the visa',
        onceDate: '2027-03-01',
      };
      await saveReminders(page, [
        buildReminder({ cityId: CITY_IDS.tokyo, repeat: 'weekdays' }),
        buildReminder({ ...pastReminder, cityId: CITY_IDS.tokyo, repeat: 'once' }),
      ]);
      await openRemindersTab(page);
    },
  },
  {
    name: 'reminders-over-limit',
    parameters: { scenario: 'full' },
    async openState(page) {
      await openRemindersTab(page);
      await saveReminders(page, [buildReminder()]);
      await page.getByText('Only the next 60 are scheduled').waitFor();
    },
  },
  {
    name: 'confirmation',
    parameters: DEMO,
    async openState(page) {
      await openEditor(page);
      await selectZone(page, 'Tokyo');
      await pressButton(page, 'Save');
      await page.getByRole('timer').waitFor();
    },
  },
  { name: 'editor-new', openState: (page) => openEditor(page) },
  {
    name: 'editor-existing',
    parameters: { ...DEMO, now: CLOCK_CHANGE_WEEK, hourCycle: '12' },
    async openState(page) {
      await openRemindersTab(page);
      await getReminderCard(page, 'Design review').click();
    },
  },
  {
    name: 'editor-moment',
    async openState(page) {
      await openEditor(page);
      await selectOption(page, 'Moment');
    },
  },
  {
    name: 'editor-errors',
    async openState(page) {
      await openEditor(page);
      await getTextbox(page, 'Title').clear();
      await selectOption(page, 'Before event');
      await getTextbox(page, 'Minutes before').fill('0');
      await selectOption(page, 'Custom');
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'editor-zone-sheet',
    parameters: DEMO,
    openState: (page) => openEditor(page, /^Time zone/),
  },
  {
    name: 'editor-time-picker',
    parameters: { hourCycle: '12' },
    openState: (page) => openEditor(page, /^Time,/),
  },
  { name: 'editor-date-picker', openState: (page) => openEditor(page, /^Date,/) },
  { name: 'editor-sound-sheet', openState: (page) => openEditor(page, /^Sound/) },
  { name: 'editor-discard', openState: (page) => openEditor(page, 'Close') },
  {
    name: 'editor-calendar-duplicate',
    async openState(page) {
      await openEditor(page, 'Add to Calendar');
      await expect.poll(() => getCalendarEvents(page)).toHaveLength(1);
      await expect(getButton(page, 'Add to Calendar')).not.toHaveAttribute('aria-busy', 'true');
      await page.evaluate(() => window.preview.runtime.stores.overlay.getState().hideToast());
      await pressButton(page, 'Add to Calendar');
      await page.getByRole('dialog').waitFor();
    },
  },
];
