import { screen } from '@testing-library/react-native';

import { pressAddButton, pressAndroidBack, pressControl, renderApp } from '../support/renderApp';

it('closes a sheet on Back without leaving the tab', async () => {
  await renderApp();
  await pressControl('Settings');
  await pressAddButton();

  await pressAndroidBack();

  expect(screen.queryByLabelText('New reminder')).toBeNull();
  expect(screen.getByLabelText('Settings')).toBeSelected();
});
