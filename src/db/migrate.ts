import { sql } from 'drizzle-orm';

import type { Connection } from '@/services/database';

import migrations from './migrations/statements.json';

function getSchemaVersion(connection: Connection): number {
  const [row] = connection.all<{ user_version: number }>(sql`PRAGMA user_version`);
  return row?.user_version ?? 0;
}

/** Applies each outstanding migration in its own transaction. `user_version` counts them. */
export function applyMigrations(connection: Connection): void {
  const schemaVersion = getSchemaVersion(connection);
  if (schemaVersion > migrations.length) {
    throw new RangeError(
      `Database schema version ${schemaVersion} is newer than supported version ${migrations.length}`,
    );
  }
  migrations.slice(schemaVersion).forEach((statements, offset) => {
    connection.transaction(() => {
      for (const statement of statements) connection.run(sql.raw(statement));
      connection.run(sql.raw(`PRAGMA user_version = ${schemaVersion + offset + 1}`));
    });
  });
}
