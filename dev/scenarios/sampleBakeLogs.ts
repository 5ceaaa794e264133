import { saveBakeLog } from '@/db/bakeLogRepository';
import { saveBake } from '@/db/bakeRepository';
import type { Bake } from '@/domain/bakes/bake';
import { createBake } from '@/domain/bakes/createBake';
import type { BakeLog, Photo } from '@/domain/journal/bakeLog';
import { createBakeLogFromBake } from '@/domain/journal/bakeLogForm';
import { DAY_MS } from '@/domain/time';
import type { Services } from '@/services/services';

import { addSamplePhoto, type SamplePhoto } from './samplePhotos';
import { getCuratedRecipe } from './sampleRecipes';

interface SampleBakeLog {
  recipeId: string;
  daysAgo: number;
  overrides: Partial<BakeLog>;
  photos?: SamplePhoto[];
}

// Newest first. The ids are `sample-log-1` to `sample-log-8`; 1 and 5 make a good comparison.
const SAMPLES: SampleBakeLog[] = [
  {
    recipeId: 'country-loaf',
    daysAgo: 2,
    overrides: {
      crumbRating: 5,
      crustRating: 4,
      bulkMinutes: 330,
      notes:
        'The best yet. Custardy crumb and a gentle tang. Five more minutes with the lid off next time.',
    },
    photos: [
      { subject: 'crumb', caption: 'Cut after two hours', openness: 0.9 },
      { subject: 'loaf', caption: 'A proper ear at last', openness: 0.9 },
      { subject: 'crumb', caption: 'The heel', openness: 0.6 },
    ],
  },
  {
    recipeId: 'focaccia-barese',
    daysAgo: 6,
    overrides: { crumbRating: 4, crustRating: 5, notes: 'Gone in ten minutes.' },
  },
  {
    recipeId: 'bauernbrot',
    daysAgo: 14,
    overrides: { crumbRating: 4, crustRating: 4, notes: 'Better on the second day.' },
    photos: [{ subject: 'loaf', caption: '', openness: 0.3, isDark: true }],
  },
  { recipeId: 'classic-baguette', daysAgo: 21, overrides: { crumbRating: 3, crustRating: 3 } },
  {
    recipeId: 'country-loaf',
    daysAgo: 28,
    overrides: {
      crumbRating: 3,
      crustRating: 4,
      hydrationPct: 70,
      roomTempC: 21,
      bulkMinutes: 310,
      notes: 'Tight near the base. Shaped too early for a cold kitchen.',
    },
    photos: [
      { subject: 'crumb', caption: 'A little tight', openness: 0.2 },
      { subject: 'loaf', caption: '', openness: 0.2 },
    ],
  },
  { recipeId: 'three-seed-loaf', daysAgo: 55, overrides: { crumbRating: 3, crustRating: 2 } },
  { recipeId: 'wholemeal-tin', daysAgo: 84, overrides: { crumbRating: 3 } },
  {
    recipeId: 'country-loaf',
    daysAgo: 112,
    overrides: { crumbRating: 2, crustRating: 2, notes: 'First loaf. A fine doorstop.' },
  },
];

export function addFinishedBake(
  { clock, database }: Services,
  id: string,
  { recipeId, daysAgo, overrides }: SampleBakeLog,
): Bake {
  const curated = getCuratedRecipe(recipeId);
  // A bake can be backdated by 24 hours at most, so the retard is kept short.
  const recipe = {
    ...curated,
    hydrationPct: overrides.hydrationPct ?? curated.hydrationPct,
    retardHours: Math.min(curated.retardHours, 10),
  };
  const startAt = clock.getNow() - (daysAgo + 1) * DAY_MS;
  const roomTempC = overrides.roomTempC ?? 24;
  const bake = createBake(
    { id, recipeId, starterId: null, recipe, roomTempC, strength: 'normal', startAt },
    startAt + DAY_MS,
  );
  saveBake(database, bake);
  return bake;
}

async function addPhotos(services: Services, samples: SamplePhoto[]): Promise<Photo[]> {
  const photos: Photo[] = [];
  for (const sample of samples) {
    const fileName = await addSamplePhoto(services, sample);
    if (fileName) photos.push({ fileName, caption: sample.caption });
  }
  return photos;
}

/** Eight entries over five months, each with the finished bake that it came from. */
export async function addSampleBakeLogs(services: Services): Promise<void> {
  for (const [index, sample] of SAMPLES.entries()) {
    const id = `sample-log-${index + 1}`;
    const bake = addFinishedBake(services, `${id}-bake`, sample);
    const bakeLog = { ...createBakeLogFromBake(id, bake), ...sample.overrides };
    saveBakeLog(services.database, {
      ...bakeLog,
      photos: await addPhotos(services, sample.photos ?? []),
    });
  }
}
