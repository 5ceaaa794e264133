import { buildBakeLog } from '@test/fixtures/bakeLogs';
import { buildFinishedBake, getSundayAt } from '@test/fixtures/bakes';
import fc from 'fast-check';

import { DAY_MS, MINUTE_MS } from '../time';
import { BAKE_LOG_RANGES } from './bakeLog';
import {
  bakeLogFormSchema,
  convertToBakeLog,
  convertToFormValues,
  createBakeLogFromBake,
} from './bakeLogForm';

function buildBakeShapedLate(delayMs: number) {
  const bake = buildFinishedBake();
  const steps = bake.steps.map((step) =>
    step.kind === 'shape' ? { ...step, actualStartAt: step.startAt + delayMs } : step,
  );
  return { ...bake, steps };
}

it('prefills an entry from its bake', () => {
  expect(createBakeLogFromBake('log-1', buildFinishedBake())).toMatchObject({
    bakeId: 'bake-1',
    title: 'Country loaf',
    bakedAt: getSundayAt('09:00'),
    hydrationPct: 75,
    roomTempC: 24,
  });
});

it('uses the real bulk time, not the planned one', () => {
  expect(createBakeLogFromBake('log-1', buildBakeShapedLate(30 * MINUTE_MS)).bulkMinutes).toBe(330);
});

it('omits a bulk time that an entry cannot hold', () => {
  expect(createBakeLogFromBake('log-1', buildBakeShapedLate(8 * DAY_MS)).bulkMinutes).toBeNull();
});

it.each([
  [5.5, null, 330],
  [null, 45, 45],
  [6, 29, 389],
  [168, 59, 10_080],
  [null, null, null],
])('converts %s h and %s min to %s minutes', (bulkHours, bulkExtraMinutes, expected) => {
  const values = { ...convertToFormValues(buildBakeLog()), bulkHours, bulkExtraMinutes };

  expect(convertToBakeLog(values).bulkMinutes).toBe(expected);
});

it('changes no bulk time by opening and saving the form', () => {
  const property = fc.property(
    fc.option(fc.integer(BAKE_LOG_RANGES.bulkMinutes)),
    (bulkMinutes) => {
      const bakeLog = buildBakeLog({ bulkMinutes });

      expect(convertToBakeLog(bakeLogFormSchema.parse(convertToFormValues(bakeLog)))).toEqual(
        bakeLog,
      );
    },
  );
  fc.assert(property, { seed: 1 });
});
