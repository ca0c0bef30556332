import { createDeviceEnvironment } from '@Adapters/deviceEnvironment';
import { getCalendars, getLocales } from 'expo-localization';
import { AccessibilityInfo, Appearance, AppState, Linking } from 'react-native';

jest.mock('expo-localization');
jest.mock('expo-splash-screen');
jest.mock('expo-system-ui');

function setCalendar(overrides = {}) {
  const calendar = { timeZone: 'Asia/Tokyo', uses24hourClock: true, firstWeekday: 2, ...overrides };
  jest.mocked(getCalendars).mockReturnValue([calendar] as never);
}

function flushPromises() {
  return new Promise(setImmediate);
}

beforeEach(() => {
  setCalendar();
  jest.mocked(getLocales).mockReturnValue([{ languageCode: 'en' }] as never);
});

it('reads the zone again on every call', () => {
  const environment = createDeviceEnvironment();
  environment.getSettings();

  setCalendar({ timeZone: 'Asia/Kolkata' });

  expect(environment.getSettings()).toMatchObject({
    timeZone: 'Asia/Kolkata',
    utcOffsetMinutes: 330,
  });
});

it('takes the offset of an unknown zone from the system formatter', () => {
  const { DateTimeFormat } = Intl;
  const formatterSpy = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) =>
        new DateTimeFormat(locale, { ...options, timeZone: 'Pacific/Marquesas' }),
    );
  setCalendar({ timeZone: 'Pacific/New_Zone' });

  const { utcOffsetMinutes } = createDeviceEnvironment().getSettings();
  formatterSpy.mockRestore();

  expect(utcOffsetMinutes).toBe(-570);
});

it.each([
  [1, 7],
  [2, 1],
  [7, 6],
  [null, 1],
])('converts the first weekday %p to ISO weekday %p', (firstWeekday, expected) => {
  setCalendar({ firstWeekday });

  expect(createDeviceEnvironment().getSettings().firstWeekday).toBe(expected);
});

it('omits a locale without a language code', () => {
  const locales = [{ languageCode: null }, { languageCode: 'ru' }];
  jest.mocked(getLocales).mockReturnValue(locales as never);

  expect(createDeviceEnvironment().getSettings().languageCodes).toEqual(['ru']);
});

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
] as const)('maps the app state %p to isForeground %p', (appState, expected) => {
  AppState.currentState = appState;

  expect(createDeviceEnvironment().getSettings().isForeground).toBe(expected);
});

it('reports Reduce Motion when its asynchronous value arrives', async () => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(true);
  const environment = createDeviceEnvironment();
  const reportedValues: boolean[] = [];
  environment.onSettingsChange(() =>
    reportedValues.push(environment.getSettings().isReduceMotionEnabled),
  );

  await flushPromises();

  expect(reportedValues).toEqual([true]);
});

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('applies the theme %p as the colour scheme %p', (theme, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  createDeviceEnvironment().applyTheme(theme, '#222426');

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});

it.each([
  ['noonward://clocks', [['noonward://clocks']]],
  ['other://clocks', []],
  [null, []],
])('filters the launch URL %p by scheme', async (url, expectedCalls) => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(url);
  const listener = jest.fn();

  createDeviceEnvironment().onAppUrl(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual(expectedCalls);
});
