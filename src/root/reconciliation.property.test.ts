import { buildBake } from '@test/fixtures/bakes';
import { listBakes } from '@test/storedRecords';
import { createTestServices, TEST_NOW } from '@test/testServices';
import fc from 'fast-check';

import { findBake, saveBake } from '@/db/bakeRepository';
import { advanceBake } from '@/domain/bakes/advanceBake';
import { getBakeFocus } from '@/domain/bakes/bakeFocus';
import { markStepDone, skipStep } from '@/domain/bakes/endStep';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { changeBake, delayBake, undoBakeChange } from '@/features/bakes/bakeActions';

import { waitForReconciliation } from './reconciliation';
import { startApp, stopApp } from './startApp';

const PENDING_LIMIT = 48;

const commandArbitrary = fc.record({
  type: fc.constantFrom('delay', 'done', 'skip', 'undo', 'elapse', 'restart'),
  bakeIndex: fc.nat(5),
  stepIndex: fc.nat(10),
  elapsedMs: fc.oneof(fc.nat(HOUR_MS), fc.nat(6 * HOUR_MS)),
  // Without a wait, the next command lands before or during the run.
  waitsForRun: fc.boolean(),
});

function runCommand(services, changes, bakeId, { type, stepIndex, elapsedMs }) {
  const bake = findBake(services.database, bakeId);
  const now = services.clock.getNow();
  const completableId = getBakeFocus(bake, now)?.completableStep?.id ?? '';
  const commands = {
    delay: () => changes.push(delayBake(services, bakeId)),
    done: () =>
      changes.push(changeBake(services, bakeId, () => markStepDone(bake, completableId, now))),
    skip: () =>
      changes.push(
        changeBake(services, bakeId, () => skipStep(bake, bake.steps[stepIndex].id, now)),
      ),
    undo: () => changes.at(-1) && undoBakeChange(services, changes.pop()),
    elapse() {
      services.clock.setNow(now + elapsedMs);
      services.system.emitForeground();
    },
    restart: () => startApp(services),
  };
  commands[type]();
}

/** Derived from the steps alone, independently of `listUpcomingEvents`. */
function listExpectedTimes(bakes, now: number) {
  return bakes
    .flatMap(({ steps }) => steps.filter(({ state }) => ['pending', 'current'].includes(state)))
    .flatMap(({ kind, startAt, actualStartAt, durationMin }) => [
      ...(actualStartAt === null ? [startAt] : []),
      ...(kind === 'bake' ? [startAt + durationMin * MINUTE_MS] : []),
    ])
    .filter((at) => at > now)
    .sort((first, second) => first - second)
    .slice(0, PENDING_LIMIT);
}

/** Five or six bakes exceed the pending limit. */
async function checkAfterCommands(check: (services, bakes) => void) {
  const property = fc.asyncProperty(
    fc.integer({ min: 1, max: 6 }),
    fc.array(commandArbitrary, { maxLength: 20, size: 'max' }),
    async (bakeCount, commands) => {
      const services = createTestServices();
      for (let index = 0; index < bakeCount; index++) {
        const startAt = TEST_NOW + index * 37 * MINUTE_MS;
        saveBake(services.database, buildBake({ id: `bake-${index}`, startAt }, TEST_NOW));
      }
      startApp(services);
      const changes = [];
      for (const command of commands) {
        runCommand(services, changes, `bake-${command.bakeIndex % bakeCount}`, command);
        if (!command.waitsForRun && command !== commands.at(-1)) continue;
        await waitForReconciliation();
        const now = services.clock.getNow();
        check(
          services,
          listBakes(services.database).map((bake) => advanceBake(bake, now)),
        );
      }
    },
  );
  await fc.assert(property, { seed: 20270109, numRuns: 25 });
}

afterEach(stopApp);

describe('after any sequence of delay, done, skip, undo, elapsed time and restart', () => {
  it('the steps are in order', async () => {
    await checkAfterCommands((_services, bakes) => {
      for (const { steps } of bakes) {
        const startTimes = steps
          .filter(({ state }) => state !== 'skipped')
          .map(({ actualStartAt, startAt }) => actualStartAt ?? startAt);
        expect(startTimes).toEqual([...startTimes].sort((first, second) => first - second));
      }
    });
  }, 60_000);

  it('the pending reminders are the future step starts and bake ends, up to the limit', async () => {
    await checkAfterCommands(({ reminders, clock }, bakes) => {
      const pendingTimes = reminders.listPending().map(({ at }) => at);
      expect(pendingTimes).toEqual(listExpectedTimes(bakes, clock.getNow()));
    });
  }, 60_000);
});
