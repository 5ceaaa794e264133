import { openTestConnection } from '@test/testDatabase';
import { readMigrationFiles } from 'drizzle-orm/migrator';

import { applyMigrations } from './migrate';
import migrations from './migrations/statements.json';

it('bundles the generated SQL migrations', () => {
  const generated = readMigrationFiles({ migrationsFolder: 'src/db/migrations' });

  expect(migrations).toEqual(generated.map(({ sql }) => sql.map((statement) => statement.trim())));
});

it('applies each migration once', () => {
  const connection = openTestConnection();

  applyMigrations(connection);
  applyMigrations(connection);

  expect(connection.all('PRAGMA user_version')).toEqual([{ user_version: migrations.length }]);
});

it('rejects a database from a newer release', () => {
  const connection = openTestConnection();
  connection.run('PRAGMA user_version = 999');

  expect(() => applyMigrations(connection)).toThrow('schema version 999 is newer');
});

it('rolls back a migration that fails part-way', () => {
  const connection = openTestConnection();
  connection.run('CREATE TABLE stored_values (conflicting integer)');

  expect(() => applyMigrations(connection)).toThrow();
  expect(connection.all('SELECT name FROM sqlite_master')).toEqual([{ name: 'stored_values' }]);
});
