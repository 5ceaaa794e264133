import { getSaturdayAt, getSundayAt } from '@test/fixtures/bakes';
import { buildFeeding } from '@test/fixtures/starters';

import { DAY_MS } from '../time';
import { getStarterStatus } from './starterStatus';

const FED_AT = getSaturdayAt('08:10');

function getStatusAt(now: number, overrides = {}) {
  return getStarterStatus([buildFeeding({ fedAt: FED_AT, hoursToPeak: 5, ...overrides })], now);
}

it('returns null without feedings', () => {
  expect(getStarterStatus([], FED_AT)).toBeNull();
});

it.each([
  ['2027-01-09T12:09', 'rising', false],
  ['2027-01-09T12:10', 'atPeak', true],
  ['2027-01-09T14:10', 'atPeak', true],
  ['2027-01-09T14:11', 'pastPeak', false],
  ['2027-01-10T08:10', 'pastPeak', false],
  ['2027-01-10T08:11', 'feedingOverdue', false],
])('at %s has the phase %s', (time, phase, isReady) => {
  expect(getStatusAt(Date.parse(time))).toMatchObject({ phase, isReady });
});

it('is not ready in the fridge at its time to peak', () => {
  const status = getStatusAt(getSaturdayAt('13:10'), { storage: 'fridge' });

  expect(status).toMatchObject({ phase: 'refrigerated', isReady: false });
});

it('is overdue after seven days in the fridge', () => {
  expect(getStatusAt(FED_AT + 7 * DAY_MS + 1, { storage: 'fridge' }).phase).toBe('feedingOverdue');
});

it('estimates 6 h to peak when none is logged', () => {
  expect(getStatusAt(FED_AT, { hoursToPeak: null })).toMatchObject({
    peakAt: getSaturdayAt('14:10'),
    isPeakEstimate: true,
  });
});

describe('nextPhaseAt', () => {
  it.each([
    ['rising', getSaturdayAt('09:00'), getSaturdayAt('12:10')],
    ['atPeak', getSaturdayAt('13:00'), getSaturdayAt('14:10') + 1],
    ['pastPeak', getSaturdayAt('20:00'), getSundayAt('08:10') + 1],
    ['feedingOverdue', getSundayAt('09:00'), null],
  ])('is the end of the %s phase', (_phase, now, expectedAt) => {
    expect(getStatusAt(now).nextPhaseAt).toBe(expectedAt);
  });

  it('skips the peak in the fridge', () => {
    expect(getStatusAt(FED_AT, { storage: 'fridge' }).nextPhaseAt).toBe(FED_AT + 7 * DAY_MS + 1);
  });
});

describe('warnings', () => {
  it('include an overdue feeding despite a score of 80', () => {
    expect(getStatusAt(FED_AT + 30 * DAY_MS)).toMatchObject({
      health: { score: 80 },
      warnings: ['feedingOverdue'],
    });
  });

  it.each([
    [1.29, ['lowRise']],
    [1.3, []],
  ])('for a rise of %s are %j', (riseRatio, expectedWarnings) => {
    expect(getStatusAt(FED_AT, { riseRatio }).warnings).toEqual(expectedWarnings);
  });

  it.each([
    [39, 1.38, ['lowScore']],
    [40, 1.4, []],
  ])('for a score of %s', (score, riseRatio, warnings) => {
    const status = getStatusAt(FED_AT, { riseRatio, hoursToPeak: 12 });

    expect(status).toMatchObject({ health: { score }, warnings });
  });
});

describe('strength', () => {
  it('follows the score', () => {
    expect(getStatusAt(FED_AT)).toMatchObject({ strength: 'strong', suggestedStrength: 'strong' });
  });

  it('is unknown without a rise ratio, with normal suggested', () => {
    const status = getStatusAt(FED_AT, { riseRatio: null });

    expect(status).toMatchObject({ strength: null, suggestedStrength: 'normal' });
  });

  it('suggests weak when it is unknown and a feeding is overdue', () => {
    expect(getStatusAt(FED_AT + 2 * DAY_MS, { riseRatio: null }).suggestedStrength).toBe('weak');
  });
});
