import { createI18n } from '@Locales/i18n';
import type { UserDataActions } from '@Stores/userDataActions';
import { fireEvent, screen } from '@testing-library/react-native';

import { buildReminder, TOKYO } from '../support/builders';
import {
  finishTransitions,
  IS_IOS,
  performAccessibilityAction,
  pressAddButton,
  pressControl,
  renderApp,
} from '../support/renderApp';

const LONDON_ID = 2643743;

async function addCities(actions: UserDataActions) {
  await actions.addCity(LONDON_ID);
  await actions.addCity(TOKYO.id);
}

function getCityRow(cityId: number) {
  return screen.getByTestId(`clock-row-${cityId}`);
}

describe('Clocks', () => {
  it('shows the pinned row on the first launch', async () => {
    await renderApp();

    expect(screen.getByTestId('clock-row-location')).toHaveAccessibleName(/New York.*07:00/);
  });

  it('adds a city from the search', async () => {
    await renderApp();

    await pressAddButton();
    fireEvent.changeText(screen.getByTestId('city-search-input'), 'tok');
    await finishTransitions();
    await pressControl(/^Tokyo, /);

    expect(getCityRow(TOKYO.id)).toHaveAccessibleName(/Tokyo.*21:00/);
  });

  it('removes a city with an accessibility action', async () => {
    await renderApp(addCities);

    await performAccessibilityAction(getCityRow(TOKYO.id), 'delete');

    expect(screen.queryByTestId(`clock-row-${TOKYO.id}`)).toBeNull();
  });
});

describe('sheets', () => {
  async function openCitySheet() {
    await renderApp(addCities);
    await pressControl(/^Tokyo/);
  }

  it('hides the screen from screen readers', async () => {
    await openCitySheet();

    expect(screen.getByLabelText('Remind me at this time')).toBeOnTheScreen();
    expect(screen.queryByTestId('add-button')).toBeNull();
  });

  it('closes on the escape gesture, which needs a view that is not flattened', async () => {
    await openCitySheet();
    const dialog = screen.getByLabelText('Tokyo');

    expect(dialog).toHaveProp('collapsable', false);
    fireEvent(dialog, 'accessibilityEscape');
    await finishTransitions();

    expect(screen.getByTestId('add-button')).toBeOnTheScreen();
  });

  it('gives the backdrop a handler for VoiceOver and no English hint', async () => {
    await openCitySheet();

    const backdrop = screen.getByRole('button', { name: 'Close' });

    expect(backdrop).toHaveProp('onAccessibilityTap');
    expect(backdrop).not.toHaveProp('accessibilityHint');
  });
});

describe('Reminders', () => {
  it('deletes a reminder with an accessibility action', async () => {
    const { stores } = await renderApp((actions) =>
      actions.saveReminder('reminder-1', buildReminder(), 'active'),
    );
    await pressControl('Reminders');

    await performAccessibilityAction(screen.getByLabelText(/^Standup, /), 'delete');

    expect(stores.userData.getState().reminders).toEqual([]);
  });
});

describe('Settings', () => {
  it('exposes the tab with a role that the platform supports', async () => {
    await renderApp();

    expect(screen.getByRole(IS_IOS ? 'button' : 'tab', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('opens About', async () => {
    await renderApp();
    await pressControl('Settings');

    await pressControl(/^About/);

    expect(screen.getByRole('heading', { name: /^About/ })).toBeOnTheScreen();
  });

  it('offers widget cities only on iOS', async () => {
    await renderApp(addCities);

    await pressControl('Settings');

    expect(screen.queryAllByLabelText(/^Widget cities/)).toHaveLength(IS_IOS ? 1 : 0);
  });
});

it('selects Russian plural forms with the Intl members of Hermes', () => {
  const t = createI18n().getFixedT('ru');

  const labels = [1, 2, 5].map((count) => t('reminders.confirmation.days', { count }));

  expect(labels).toEqual(['день', 'дня', 'дней']);
});
