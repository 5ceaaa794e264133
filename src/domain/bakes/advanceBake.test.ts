import {
  buildBake,
  buildUnattendedBake,
  getSaturdayAt,
  getStep,
  getSundayAt,
} from '@test/fixtures/bakes';

import { advanceBake, findNextChangeAt } from './advanceBake';

describe('advanceBake', () => {
  it('activates a planned bake at its start', () => {
    const bake = buildBake({}, getSaturdayAt('09:00'));
    expect(advanceBake(bake, getSaturdayAt('13:10')).status).toBe('active');
  });

  it('leaves a step that is 14 minutes old not begun', () => {
    const bake = buildUnattendedBake(getSaturdayAt('14:24'));
    expect(getStep(bake, 'bulk')).toMatchObject({ state: 'current', actualStartAt: null });
  });

  it('counts a step that is 15 minutes old as begun on time', () => {
    const bake = buildUnattendedBake(getSaturdayAt('14:25'));
    expect(getStep(bake, 'bulk').actualStartAt).toBe(getSaturdayAt('14:10'));
  });

  it.each([
    ['14:39', 'pending'],
    ['14:40', 'current'],
    ['15:09', 'current'],
    ['15:10', 'done'],
  ])('at %s has the first fold %s', (time, expectedState) => {
    expect(getStep(buildUnattendedBake(getSaturdayAt(time)), 'fold').state).toBe(expectedState);
  });

  it('waits at shape however late it gets', () => {
    const bake = buildUnattendedBake(getSundayAt('12:00'));
    expect(getStep(bake, 'shape')).toMatchObject({ state: 'current', actualStartAt: null });
    expect(getStep(bake, 'retard').state).toBe('pending');
  });

  it('waits at preheat however late it gets', () => {
    const bake = advanceBake(buildBake({}, getSaturdayAt('22:00')), getSundayAt('12:00'));
    expect(getStep(bake, 'preheat').state).toBe('current');
  });

  it('waits at the end of the bake step however late it gets', () => {
    const bake = advanceBake(buildBake({}, getSundayAt('08:20')), getSundayAt('12:00'));
    expect(bake.status).toBe('active');
    expect(getStep(bake, 'bake').state).toBe('current');
  });
});

describe('findNextChangeAt', () => {
  it('returns the end of the due period of an opening task', () => {
    expect(findNextChangeAt(buildBake(), getSaturdayAt('14:12'))).toBe(getSaturdayAt('14:25'));
  });

  it('returns null after the end of the schedule', () => {
    expect(findNextChangeAt(buildBake(), getSundayAt('09:00'))).toBeNull();
  });
});
