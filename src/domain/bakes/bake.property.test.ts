import { buildBake, getSaturdayAt } from '@test/fixtures/bakes';
import fc from 'fast-check';

import { getStepEndAt } from '../schedule/schedule';
import { HOUR_MS, MINUTE_MS } from '../time';
import { advanceBake, findNextChangeAt } from './advanceBake';
import { bakeSchema, type Bake } from './bake';
import { confirmEvent, listUpcomingEvents } from './bakeEvents';
import { getBakeFocus } from './bakeFocus';
import { delayRemainingSteps, shortenRetard } from './delayBake';
import { markStepDone, skipStep } from './endStep';
import { startStepNow } from './startStepNow';
import { getEffectiveEndAt, getEffectiveStartAt, isPhase, isStepOpen } from './steps';
import { updateRoomTemperature } from './updateRoomTemperature';

const roomTempArbitrary = fc.integer({ min: 10, max: 35 });

const planArbitrary = fc.record({
  roomTempC: roomTempArbitrary,
  recipe: fc.record({
    autolyseMinutes: fc.constantFrom(0, 5, 45),
    foldSets: fc.integer({ min: 0, max: 8 }),
    proofMinutes: fc.constantFrom(0, 60),
    retardHours: fc.constantFrom(0, 12),
    bakeMinutes: fc.constantFrom(10, 45),
  }),
});

const actionArbitrary = fc.record({
  type: fc.constantFrom(
    ...(['delay', 'done', 'doneOnTime', 'skip', 'start', 'confirm', 'warm', 'shorten'] as const),
  ),
  elapsedMs: fc.oneof(fc.nat(MINUTE_MS), fc.nat(HOUR_MS), fc.nat(6 * HOUR_MS)),
  stepIndex: fc.nat(15),
  roomTempC: roomTempArbitrary,
});

type Action = typeof actionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function applyAction(bake: Bake, action: Action, now: number) {
  const stepId = bake.steps[action.stepIndex % bake.steps.length]?.id ?? '';
  const completableId = getBakeFocus(bake, now)?.completableStep?.id ?? '';
  return {
    delay: () => delayRemainingSteps(bake, now),
    done: () => markStepDone(bake, completableId, now, 'justNow'),
    doneOnTime: () => markStepDone(bake, completableId, now, 'onTime'),
    skip: () => skipStep(bake, stepId, now),
    start: () => startStepNow(bake, stepId, now),
    confirm: () => confirmEvent(bake, stepId, now),
    warm: () => updateRoomTemperature(bake, action.roomTempC, now),
    shorten: () => shortenRetard(bake, now),
  }[action.type]();
}

function checkAfterEveryAction(check: (bake: Bake, now: number) => void) {
  const property = fc.property(
    planArbitrary,
    fc.array(actionArbitrary, { maxLength: 25, size: 'max' }),
    (plan, actions) => {
      let now = getSaturdayAt('12:00');
      let bake = buildBake(plan, now);
      for (const action of actions) {
        now += action.elapsedMs;
        bake = advanceBake(applyAction(bake, action, now), now);
        check(bake, now);
      }
    },
  );
  fc.assert(property, { seed: 20270109, numRuns: 150 });
}

function expectAscending(instants: number[]) {
  expect(instants).toEqual([...instants].sort((first, second) => first - second));
}

describe('after any sequence of actions and elapsed time', () => {
  it('the steps start in order', () => {
    checkAfterEveryAction(({ steps }) => {
      expectAscending(steps.filter(({ state }) => state !== 'skipped').map(getEffectiveStartAt));
    });
  });

  it('no two phases overlap', () => {
    checkAfterEveryAction(({ steps }) => {
      const phases = steps.filter((step) => isPhase(step) && step.state !== 'skipped');
      expectAscending(
        phases.flatMap((step) => [getEffectiveStartAt(step), getEffectiveEndAt(step)]),
      );
    });
  });

  it('each open phase starts when the one before it ends', () => {
    checkAfterEveryAction(({ steps }) => {
      const phases = steps.filter((step) => isPhase(step) && isStepOpen(step));
      expect(phases.slice(1).map(({ startAt }) => startAt)).toEqual(
        phases.slice(0, -1).map(getStepEndAt),
      );
    });
  });

  it('an active bake has exactly one current phase', () => {
    checkAfterEveryAction(({ steps, status }) => {
      const currentPhases = steps.filter((step) => isPhase(step) && step.state === 'current');
      expect(currentPhases).toHaveLength(status === 'active' ? 1 : 0);
    });
  });

  it('the bake passes its schema', () => {
    checkAfterEveryAction((bake) => expect(bakeSchema.safeParse(bake).error).toBeUndefined());
  });

  it('a waiting bake counts down to its first reminder', () => {
    checkAfterEveryAction((bake, now) => {
      const focus = getBakeFocus(bake, now);
      if (focus?.status === 'waiting')
        expect(focus.event).toEqual(listUpcomingEvents(bake, now)[0]);
    });
  });

  it('the focus stays the same until the next change', () => {
    checkAfterEveryAction((bake, now) => {
      const nextChangeAt = findNextChangeAt(bake, now) ?? now + HOUR_MS;
      expect(getBakeFocus(bake, nextChangeAt - 1)).toEqual(getBakeFocus(bake, now));
    });
  });
});
