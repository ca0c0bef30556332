import { fireEvent, screen } from '@testing-library/react-native';

import { openStoredReminder } from '../support/reminderEditor';
import { pressControl } from '../support/renderApp';

describe('the iOS picker', () => {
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
