import { buildBake } from '@test/fixtures/bakes';
import { buildPlanRequest, SLEEP_INTERVAL } from '@test/fixtures/plans';
import fc from 'fast-check';

import { bakeSchema } from '../bakes/bake';
import { calculateSchedule, calculateTotalMinutes } from '../schedule/schedule';
import { MINUTE_MS } from '../time';
import { searchAlternatives } from './searchAlternatives';
import { suggestPlans } from './suggestPlans';

const minuteOfDay = fc.integer({ min: 0, max: 95 }).map((quarterHour) => quarterHour * 15);

const awayInterval = fc.record({
  kind: fc.constant('away'),
  weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6]),
  startMinute: minuteOfDay,
  endMinute: minuteOfDay,
});

const planRequest = fc
  .record({
    input: fc.record({
      roomTempC: fc.integer({ min: 10, max: 35 }),
      starterPct: fc.integer({ min: 5, max: 50 }),
      strength: fc.constantFrom('weak', 'normal', 'strong'),
      autolyseMinutes: fc.constantFrom(0, 45, 120),
      foldSets: fc.integer({ min: 0, max: 8 }),
      proofMinutes: fc.constantFrom(0, 60, 360),
      retardHours: fc.constantFrom(0, 4, 12, 12.25, 24, 48),
      bakeMinutes: fc.integer({ min: 10, max: 120 }),
    }),
    scheduleAnchor: fc.constantFrom('start', 'finish'),
    // The last two dates precede a clock change.
    date: fc.constantFrom('2027-01-09', '2027-01-12', '2027-03-26', '2027-10-29'),
    nowMinute: minuteOfDay,
    leadMinutes: fc.integer({ min: 0, max: 300 }).map((count) => count * 13),
    awayIntervals: fc.array(awayInterval, { maxLength: 2 }),
  })
  .map(({ input, scheduleAnchor, date, nowMinute, leadMinutes, awayIntervals }) => {
    const now = Date.parse(`${date}T00:00`) + nowMinute * MINUTE_MS;
    const anchorAt = now + leadMinutes * MINUTE_MS;
    const unavailableIntervals = [SLEEP_INTERVAL, ...awayIntervals];
    return buildPlanRequest({ input, scheduleAnchor, anchorAt, unavailableIntervals, now });
  });

// The reference implementation below reads the wall clock minute by minute. It shares only the
// schedule with the search.
function isUnavailableAt(instant, intervals) {
  const date = new Date(instant);
  const minute = date.getHours() * 60 + date.getMinutes();
  const [today, yesterday] = [date.getDay(), (date.getDay() + 6) % 7];
  return intervals.some(({ weekdays, startMinute, endMinute }) =>
    startMinute < endMinute
      ? weekdays.includes(today) && minute >= startMinute && minute < endMinute
      : (weekdays.includes(today) && minute >= startMinute) ||
        (weekdays.includes(yesterday) && minute < endMinute),
  );
}

function listTaskOffsets(input) {
  const taskMinuteOffsets = calculateSchedule(input, 0)
    .filter(({ kind }) => kind !== 'autolyse' && kind !== 'proof')
    .flatMap(({ kind, startAt, durationMin }) => {
      const length = ['mix', 'shape', 'preheat'].includes(kind) ? durationMin : 1;
      return Array.from({ length }, (_, index) => startAt + index * MINUTE_MS);
    });
  return [...taskMinuteOffsets, calculateTotalMinutes(input) * MINUTE_MS];
}

function listGridPlans({ input: ownInput, scheduleAnchor, anchorAt, unavailableIntervals, now }) {
  const gridRetards = Array.from({ length: 57 }, (_, index) => 8 + index / 2);
  const gridStarts = Array.from(
    { length: 49 },
    (_, index) => anchorAt + (index - 24) * 30 * MINUTE_MS,
  );
  const cache = new Map();
  function isAvailableAt(instant) {
    if (!cache.has(instant)) cache.set(instant, !isUnavailableAt(instant, unavailableIntervals));
    return cache.get(instant);
  }
  return [ownInput.starterPct, 5, 10, 15, 20, 25, 30].flatMap((starterPct) =>
    [ownInput.retardHours, ...(ownInput.retardHours > 0 ? gridRetards : [])].flatMap(
      (retardHours) => {
        const offsets = listTaskOffsets({ ...ownInput, starterPct, retardHours });
        return (scheduleAnchor === 'start' ? gridStarts : [anchorAt - offsets.at(-1)])
          .filter(
            (startAt) =>
              startAt >= now && offsets.every((offset) => isAvailableAt(startAt + offset)),
          )
          .map((startAt) => ({ startAt, starterPct, retardHours }));
      },
    ),
  );
}

function assertForEachOffer(assertOffer) {
  const property = fc.property(planRequest, (request) => {
    const { reason, plans } = suggestPlans(request);
    for (const { startAt, endAt, ...values } of plans) {
      assertOffer({ request, reason, startAt, endAt, input: { ...request.input, ...values } });
    }
  });
  fc.assert(property, { seed: 7, numRuns: 60 });
}

it('every offered plan makes a valid bake', () => {
  assertForEachOffer(({ startAt, input: { roomTempC, strength, ...recipe } }) => {
    expect(bakeSchema.safeParse(buildBake({ startAt, roomTempC, strength, recipe })).success).toBe(
      true,
    );
  });
});

it('no offered plan has a task in sleep or away hours', () => {
  assertForEachOffer(({ request, startAt, input }) => {
    const conflictOffsets = listTaskOffsets(input).filter((offset) =>
      isUnavailableAt(startAt + offset, request.unavailableIntervals),
    );
    expect(conflictOffsets).toEqual([]);
  });
});

it('no offered plan starts in the past', () => {
  assertForEachOffer(({ request, startAt }) => expect(startAt).toBeGreaterThanOrEqual(request.now));
});

it('every offered plan ends when it says', () => {
  assertForEachOffer(({ startAt, endAt, input }) => {
    expect(startAt + calculateTotalMinutes(input) * MINUTE_MS).toBe(endAt);
  });
});

it('an offered plan keeps the finish time unless the grid has none that does', () => {
  assertForEachOffer(({ request, reason, endAt }) => {
    if (request.scheduleAnchor !== 'finish') return;
    expect(endAt === request.anchorAt).toBe(reason !== 'noAlternative');
  });
});

it('offers the best plans that a brute-force search of the grid finds', () => {
  const property = fc.property(planRequest, (request) => {
    const { input, scheduleAnchor, anchorAt } = request;
    const ownStartAt =
      scheduleAnchor === 'start' ? anchorAt : anchorAt - calculateTotalMinutes(input) * MINUTE_MS;
    // The weights order the three changes lexicographically.
    const calculateCost = ({ starterPct, startAt, retardHours }) =>
      Math.abs(starterPct - input.starterPct) * 1e7 +
      (Math.abs(startAt - ownStartAt) / MINUTE_MS) * 100 +
      Math.abs(retardHours - input.retardHours);
    const listBestCosts = (plans) =>
      [
        plans,
        plans.filter(({ startAt }) => startAt === ownStartAt),
        plans.filter(({ retardHours }) => retardHours === input.retardHours),
      ].map((subset) => Math.min(...subset.map(calculateCost)));

    expect(listBestCosts(searchAlternatives(request))).toEqual(
      listBestCosts(listGridPlans(request)),
    );
  });
  fc.assert(property, { seed: 7, numRuns: 60 });
});
