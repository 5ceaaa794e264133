import { insertLoggedBake } from '@test/fixtures/plans';
import { createTestDatabase } from '@test/testDatabase';

import { loadPlanDefaults } from './planDefaults';
import { parsePlanParams } from './planParams';

function loadRepeatedValues(log) {
  const database = createTestDatabase();
  insertLoggedBake(database, { bake: { recipe: { hydrationPct: 82, saltPct: 2.2 } }, log });
  return loadPlanDefaults(database, parsePlanParams({ bakeLogId: 'log-2' })).values;
}

describe('Bake again', () => {
  it('takes the conditions that were corrected in the entry', () => {
    expect(loadRepeatedValues({ hydrationPct: 78, roomTempC: 21 })).toMatchObject({
      hydrationPct: 78,
      roomTempC: 21,
      saltPct: 2.2,
    });
  });

  it('takes the conditions of the bake when the entry has none', () => {
    expect(loadRepeatedValues({ hydrationPct: null, roomTempC: null })).toMatchObject({
      hydrationPct: 82,
      roomTempC: 24,
    });
  });
});
