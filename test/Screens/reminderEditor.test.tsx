import { screen } from '@testing-library/react-native';

import { enterTitle, openNewReminder } from '../support/reminderEditor';
import { pressControl } from '../support/renderApp';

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
