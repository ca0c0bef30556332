import { createDeviceStore, startMinuteTimer } from '@Stores/deviceStore';

import { FakeDeviceEnvironment } from '../../dev/FakeDeviceEnvironment';

function startStore(settings = {}) {
  const environment = new FakeDeviceEnvironment(settings);
  const store = createDeviceStore(environment);
  startMinuteTimer(store, environment);
  return { environment, store };
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-11T12:00:40Z') }));
afterEach(() => jest.useRealTimers());

describe('the minute timer', () => {
  it('ticks on the minute boundary', () => {
    const { store } = startStore();

    jest.advanceTimersByTime(20_000);

    expect(store.getState().now).toBe(Date.parse('2027-01-11T12:01Z'));
  });

  it('updates once a minute', () => {
    const listener = jest.fn();
    startStore().store.subscribe(listener);

    jest.advanceTimersByTime(10 * 60_000);

    expect(listener).toHaveBeenCalledTimes(10);
  });

  it('stops in the background', () => {
    startStore().environment.updateSettings({ isForeground: false });

    expect(jest.getTimerCount()).toBe(0);
  });

  it('rereads the zone on a tick', () => {
    const { environment, store } = startStore();
    const settings = { ...environment.getSettings(), timeZone: 'Asia/Tokyo' };
    jest.spyOn(environment, 'getSettings').mockReturnValue(settings);

    jest.advanceTimersByTime(20_000);

    expect(store.getState().timeZone).toBe('Asia/Tokyo');
  });
});

describe('the user’s zone', () => {
  it.each([['Mars/Olympus'], [null]])(
    'is the system offset when the device reports %s',
    (timeZone) => {
      const { store } = startStore({ timeZone, utcOffsetMinutes: 330 });

      expect(store.getState()).toMatchObject({ timeZone: 'GMT+05:30', isTimeZoneKnown: false });
    },
  );
});

describe.each([
  [
    'throws',
    () => {
      throw new Error('getCalendars failed');
    },
  ],
  ['returns nothing', () => undefined],
])('when getSettings %s', (_fault, getSettings) => {
  it('keeps ticking with the last zone', () => {
    const { environment, store } = startStore({ timeZone: 'Asia/Tokyo' });
    jest.spyOn(environment, 'getSettings').mockImplementation(getSettings);

    jest.advanceTimersByTime(80_000);

    expect(store.getState()).toMatchObject({
      timeZone: 'Asia/Tokyo',
      now: Date.parse('2027-01-11T12:02Z'),
    });
  });

  it('launches with a zone that is marked as unknown', () => {
    const environment = new FakeDeviceEnvironment();
    jest.spyOn(environment, 'getSettings').mockImplementation(getSettings);

    expect(createDeviceStore(environment).getState().isTimeZoneKnown).toBe(false);
  });
});
