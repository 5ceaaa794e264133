import { saveBakeLog } from '@/db/bakeLogRepository';
import { createEmptyBakeLog } from '@/domain/journal/bakeLogForm';
import { DAY_MS } from '@/domain/time';
import type { Services } from '@/services/services';

import { addSampleBakeLogs } from './sampleBakeLogs';
import type { Scenario } from './scenario';

/** An entry every four days, going back from `firstDaysAgo`. */
function addPlainBakeLogs(
  { clock, database }: Services,
  count: number,
  firstDaysAgo: number,
): void {
  for (let index = 0; index < count; index += 1) {
    const bakedAt = clock.getNow() - (firstDaysAgo + index * 4) * DAY_MS;
    saveBakeLog(database, {
      ...createEmptyBakeLog(`plain-log-${index + 1}`, bakedAt),
      title: `Loaf ${count - index}`,
      crumbRating: 5 - ((index * 7) % 4),
    });
  }
}

function addLongBakeLog({ clock, database }: Services): void {
  saveBakeLog(database, {
    ...createEmptyBakeLog('long-log', clock.getNow()),
    title: 'Grandmother’s overnight walnut, fig and rosemary celebration',
    photos: [{ fileName: 'missing.jpg', caption: 'This photo stayed on the old phone' }],
    notes: 'Sweet and nutty, with a purple crumb around the walnuts. '.repeat(6),
  });
}

export const journalScenarios: Record<string, Scenario> = {
  journal: addSampleBakeLogs,
  'journal-full': async (services) => {
    await addSampleBakeLogs(services);
    addPlainBakeLogs(services, 2, 250);
  },
  'journal-long-entry': addLongBakeLog,
  'journal-1000': (services) => addPlainBakeLogs(services, 1000, 0),
};
