import { buildFeeding, buildStarter, insertStarter } from '@test/fixtures/starters';
import { listFeedings } from '@test/storedRecords';
import { createTestDatabase } from '@test/testDatabase';

import { FreeLimitError } from '@/domain/tier';

import { listRecentFeedings, saveFeeding } from './feedingRepository';
import {
  activateStarter,
  deleteStarter,
  findStarter,
  listActiveStarters,
  saveStarter,
} from './starterRepository';

let database;

beforeEach(() => {
  database = createTestDatabase();
});

it('refuses a second active starter on the free tier', () => {
  insertStarter(database);

  expect(() => activateStarter(database, buildStarter({ id: 'second' }), false)).toThrow(
    FreeLimitError,
  );
});

it('does not count an archived starter toward the limit', () => {
  insertStarter(database, { archived: true });

  activateStarter(database, buildStarter({ id: 'second' }), false);

  expect(listActiveStarters(database).map(({ id }) => id)).toEqual(['second']);
});

it('keeps the feedings when a starter is saved again', () => {
  const starter = insertStarter(database, {}, [{}]);

  saveStarter(database, { ...starter, name: 'Barnaby' });

  expect(listFeedings(database)).toHaveLength(1);
});

it('deletes only the feedings of the deleted starter', () => {
  insertStarter(database, { id: 'first' }, [{}]);
  insertStarter(database, { id: 'second' }, [{}]);

  deleteStarter(database, 'first');

  expect(listFeedings(database).map(({ starterId }) => starterId)).toEqual(['second']);
});

it('stores a name of 40 emoji', () => {
  insertStarter(database, { name: '🍞'.repeat(40) });

  expect(findStarter(database, 'starter-1').name).toBe('🍞'.repeat(40));
});

it('sorts a backdated feeding by its time', () => {
  insertStarter(database, {}, [{ fedAt: 3000 }, { fedAt: 1000 }, { fedAt: 2000 }]);

  const times = listRecentFeedings(database, 'starter-1').map(({ fedAt }) => fedAt);

  expect(times).toEqual([3000, 2000, 1000]);
});

it('lists the later insert first when two feedings have the same time', () => {
  insertStarter(database, {}, [{ note: 'first' }, { note: 'second' }]);

  expect(listRecentFeedings(database, 'starter-1', 1)[0].note).toBe('second');
});

it('refuses a feeding without a starter', () => {
  expect(() => saveFeeding(database, buildFeeding())).toThrow();
  expect(listFeedings(database)).toEqual([]);
});
