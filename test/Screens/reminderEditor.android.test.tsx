import { screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { enterTitle, openStoredReminder } from '../support/reminderEditor';
import { pressAndroidBack, pressControl } from '../support/renderApp';

describe('the Android picker', () => {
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

describe('Android Back', () => {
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
