import type { Reminder } from '@Domain/reminder';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { buildReminder, TOKYO } from '../support/builders';
import {
  finishTransitions,
  IS_IOS,
  pressAddButton,
  pressAndroidBack,
  pressControl,
  renderApp,
} from '../support/renderApp';

async function openNewReminder() {
  const app = await renderApp();
  await pressControl('Reminders');
  await pressAddButton();
  return app;
}

async function openStoredReminder(overrides: Partial<Reminder> = {}) {
  const reminder = buildReminder({ cityId: TOKYO.id, ...overrides });
  const { services } = await renderApp((actions) =>
    actions.saveReminder(reminder.id, reminder, 'active'),
  );
  act(() => services.scheduler.pressNotification(reminder.id));
  await finishTransitions();
}

async function enterTitle(title: string) {
  fireEvent.changeText(screen.getByLabelText('Title'), title);
  await finishTransitions();
}

it('schedules and confirms a new reminder', async () => {
  const { services } = await openNewReminder();

  await enterTitle('Team call');
  await pressControl('Save');

  expect(services.scheduler.listNotifications()[0]).toMatchObject({ title: 'Team call' });
  expect(screen.getByRole('timer')).toBeOnTheScreen();
});

it('shows the error of an empty title', async () => {
  await openNewReminder();

  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Give the reminder a title.');
});

(IS_IOS ? describe : describe.skip)('the iOS picker', () => {
  function getNativePicker() {
    return screen.UNSAFE_getByType('RNDateTimePicker' as never);
  }

  it('applies the picked time on Done', async () => {
    await openStoredReminder();
    await pressControl(/^Time, /);

    const timestamp = Date.parse('2027-01-15T17:45Z');
    fireEvent(getNativePicker(), 'change', { nativeEvent: { timestamp } });
    await pressControl('Done');

    expect(screen.getByLabelText('Time, 17:45 in Tokyo')).toBeOnTheScreen();
  });

  it('receives midnight as a nonzero timestamp, because it ignores 0', async () => {
    await openStoredReminder({ time: '00:00' });

    await pressControl(/^Time, /);

    const { date } = getNativePicker().props;
    expect(date).not.toBe(0);
    expect(new Date(date).toISOString()).toContain('T00:00');
  });
});

(IS_IOS ? describe.skip : describe)('the Android picker', () => {
  const { RNCDatePicker, RNCTimePicker } = NativeModules;

  it('applies the picked time', async () => {
    await openStoredReminder();
    const timestamp = Date.parse('2027-01-15T17:45Z');
    RNCTimePicker.open.mockResolvedValueOnce({ action: 'timeSetAction', timestamp });

    await pressControl(/^Time, /);

    expect(screen.getByLabelText('Time, 17:45 in Tokyo')).toBeOnTheScreen();
  });

  it('applies the picked date', async () => {
    await openStoredReminder({ repeat: 'once', onceDate: '2027-01-20' });
    const timestamp = Date.parse('2027-01-22T00:00Z');
    RNCDatePicker.open.mockResolvedValueOnce({ action: 'dateSetAction', timestamp });

    await pressControl(/^Date, /);

    expect(screen.getByLabelText(/^Date, .*22/)).toBeOnTheScreen();
  });

  it('opens again after a dismissal', async () => {
    await openStoredReminder();
    RNCTimePicker.open.mockClear().mockResolvedValue({ action: 'dismissedAction' });

    await pressControl(/^Time, /);
    await pressControl(/^Time, /);

    expect(RNCTimePicker.open).toHaveBeenCalledTimes(2);
  });
});

(IS_IOS ? describe.skip : describe)('Android Back', () => {
  it('closes an unchanged editor', async () => {
    await openStoredReminder();

    await pressAndroidBack();

    expect(screen.queryByLabelText('Title')).toBeNull();
    expect(screen.getByTestId('add-button')).toBeOnTheScreen();
  });

  it('asks before discarding an edit', async () => {
    await openStoredReminder();
    await enterTitle('Retro');

    await pressAndroidBack();

    expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
  });

  it('closes the question and keeps the edit', async () => {
    await openStoredReminder();
    await enterTitle('Retro');
    await pressAndroidBack();

    await pressAndroidBack();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Retro');
  });
});
