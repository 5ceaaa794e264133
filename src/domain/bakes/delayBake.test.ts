import {
  buildBake,
  getSaturdayAt,
  getStep,
  getSundayAt,
  STARTER_FEEDING,
} from '@test/fixtures/bakes';

import { calculateRealBulkMinutes, getFinishAt } from './bakeTimes';
import {
  acceptFinishTime,
  delayRemainingSteps,
  findRetardShortening,
  shortenRetard,
} from './delayBake';
import { markStepDone } from './endStep';
import { getEffectiveMinutes, getEffectiveStartAt } from './steps';

const now = getSaturdayAt('15:20');

describe('delayRemainingSteps', () => {
  it('moves pending steps by 30 minutes', () => {
    const bake = delayRemainingSteps(buildBake({}, now), now);
    expect(getStep(bake, 'fold', 2).startAt).toBe(getSaturdayAt('16:10'));
    expect(getFinishAt(bake)).toBe(getSundayAt('09:30'));
  });

  it('leaves done steps unchanged', () => {
    const bake = buildBake({}, now);
    const doneSteps = bake.steps.filter(({ state }) => state === 'done');
    expect(delayRemainingSteps(bake, now).steps).toEqual(expect.arrayContaining(doneSteps));
  });

  it('shows a step that has begun from its actual start, with a longer duration', () => {
    const bulk = getStep(delayRemainingSteps(buildBake(), now), 'bulk');
    expect(bulk.startAt).toBe(getSaturdayAt('14:40'));
    expect(getEffectiveStartAt(bulk)).toBe(getSaturdayAt('14:10'));
    expect(getEffectiveMinutes(bulk)).toBe(330);
  });

  it('keeps shape current at 19:40 after a delay at 19:12', () => {
    const bake = delayRemainingSteps(buildBake(), getSaturdayAt('19:12'));
    expect(getStep(bake, 'shape')).toMatchObject({
      state: 'current',
      startAt: getSaturdayAt('19:40'),
    });
  });

  it('counts a delay of shaping as real bulk time', () => {
    const bake = delayRemainingSteps(buildBake(), getSaturdayAt('19:12'));
    const shaped = markStepDone(bake, getStep(bake, 'shape').id, getSaturdayAt('19:55'));
    expect(calculateRealBulkMinutes(shaped)).toBe(330);
  });

  it('adds up to 60 minutes on two taps', () => {
    const bake = delayRemainingSteps(delayRemainingSteps(buildBake(), now), now);
    expect(getFinishAt(bake)).toBe(getSundayAt('10:00'));
  });

  it('moves the start and the feeding of a planned bake', () => {
    const morning = getSaturdayAt('07:00');
    expect(
      delayRemainingSteps(buildBake({ starterFeeding: STARTER_FEEDING }, morning), morning),
    ).toMatchObject({
      status: 'planned',
      startAt: getSaturdayAt('13:40'),
      starterFeeding: { feedAt: getSaturdayAt('08:40') },
    });
  });
});

describe('keeping the finish time', () => {
  it('offers nothing to a bake that is on time', () => {
    expect(findRetardShortening(buildBake())).toBeNull();
  });

  it('takes a delay out of the retard', () => {
    const bake = shortenRetard(delayRemainingSteps(buildBake(), now), now);
    expect(getStep(bake, 'retard').durationMin).toBe(690);
    expect(getFinishAt(bake)).toBe(getSundayAt('09:00'));
  });

  it('stops at a retard of 8 hours', () => {
    const bake = delayRemainingSteps(buildBake({ recipe: { retardHours: 8.25 } }), now);
    expect(findRetardShortening(bake)).toEqual({
      retardMin: 480,
      finishAt: getSundayAt('05:30'),
      keepsFinishTime: false,
    });
  });

  it('offers nothing once the dough is in the fridge', () => {
    const night = getSaturdayAt('22:00');
    expect(findRetardShortening(delayRemainingSteps(buildBake({}, night), night))).toBeNull();
  });

  it('offers nothing after the baker accepts the later finish', () => {
    const bake = acceptFinishTime(delayRemainingSteps(buildBake(), now));
    expect(findRetardShortening(bake)).toBeNull();
  });
});
