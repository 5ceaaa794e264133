import { createTestDatabase } from '@test/testDatabase';

import { bakes } from '@/db/tables/bakes';
import { storedValues } from '@/db/tables/storedValues';

function insertValue(database, key) {
  database.write([storedValues], () =>
    database.orm.insert(storedValues).values({ key, value: 1 }).run(),
  );
}

function insertDuplicateKeys(database) {
  database.write([], () => {
    insertValue(database, 'duplicate');
    insertValue(database, 'duplicate');
  });
}

it('rolls back nested writes when one fails', () => {
  const database = createTestDatabase();

  expect(() => insertDuplicateKeys(database)).toThrow();
  expect(database.orm.select().from(storedValues).all()).toEqual([]);
});

it('notifies no subscriber after a rollback', () => {
  const database = createTestDatabase();
  const listener = jest.fn();
  database.subscribe(listener);

  expect(() => insertDuplicateKeys(database)).toThrow();
  expect(listener).not.toHaveBeenCalled();
});

it('notifies subscribers once for nested writes', () => {
  const database = createTestDatabase();
  const listener = jest.fn();
  database.subscribe(listener);

  database.write([], () => ['first', 'second'].forEach((key) => insertValue(database, key)));

  expect(listener).toHaveBeenCalledTimes(1);
});

it('increases the revision of the written table only', () => {
  const database = createTestDatabase();

  insertValue(database, 'key');

  expect([database.getRevision([storedValues]), database.getRevision([bakes])]).toEqual([1, 0]);
});
