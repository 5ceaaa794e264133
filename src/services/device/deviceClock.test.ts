import { AppState } from 'react-native';

import { createDeviceClock } from './deviceClock';

jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));

beforeEach(() => jest.useFakeTimers({ now: 400 }));

it('ticks on whole seconds', () => {
  const clock = createDeviceClock();
  const tickTimes = [];
  clock.subscribe(() => tickTimes.push(clock.getNow()));

  jest.advanceTimersByTime(2000);

  expect(tickTimes).toEqual([1000, 2000]);
});

it('stops its timer with the last subscriber', () => {
  const unsubscribe = createDeviceClock().subscribe(jest.fn());

  unsubscribe();

  expect(jest.getTimerCount()).toBe(0);
});

it('ticks at once on return to the foreground', () => {
  const listener = jest.fn();
  createDeviceClock().subscribe(listener);
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  emitAppState('active');

  expect(listener).toHaveBeenCalledTimes(1);
});
