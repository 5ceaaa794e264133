import { buildBakeLog } from '@test/fixtures/bakeLogs';
import { buildBake } from '@test/fixtures/bakes';
import { insertLoggedBake } from '@test/fixtures/plans';
import { createTestDatabase } from '@test/testDatabase';

import { saveBakeLog } from './bakeLogRepository';
import { saveBake } from './bakeRepository';
import { listBulkSamples } from './bulkSampleRepository';

it('compares the real bulk time with the uncalibrated formula', () => {
  const database = createTestDatabase();
  insertLoggedBake(database, { realBulkMin: 360 });
  expect(listBulkSamples(database)).toMatchObject([{ realBulkMin: 360, predictedBulkMin: 300 }]);
});

it.each([3, null])('omits a bake whose crumb rating is %s', (crumbRating) => {
  const database = createTestDatabase();
  insertLoggedBake(database, { log: { crumbRating } });
  expect(listBulkSamples(database)).toEqual([]);
});

it('omits a bake that has not finished', () => {
  const database = createTestDatabase();
  saveBake(database, buildBake());
  saveBakeLog(database, buildBakeLog({ bakeId: 'bake-1' }));
  expect(listBulkSamples(database)).toEqual([]);
});

it('returns the latest 20 samples, newest first', () => {
  const database = createTestDatabase();
  for (let daysAgo = 2; daysAgo <= 22; daysAgo += 1) insertLoggedBake(database, { daysAgo });
  const bakeIds = listBulkSamples(database).map(({ bakeId }) => bakeId);
  expect([bakeIds[0], bakeIds.at(-1)]).toEqual(['bake-2', 'bake-21']);
});
