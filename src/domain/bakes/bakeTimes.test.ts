import { buildBake, getSaturdayAt, getStep, getSundayAt } from '@test/fixtures/bakes';

import { confirmEvent } from './bakeEvents';
import { calculatePhaseMinutes } from './bakeTimes';
import { delayRemainingSteps } from './delayBake';
import { markStepDone, skipStep } from './endStep';

const getMinutes = (bake, kind) => calculatePhaseMinutes(bake, getStep(bake, kind));

describe('calculatePhaseMinutes', () => {
  const bake = buildBake();
  const shapeId = getStep(bake, 'shape').id;

  it('counts a delay of shaping as bulk', () => {
    expect(getMinutes(delayRemainingSteps(bake, getSaturdayAt('19:12')), 'bulk')).toBe(330);
  });

  it('counts the time before a late preheat as retard', () => {
    const shapedBake = confirmEvent(bake, shapeId, getSaturdayAt('19:12'));
    const lateBake = markStepDone(shapedBake, getStep(bake, 'preheat').id, getSundayAt('10:15'));
    expect(getMinutes(lateBake, 'retard')).toBe(14 * 60);
  });

  it('keeps the length of a task when the next phase is delayed', () => {
    expect(getMinutes(delayRemainingSteps(bake, getSaturdayAt('13:30')), 'mix')).toBe(15);
  });

  it('keeps the length of a wait when the next phase is skipped', () => {
    const delayedBake = delayRemainingSteps(bake, getSaturdayAt('19:12'));
    expect(getMinutes(skipStep(delayedBake, shapeId, getSaturdayAt('19:13')), 'bulk')).toBe(300);
  });
});
