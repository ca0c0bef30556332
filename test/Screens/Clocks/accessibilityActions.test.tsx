import { RuntimeContext } from '@Contexts/RuntimeContext';
import { ThemeProvider } from '@Contexts/ThemeProvider';
import { createI18n } from '@Locales/i18n';
import { ClocksContext } from '@Screens/Clocks/ClocksContext';
import { CityRow } from '@Screens/Clocks/Components/CityRow';
import { SliderPanel } from '@Screens/Clocks/Components/SliderPanel';
import { useCityActions } from '@Screens/Clocks/hooks/useCityActions';
import { createTimeShiftStore } from '@Screens/Clocks/stores/timeShiftStore';
import { createViewportStore } from '@Screens/Clocks/stores/viewportStore';
import type { Runtime } from '@Services/runtime';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { createTestCityRepository } from '../../support/cityDatabase';
import { createTestDevice, loadTestStores } from '../../support/createTestDevice';

// The icon modules are ESM only under the react-native condition, and gestures need native code.
jest.mock('lucide-react-native/icons/globe', () => () => null);
jest.mock('lucide-react-native/icons/rotate-ccw', () => () => null);
jest.mock('lucide-react-native/icons/users', () => () => null);
jest.mock('@Components/SwipeToDelete', () => ({
  SwipeToDelete: ({ children }: React.PropsWithChildren) => children,
}));

const LONDON_ID = 2643743;
const PARIS_ID = 2988507;
const TOKYO_ID = 1850147;
const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, left: 0, right: 0, bottom: 0 },
};

function CityRows({ runtime }: { runtime: Runtime }) {
  const cityActions = useCityActions();
  const cities = useStore(runtime.stores.city, (state) => state.visibleCities);
  return cities.map((city) => (
    <CityRow key={city.id} city={city} cityActions={cityActions} onOpen={jest.fn()} />
  ));
}

async function renderClocks() {
  const device = await createTestDevice();
  const { stores, actions } = await loadTestStores(device, createTestCityRepository());
  for (const cityId of [LONDON_ID, PARIS_ID, TOKYO_ID]) await actions.addCity(cityId);
  await stores.city.getState().loadReferencedCities();
  const hapticFeedback = { playSelection: jest.fn() };
  const runtime = {
    stores,
    actions,
    services: { ...device, hapticFeedback },
  } as unknown as Runtime;
  const clocksStores = { timeShift: createTimeShiftStore(), viewport: createViewportStore(844) };

  jest.useFakeTimers();
  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <RuntimeContext value={runtime}>
        <I18nextProvider i18n={createI18n()}>
          <ThemeProvider>
            <ClocksContext value={clocksStores}>
              <CityRows runtime={runtime} />
              <SliderPanel />
            </ClocksContext>
          </ThemeProvider>
        </I18nextProvider>
      </RuntimeContext>
    </SafeAreaProvider>,
  );
  return { stores, hapticFeedback, timeShift: clocksStores.timeShift };
}

function performAction(testId: string, actionName: string) {
  const element = screen.getByTestId(testId);
  return act(async () =>
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

afterEach(() => jest.useRealTimers());

describe('a city row', () => {
  it.each([
    ['moveUp', [PARIS_ID, LONDON_ID, TOKYO_ID]],
    ['moveDown', [LONDON_ID, TOKYO_ID, PARIS_ID]],
    ['delete', [LONDON_ID, TOKYO_ID]],
  ])('saves the action %s', async (actionName, expectedCityIds) => {
    const { stores } = await renderClocks();

    await performAction(`clock-row-${PARIS_ID}`, actionName);

    const { savedCities } = stores.userData.getState();
    expect(savedCities.map(({ cityId }) => cityId)).toEqual(expectedCityIds);
  });

  it.each([
    ['first', LONDON_ID, ['Move down', 'Delete']],
    ['last', TOKYO_ID, ['Move up', 'Delete']],
  ])('offers only the possible move when it is %s', async (_position, cityId, expectedLabels) => {
    await renderClocks();

    const { accessibilityActions } = screen.getByTestId(`clock-row-${cityId}`).props;

    expect(accessibilityActions).toMatchObject(expectedLabels.map((label) => ({ label })));
  });
});

describe('the slider', () => {
  it.each([
    ['increment', /^\+0:15\sh/],
    ['decrement', /^−0:15\sh/],
  ])('moves one step on %s', async (actionName, expectedText) => {
    await renderClocks();

    await performAction('time-slider', actionName);

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: expectedText });
  });

  it('plays one haptic tick a step', async () => {
    const { hapticFeedback } = await renderClocks();

    await performAction('time-slider', 'increment');
    await performAction('time-slider', 'increment');

    expect(hapticFeedback.playSelection).toHaveBeenCalledTimes(2);
  });

  it('stays at +12 h on increment', async () => {
    const { timeShift } = await renderClocks();
    act(() => timeShift.getState().setOffsetMinutes(720));

    await performAction('time-slider', 'increment');

    expect(timeShift.getState().shift.offsetMinutes).toBe(720);
  });
});
