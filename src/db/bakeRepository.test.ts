import { buildBake, buildFinishedBake, getSaturdayAt } from '@test/fixtures/bakes';
import { createTestDatabase } from '@test/testDatabase';

import { findBake, findLastAddedBake, listRunningBakes, saveBake } from './bakeRepository';

it('reads back a saved bake', () => {
  const database = createTestDatabase();
  const bake = buildBake();
  saveBake(database, bake);
  expect(findBake(database, bake.id)).toEqual(bake);
});

it('returns null for an unknown id', () => {
  expect(findBake(createTestDatabase(), 'unknown')).toBeNull();
});

it('lists planned and active bakes only', () => {
  const database = createTestDatabase();
  saveBake(
    database,
    buildBake({ id: 'planned', startAt: getSaturdayAt('18:00') }, getSaturdayAt('09:00')),
  );
  saveBake(database, buildBake({ id: 'active' }));
  saveBake(database, buildFinishedBake({ id: 'done' }));
  saveBake(database, { ...buildBake({ id: 'cancelled' }), status: 'cancelled' });
  expect(listRunningBakes(database).map(({ id }) => id)).toEqual(['active', 'planned']);
});

it('lists an unchanged running bake as the same object after another one changes', () => {
  const database = createTestDatabase();
  const eveningBake = buildBake({ id: 'evening', startAt: getSaturdayAt('18:00') });
  saveBake(database, buildBake({ id: 'noon' }));
  saveBake(database, eveningBake);
  const [noonBake] = listRunningBakes(database);
  saveBake(database, { ...eveningBake, roomTempC: 27 });
  expect(listRunningBakes(database)[0]).toBe(noonBake);
});

it('lists the new content of a running bake that has changed', () => {
  const database = createTestDatabase();
  saveBake(database, buildBake());
  listRunningBakes(database);
  saveBake(database, { ...buildBake(), roomTempC: 27 });
  expect(listRunningBakes(database)[0].roomTempC).toBe(27);
});

it('finds the last added bake although another starts later', () => {
  const database = createTestDatabase();
  saveBake(database, buildBake({ id: 'evening', startAt: getSaturdayAt('18:00') }));
  saveBake(database, buildBake({ id: 'morning', startAt: getSaturdayAt('08:00') }));
  expect(findLastAddedBake(database)?.id).toBe('morning');
});

it('finds the last added bake although another was changed since', () => {
  const database = createTestDatabase();
  saveBake(database, buildBake({ id: 'first' }));
  saveBake(database, buildBake({ id: 'second' }));
  saveBake(database, buildBake({ id: 'first', roomTempC: 27 }));
  expect(findLastAddedBake(database)?.id).toBe('second');
});

it('rejects an invalid bake and keeps the stored one', () => {
  const database = createTestDatabase();
  const bake = buildBake();
  saveBake(database, bake);
  expect(() => saveBake(database, { ...bake, roomTempC: 99 })).toThrow('roomTempC');
  expect(findBake(database, bake.id)).toEqual(bake);
});
