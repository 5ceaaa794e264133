// Writes test/fixtures/format-N/ for the current format: a database file and its export.
// Run it with `npx tsx test/writeFormatFixtures.ts`, and never for a version that was released.
import fs from 'node:fs';
import path from 'node:path';

import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';

import { mergeSnapshot } from '@/db/backupRepository';
import { saveEntitlement } from '@/db/entitlementRepository';
import { applyMigrations } from '@/db/migrate';
import { FORMAT_VERSION } from '@/domain/backup/fileFormat';
import { serializeExportFile } from '@/domain/backup/snapshot';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { createDatabase } from '@/services/database';

import { buildSnapshot, ignoreProgress } from './fixtures/backup';
import { getSundayAt } from './fixtures/bakes';

// The builders use local times.
process.env.TZ = 'Europe/Berlin';

async function writeFormatFixtures() {
  const now = getSundayAt('18:00');
  const snapshot = { ...buildSnapshot(), settings: { ...DEFAULT_SETTINGS, theme: 'dark' } };
  const directory = path.join(__dirname, 'fixtures', `format-${FORMAT_VERSION}`);
  fs.mkdirSync(directory, { recursive: true });

  const client = new (await initSqlJs()).Database();
  const database = createDatabase(() => drizzle(client));
  applyMigrations(database.orm);
  mergeSnapshot(database, snapshot);
  saveEntitlement(database, { isPro: true, checkedAt: now, lastUsedAt: now });
  fs.writeFileSync(path.join(directory, 'database.sqlite'), client.export());

  const parts = [];
  await serializeExportFile(
    { ...snapshot, exportedAt: now },
    (text) => parts.push(text),
    ignoreProgress,
  );
  fs.writeFileSync(path.join(directory, 'export.json'), parts.join(''));
}

void writeFormatFixtures();
