import {
  buildBake,
  getSaturdayAt,
  getStep,
  getSundayAt,
  STARTER_FEEDING,
} from '@test/fixtures/bakes';

import { listUpcomingEvents } from './bakeEvents';
import { getFinishAt } from './bakeTimes';
import { changeStartTime } from './createBake';

describe('createBake', () => {
  it('starts with the mix current', () => {
    const bake = buildBake();
    expect(bake.status).toBe('active');
    expect(getStep(bake, 'mix').state).toBe('current');
  });

  it('finishes the baseline on Sunday at 09:00', () => {
    expect(getFinishAt(buildBake())).toBe(getSundayAt('09:00'));
  });

  it('is planned, with every step pending, when the start is in the future', () => {
    const bake = buildBake({}, getSaturdayAt('09:00'));
    expect(bake.status).toBe('planned');
    expect(new Set(bake.steps.map(({ state }) => state))).toEqual(new Set(['pending']));
  });

  it('marks past steps done and the step in progress current when backdated', () => {
    const bake = buildBake({}, getSaturdayAt('15:20'));
    expect(bake.steps.slice(0, 8).map(({ kind, state }) => `${kind} ${state}`)).toEqual([
      'mix done',
      'autolyse done',
      'bulk current',
      'fold done',
      'fold done',
      'fold pending',
      'fold pending',
      'shape pending',
    ]);
  });

  it('does not wait at a shape step that lies before a backdated now', () => {
    const bake = buildBake({}, getSaturdayAt('22:00'));
    expect(getStep(bake, 'retard').state).toBe('current');
  });

  it('has no reminder for a backdated step', () => {
    const now = getSaturdayAt('22:00');
    expect(listUpcomingEvents(buildBake({}, now), now).map(({ at }) => at)).toEqual([
      getSundayAt('07:30'),
      getSundayAt('08:15'),
      getSundayAt('09:00'),
    ]);
  });

  it('accepts a start exactly 24 hours ago', () => {
    expect(buildBake({}, getSundayAt('13:10')).status).toBe('done');
  });

  it('rejects a start more than 24 hours ago', () => {
    expect(() => buildBake({}, getSundayAt('13:11'))).toThrow('at most 24 h before now');
  });

  it('applies the calibration factor to bulk and not to the prediction', () => {
    const bake = buildBake({ bulkCalibrationFactor: 1.2 });
    expect(getStep(bake, 'bulk').durationMin).toBe(360);
    expect(bake.predictedBulkMin).toBe(300);
  });
});

describe('changeStartTime', () => {
  const now = getSaturdayAt('07:00');

  it('moves the start and the finish', () => {
    const bake = changeStartTime(buildBake({}, now), getSaturdayAt('15:10'), now);
    expect(bake.startAt).toBe(getSaturdayAt('15:10'));
    expect(bake.targetFinishAt).toBe(getSundayAt('11:00'));
  });

  it('moves the starter feeding with the bake', () => {
    const bake = changeStartTime(
      buildBake({ starterFeeding: STARTER_FEEDING }, now),
      getSaturdayAt('15:10'),
      now,
    );
    expect(bake.starterFeeding?.feedAt).toBe(getSaturdayAt('10:10'));
  });

  it('leaves a completed feeding at its time', () => {
    const fedBake = buildBake({ starterFeeding: { ...STARTER_FEEDING, isDone: true } }, now);
    const bake = changeStartTime(fedBake, getSaturdayAt('15:10'), now);
    expect(bake.starterFeeding?.feedAt).toBe(getSaturdayAt('08:10'));
  });

  it('activates the bake when the new start is in the past', () => {
    const bake = changeStartTime(buildBake({}, now), getSaturdayAt('06:30'), now);
    expect(getStep(bake, 'autolyse').state).toBe('current');
  });

  it('ignores a bake that has started', () => {
    const bake = buildBake();
    expect(changeStartTime(bake, getSaturdayAt('15:10'), getSaturdayAt('13:20'))).toBe(bake);
  });
});
