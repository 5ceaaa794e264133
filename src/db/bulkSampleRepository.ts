import { and, desc, eq, gte } from 'drizzle-orm';

import { bakeSchema } from '@/domain/bakes/bake';
import { calculateRealBulkMinutes } from '@/domain/bakes/bakeTimes';
import { MIN_SAMPLE_CRUMB_RATING, type BulkSample } from '@/domain/planner/bulkCalibration';
import type { Database } from '@/services/database';

import { bakeLogs } from './tables/bakeLogs';
import { bakes } from './tables/bakes';

// A starter and a kitchen change over the years, so only recent bakes count.
const MAX_SAMPLE_COUNT = 20;

/** The latest finished bakes with a well-rated crumb and a known bulk time, newest first. */
export function listBulkSamples(database: Database): BulkSample[] {
  const rows = database.orm
    .select({ bake: bakes, title: bakeLogs.title, bakedAt: bakeLogs.bakedAt })
    .from(bakeLogs)
    // SQLite keeps the table order of a cross join, so it walks the date index and stops at the
    // limit. With an inner join it reads and sorts every finished bake.
    .crossJoin(bakes)
    .where(
      and(
        eq(bakeLogs.bakeId, bakes.id),
        eq(bakes.status, 'done'),
        gte(bakeLogs.crumbRating, MIN_SAMPLE_CRUMB_RATING),
      ),
    )
    .orderBy(desc(bakeLogs.bakedAt))
    .limit(MAX_SAMPLE_COUNT)
    .all();
  return rows.flatMap(({ title, bakedAt, ...row }) => {
    const bake = bakeSchema.parse(row.bake);
    const realBulkMin = calculateRealBulkMinutes(bake);
    if (realBulkMin === null) return [];
    return {
      bakeId: bake.id,
      title,
      bakedAt,
      realBulkMin,
      predictedBulkMin: bake.predictedBulkMin,
    };
  });
}
