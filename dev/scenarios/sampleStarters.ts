import { saveFeeding } from '@/db/feedingRepository';
import { saveStarter } from '@/db/starterRepository';
import { roundTo } from '@/domain/math';
import type { Feeding } from '@/domain/starters/feeding';
import { createNextFeeding } from '@/domain/starters/feedingRules';
import type { Starter } from '@/domain/starters/starter';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import type { Services } from '@/services/services';

export interface SampleStarterOptions {
  starter?: Partial<Starter>;
  feedingCount?: number;
  hoursSinceFeeding?: number;
  /** Returns the overrides of one feeding. Index 0 is the latest. */
  getFeedingOverrides?: (index: number) => Partial<Feeding>;
}

/** A starter that has gained strength over the past month. Its latest peak is not logged yet. */
function getSampleMeasurements(index: number): Partial<Feeding> {
  if (index === 0) return {};
  const weakness = Math.sin((index * Math.PI) / 60) ** 2;
  return {
    riseRatio: roundTo(1.9 - 0.6 * weakness + 0.07 * Math.sin(index * 2.3), 1),
    hoursToPeak: Math.round(4 * (5.2 + 4 * weakness + 0.4 * Math.cos(index * 1.7))) / 4,
    waterG: index > 18 && index < 45 ? 40 : 50,
    note: index === 2 ? 'Smells like yoghurt and apples. Moved it on top of the fridge.' : '',
  };
}

/** Adds a starter with one feeding a day. By default it is at its peak. */
export function addSampleStarter(
  { database, clock }: Services,
  {
    starter: overrides,
    feedingCount = 90,
    hoursSinceFeeding = 5,
    getFeedingOverrides,
  }: SampleStarterOptions = {},
): void {
  const lastFedAt = clock.getNow() - hoursSinceFeeding * HOUR_MS;
  const starter: Starter = {
    id: 'sample-juniper',
    name: 'Juniper',
    flourType: 'bread',
    hydrationPct: 100,
    createdAt: lastFedAt - feedingCount * DAY_MS,
    archived: false,
    feedingReminderOn: false,
    peakReminderOn: false,
    ...overrides,
  };
  database.write([], () => {
    saveStarter(database, starter);
    for (let index = 0; index < feedingCount; index += 1) {
      const identity = { id: `${starter.id}-${index}`, fedAt: lastFedAt - index * DAY_MS };
      saveFeeding(database, {
        ...createNextFeeding(starter, null, identity),
        ...getSampleMeasurements(index),
        ...getFeedingOverrides?.(index),
      });
    }
  });
}
