import { NO_SHIFT } from '@Domain/timeShift';
import { createTimeShiftStore } from '@Screens/Clocks/stores/timeShiftStore';

const BASE_INSTANT = Date.parse('2027-01-19T14:00Z');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function subscribeListeners(store: ReturnType<typeof createTimeShiftStore>, listenerCount: number) {
  const listeners = Array.from({ length: listenerCount }, () => jest.fn());
  listeners.forEach(store.getState().onSettle);
  return listeners;
}

it('starts a fixed instant at offset 0', () => {
  const store = createTimeShiftStore();
  store.getState().setOffsetMinutes(90);

  store.getState().setBaseInstant(BASE_INSTANT);

  expect(store.getState().shift).toEqual({ baseInstant: BASE_INSTANT, offsetMinutes: 0 });
});

it('returns to the live clock on reset', () => {
  const store = createTimeShiftStore();
  store.getState().setBaseInstant(BASE_INSTANT);

  store.getState().resetShift();

  expect(store.getState().shift).toEqual(NO_SHIFT);
});

it('reports only the last of consecutive steps to each of 50 listeners', () => {
  const store = createTimeShiftStore();
  const listeners = subscribeListeners(store, 50);

  [15, 30, 45].forEach(store.getState().setOffsetMinutes);
  jest.runAllTimers();

  const expectedCalls = [[{ baseInstant: null, offsetMinutes: 45 }]];
  expect(listeners.map(({ mock }) => mock.calls)).toEqual(Array(50).fill(expectedCalls));
});

it('cancels the remaining batches when the slider moves again', () => {
  const store = createTimeShiftStore();
  const listeners = subscribeListeners(store, 50);
  store.getState().setOffsetMinutes(15);
  jest.advanceTimersToNextTimer();

  store.getState().setOffsetMinutes(30);
  jest.runAllTimers();

  expect(listeners.at(-1)!.mock.calls).toEqual([[{ baseInstant: null, offsetMinutes: 30 }]]);
});
