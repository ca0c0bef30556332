import type { Reminder } from '@Domain/reminder';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildReminder, TOKYO } from './builders';
import { finishTransitions, pressAddButton, pressControl, renderApp } from './renderApp';

export async function openNewReminder() {
  const app = await renderApp();
  await pressControl('Reminders');
  await pressAddButton();
  return app;
}

export async function openStoredReminder(overrides: Partial<Reminder> = {}) {
  const reminder = buildReminder({ cityId: TOKYO.id, ...overrides });
  const { services } = await renderApp((actions) =>
    actions.saveReminder(reminder.id, reminder, 'active'),
  );
  act(() => services.scheduler.pressNotification(reminder.id));
  await finishTransitions();
}

export async function enterTitle(title: string) {
  fireEvent.changeText(screen.getByLabelText('Title'), title);
  await finishTransitions();
}
