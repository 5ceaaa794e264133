import fc from 'fast-check';

import { advanceEntitlement, createEntitlement, getEntitlementStatus } from './entitlement';
import { DAY_MS, HOUR_MS } from './time';

/** Returns the status of a Pro entitlement checked at 0, after each of `clockReadings` in turn. */
function getStatusAfter(...clockReadings: number[]) {
  return getEntitlementStatus(clockReadings.reduce(advanceEntitlement, createEntitlement(true, 0)));
}

it('is free without a cache', () => {
  expect(getEntitlementStatus(null)).toBe('free');
});

it('is free when the store said so', () => {
  expect(getEntitlementStatus(createEntitlement(false, 0))).toBe('free');
});

it('is Pro exactly 7 days after the check', () => {
  expect(getStatusAfter(7 * DAY_MS)).toBe('pro');
});

it('is unconfirmed 1 ms later', () => {
  expect(getStatusAfter(7 * DAY_MS + 1)).toBe('unconfirmed');
});

it('stays Pro when the clock is corrected backward by an hour', () => {
  expect(getStatusAfter(-HOUR_MS)).toBe('pro');
});

it('stays unconfirmed when the clock is set backward after the expiry', () => {
  expect(getStatusAfter(8 * DAY_MS, DAY_MS)).toBe('unconfirmed');
});

it('adds the days before and after a clock set backward', () => {
  expect(getStatusAfter(6 * DAY_MS, 0, 2 * DAY_MS)).toBe('unconfirmed');
});

it('never becomes Pro again without a check, whatever the clock reads', () => {
  const readingsArbitrary = fc.array(fc.integer({ min: -30 * DAY_MS, max: 30 * DAY_MS }));
  const property = fc.property(readingsArbitrary, readingsArbitrary, (before, after) => {
    expect(getStatusAfter(...before, 8 * DAY_MS, ...after)).toBe('unconfirmed');
  });
  fc.assert(property, { seed: 1 });
});
