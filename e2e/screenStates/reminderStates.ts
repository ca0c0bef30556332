import type { Page } from '@playwright/test';

import { buildReminder } from '../../test/support/builders';
import { CITY_IDS, openTab, saveReminders } from '../support/preview';
import { DEMO, pressButton, type ScreenState } from './screenState';

/** The week in which the United States changes its clocks and Europe does not. */
const CLOCK_CHANGE_WEEK = '2027-03-08T15:00:00Z';

function selectOption(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

function openReminders(page: Page) {
  return openTab(page, 'Reminders');
}

async function openEditor(page: Page, ...buttonNames: (string | RegExp)[]) {
  await openReminders(page);
  await page.getByTestId('add-button').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Team call');
  for (const name of buttonNames) await pressButton(page, name);
}

export const REMINDER_STATES: ScreenState[] = [
  { name: 'reminders', parameters: DEMO, openState: openReminders },
  {
    name: 'reminders-empty-denied',
    parameters: { notifications: 'denied' },
    openState: openReminders,
  },
  {
    name: 'reminders-clock-change-and-past',
    parameters: { now: CLOCK_CHANGE_WEEK, hourCycle: '12' },
    configureServices: ({ scheduler }) => {
      scheduler.access = { permission: 'granted', hasExactAlarmAccess: false };
    },
    async openState(page) {
      const visaCall = {
        id: 'past',
        title: 'Call the consulate about the visa',
        onceDate: '2027-03-01',
      };
      await saveReminders(page, [
        buildReminder({ cityId: CITY_IDS.tokyo, repeat: 'weekdays' }),
        buildReminder({ ...visaCall, cityId: CITY_IDS.tokyo, repeat: 'once' }),
      ]);
      await openReminders(page);
    },
  },
  {
    name: 'confirmation',
    parameters: DEMO,
    async openState(page) {
      await openEditor(page, /^Time zone/);
      await page.getByRole('radio', { name: 'Tokyo' }).click();
      await pressButton(page, 'Save');
      await page.getByRole('timer').waitFor();
    },
  },
  { name: 'editor-new', openState: (page) => openEditor(page) },
  {
    name: 'editor-existing',
    parameters: { ...DEMO, now: CLOCK_CHANGE_WEEK, hourCycle: '12' },
    async openState(page) {
      await openReminders(page);
      await pressButton(page, /^Design review,/);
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
      await page.getByRole('textbox', { name: 'Title' }).clear();
      await selectOption(page, 'Before event');
      await page.getByRole('textbox', { name: 'Minutes before' }).fill('0');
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
      await openEditor(page, 'Add to Calendar', 'Added to your calendar', 'Add to Calendar');
      await page.getByRole('dialog').waitFor();
    },
  },
];
