import { getSaturdayAt, getSundayAt } from '@test/fixtures/bakes';
import {
  ALL_DAY_INTERVAL,
  buildPlanRequest,
  SLEEP_INTERVAL,
  WORK_INTERVAL,
} from '@test/fixtures/plans';

import { findFasterPlan, findNearestPlan, searchAlternatives } from './searchAlternatives';

describe('searchAlternatives', () => {
  const eveningStart = { input: { roomTempC: 21 }, anchorAt: getSaturdayAt('19:30') };

  it('offers an earlier start, and less starter for the same start, at 21 °C and 19:30', () => {
    expect(searchAlternatives(buildPlanRequest(eveningStart))).toMatchObject([
      { startAt: getSaturdayAt('15:00'), starterPct: 20, retardHours: 12 },
      { startAt: getSaturdayAt('19:30'), starterPct: 5, retardHours: 11.5 },
    ]);
  });

  it('moves the start to the next morning when an earlier one has passed', () => {
    const [best] = searchAlternatives(
      buildPlanRequest({ ...eveningStart, now: getSaturdayAt('19:30') }),
    );
    expect(best).toMatchObject({
      startAt: getSundayAt('07:00'),
      starterPct: 20,
      retardHours: 16.5,
    });
  });

  it('changes only the retard when that is enough', () => {
    const [best] = searchAlternatives(buildPlanRequest({ input: { retardHours: 10 } }));
    expect(best).toMatchObject({
      startAt: getSaturdayAt('13:10'),
      starterPct: 20,
      retardHours: 11.5,
    });
  });

  it('keeps the finish time and lets the start follow', () => {
    const anchorAt = Date.parse('2027-01-11T15:00');
    expect(
      searchAlternatives(buildPlanRequest({ scheduleAnchor: 'finish', anchorAt }))[0],
    ).toMatchObject({
      startAt: getSundayAt('16:10'),
      endAt: anchorAt,
      retardHours: 15,
    });
  });

  it('avoids away hours', () => {
    const saturdayAfternoon = {
      ...WORK_INTERVAL,
      weekdays: [6],
      startMinute: 13 * 60,
      endMinute: 15 * 60,
    };
    const request = buildPlanRequest({ unavailableIntervals: [SLEEP_INTERVAL, saturdayAfternoon] });
    expect(searchAlternatives(request)[0].startAt).toBe(getSaturdayAt('15:10'));
  });

  it('adds no retard to a plan without one', () => {
    const request = buildPlanRequest({
      ...eveningStart,
      input: { retardHours: 0, proofMinutes: 60 },
    });
    expect(new Set(searchAlternatives(request).map(({ retardHours }) => retardHours))).toEqual(
      new Set([0]),
    );
  });

  it('offers nothing when the intervals cover the whole day', () => {
    expect(
      searchAlternatives(buildPlanRequest({ unavailableIntervals: [ALL_DAY_INTERVAL] })),
    ).toEqual([]);
  });
});

describe('searchAlternatives with a start that has passed', () => {
  const listKeptStarts = (request) =>
    searchAlternatives(request).filter(({ startAt }) => startAt === request.anchorAt);
  const eveningStart = { input: { roomTempC: 21 }, anchorAt: getSaturdayAt('19:30') };

  it('changes only the retard of a dough that is already mixed', () => {
    const request = buildPlanRequest({ input: { retardHours: 10 }, now: getSaturdayAt('15:00') });
    expect(searchAlternatives(request)[0]).toMatchObject({
      startAt: getSaturdayAt('13:10'),
      starterPct: 20,
      retardHours: 11.5,
    });
  });

  it('offers less starter before bulk starts', () => {
    const request = buildPlanRequest({ ...eveningStart, now: getSaturdayAt('19:32') });
    expect(listKeptStarts(request)).toMatchObject([{ starterPct: 5, retardHours: 11.5 }]);
  });

  it('offers no other starter once bulk has started', () => {
    const request = buildPlanRequest({ ...eveningStart, now: getSaturdayAt('21:00') });
    expect(listKeptStarts(request)).toEqual([]);
  });

  it('ignores the tasks that are over', () => {
    const request = buildPlanRequest({
      input: { retardHours: 14 },
      anchorAt: getSaturdayAt('05:00'),
      now: getSaturdayAt('12:00'),
    });
    expect(listKeptStarts(request)).toMatchObject([{ starterPct: 20, retardHours: 10 }]);
  });

  it('moves no preheat into the past', () => {
    const request = buildPlanRequest({ input: { retardHours: 10 }, now: getSundayAt('05:20') });
    expect(listKeptStarts(request)).toMatchObject([{ retardHours: 11.5 }]);
  });
});

describe('findFasterPlan', () => {
  const buildFinishRequest = (anchorAt, now) =>
    buildPlanRequest({ scheduleAnchor: 'finish', anchorAt, now });

  it('shortens the retard to reach the finish time', () => {
    expect(
      findFasterPlan(buildFinishRequest(getSundayAt('09:00'), getSaturdayAt('15:00'))),
    ).toMatchObject({
      startAt: getSaturdayAt('15:10'),
      starterPct: 20,
      retardHours: 10,
    });
  });

  it('replaces the retard with a room proof for bread on the same day', () => {
    expect(
      findFasterPlan(buildFinishRequest(getSaturdayAt('19:00'), getSaturdayAt('09:00'))),
    ).toMatchObject({
      startAt: getSaturdayAt('10:10'),
      retardHours: 0,
      proofMinutes: 60,
    });
  });

  it('returns null when no dough is fast enough', () => {
    expect(
      findFasterPlan(buildFinishRequest(getSaturdayAt('15:00'), getSaturdayAt('13:10'))),
    ).toBeNull();
  });
});

describe('findNearestPlan', () => {
  it('moves a finish whose preheat falls in sleep hours to the first possible time', () => {
    const request = buildPlanRequest({
      scheduleAnchor: 'finish',
      anchorAt: Date.parse('2027-01-11T07:30'),
    });
    expect(findNearestPlan(request)).toMatchObject({
      endAt: Date.parse('2027-01-11T08:30'),
      starterPct: 20,
      retardHours: 12,
    });
  });

  it('returns null when the intervals cover the whole day', () => {
    expect(
      findNearestPlan(buildPlanRequest({ unavailableIntervals: [ALL_DAY_INTERVAL] })),
    ).toBeNull();
  });
});
