import { addSampleStarter, type SampleStarterOptions } from './sampleStarters';
import type { Scenario } from './scenario';

function createScenario(...starters: SampleStarterOptions[]): Scenario {
  return (services) => starters.forEach((options) => addSampleStarter(services, options));
}

// The first starter of each scenario has the id `sample-juniper`.
export const starterScenarios: Record<string, Scenario> = {
  'starter-at-peak': createScenario({}),
  'starter-rising': createScenario({ hoursSinceFeeding: 2 }),
  'starter-past-peak': createScenario({ hoursSinceFeeding: 11 }),
  'starter-unfed': createScenario({ feedingCount: 0 }),
  'starter-estimate': createScenario({ feedingCount: 1, hoursSinceFeeding: 2 }),
  'starter-one-peak': createScenario({ feedingCount: 2, hoursSinceFeeding: 11 }),
  'starter-refrigerated': createScenario({
    hoursSinceFeeding: 50,
    getFeedingOverrides: (index) => (index === 0 ? { storage: 'fridge', tempC: 4 } : {}),
  }),
  'starter-neglected': createScenario({
    feedingCount: 6,
    hoursSinceFeeding: 80,
    getFeedingOverrides: (index) => ({ riseRatio: 1.1 + index / 20, hoursToPeak: 13 - index }),
  }),
  'starter-archived': createScenario({ starter: { archived: true }, hoursSinceFeeding: 300 }),
  'several-starters': createScenario(
    {},
    {
      starter: { id: 'sample-rye', name: 'Barnaby', flourType: 'wholeRye' },
      feedingCount: 12,
      hoursSinceFeeding: 31,
    },
    {
      starter: {
        id: 'sample-long-name',
        name: 'Nonna’s lievito madre from Altamura 🍞 老麵',
        flourType: 'semolina',
        hydrationPct: 50,
      },
      feedingCount: 1,
      hoursSinceFeeding: 60,
      getFeedingOverrides: () => ({ storage: 'fridge', tempC: 4 }),
    },
    {
      starter: { id: 'sample-archived', name: 'Clint Yeastwood', archived: true },
      feedingCount: 4,
      hoursSinceFeeding: 900,
    },
  ),
};
