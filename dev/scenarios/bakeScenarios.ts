import { cancelBake } from '@/domain/bakes/endStep';
import { HOUR_MS } from '@/domain/time';
import { changeBake, delayBake } from '@/features/bakes/bakeActions';

import { addSampleBake, addSampleBakes } from './sampleBakes';
import type { Scenario } from './scenario';

// Each scenario's main bake has the id `sample-bake`.
export const bakeScenarios: Record<string, Scenario> = {
  'bake-planned': (services) => {
    const feedAt = services.clock.getNow() + 2 * HOUR_MS;
    const starterFeeding = { feedAt, seedG: 40, flourG: 40, waterG: 40, isDone: false };
    addSampleBake(services, { elapsedMin: -420, starterFeeding });
  },
  'bake-mixing': (services) => void addSampleBake(services, { elapsedMin: 2 }),
  'bake-many-extras': (services) =>
    void addSampleBake(services, { recipeId: 'hot-cross-buns', elapsedMin: 2 }),
  'bake-autolyse': (services) => void addSampleBake(services, { elapsedMin: 35 }),
  'bake-proof': (services) =>
    void addSampleBake(services, { recipeId: 'same-day-focaccia', elapsedMin: 340 }),
  'bake-bulk': (services) => void addSampleBake(services, { elapsedMin: 131 }),
  'bake-fold-due': (services) =>
    void addSampleBake(services, { elapsedMin: 126, unattendedMin: 10 }),
  'bake-delayed': (services) =>
    void delayBake(services, addSampleBake(services, { elapsedMin: 131 }).id),
  'bake-retard': (services) => void addSampleBake(services, { elapsedMin: 600 }),
  'bake-overdue': (services) =>
    void addSampleBake(services, { elapsedMin: 1220, unattendedMin: 600 }),
  'bake-in-oven': (services) => void addSampleBake(services, { elapsedMin: 1170 }),
  'bake-finished': (services) => void addSampleBake(services, { elapsedMin: 1200 }),
  'bake-cancelled': (services) =>
    void changeBake(services, addSampleBake(services, { elapsedMin: 131 }).id, cancelBake),
  'several-bakes': addSampleBakes,
  'ten-bakes'(services) {
    for (let index = 0; index < 10; index += 1) {
      addSampleBake(services, { id: `sample-bake-${index}`, elapsedMin: 70 + 13 * index });
    }
  },
};
