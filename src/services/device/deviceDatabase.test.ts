import { buildFeeding, buildStarter } from '@test/fixtures/starters';
import initSqlJs from 'sql.js';

import { saveFeeding } from '@/db/feedingRepository';
import { applyMigrations } from '@/db/migrate';
import { findStarter, listStarters, saveStarter } from '@/db/starterRepository';

import { createDeviceDatabase } from './deviceDatabase';

const mockNative = { sqlJs: null, statementCount: 0 };

// The part of expo-sqlite that Drizzle calls, over real SQLite.
jest.mock('expo-sqlite', () => ({
  openDatabaseSync() {
    const client = new mockNative.sqlJs.Database();
    function prepareSync(source) {
      mockNative.statementCount++;
      const statement = client.prepare(source);
      function execute(parameters, readRow) {
        const rows = [];
        statement.bind(parameters);
        while (statement.step()) rows.push(readRow());
        return { getAllSync: () => rows };
      }
      return {
        executeSync: (parameters) => execute(parameters, () => statement.getAsObject()),
        executeForRawResultSync: (parameters) => execute(parameters, () => statement.get()),
      };
    }
    return { execSync: (source) => client.exec(source), prepareSync };
  },
}));

let database;

beforeEach(async () => {
  mockNative.sqlJs ??= await initSqlJs();
  database = createDeviceDatabase();
  applyMigrations(database.orm);
  saveStarter(database, buildStarter({ id: 'first' }));
});

it('prepares no further statement for a repeated query', () => {
  findStarter(database, 'first');
  const { statementCount } = mockNative;

  findStarter(database, 'second');

  expect(mockNative.statementCount).toBe(statementCount);
});

it('binds new parameters to a reused statement', () => {
  saveStarter(database, buildStarter({ id: 'second' }));

  expect(['first', 'second'].map((id) => findStarter(database, id).id)).toEqual([
    'first',
    'second',
  ]);
});

it('keeps the data when the migrations run again', () => {
  applyMigrations(database.orm);

  expect(listStarters(database)).toHaveLength(1);
});

it('enforces foreign keys', () => {
  expect(() => saveFeeding(database, buildFeeding({ starterId: 'missing' }))).toThrow(
    'FOREIGN KEY',
  );
});
