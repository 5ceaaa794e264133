import { eq } from 'drizzle-orm';
import type { z } from 'zod';

import type { Database } from '@/services/database';

import { storedValues } from './tables/storedValues';

export interface StoredValueKey<Value> {
  name: string;
  schema: z.ZodType<Value, z.ZodTypeDef, unknown>;
}

export function findStoredValue<Value>(
  database: Database,
  key: StoredValueKey<Value>,
): Value | null {
  const [row] = database.orm
    .select()
    .from(storedValues)
    .where(eq(storedValues.key, key.name))
    .all();
  return row ? key.schema.parse(row.value) : null;
}

export function saveStoredValue<Value>(
  database: Database,
  key: StoredValueKey<Value>,
  value: Value,
): void {
  const row = { key: key.name, value: key.schema.parse(value) };
  database.write([storedValues], () =>
    database.orm
      .insert(storedValues)
      .values(row)
      .onConflictDoUpdate({ target: storedValues.key, set: row })
      .run(),
  );
}

export function deleteStoredValue(database: Database, key: StoredValueKey<unknown>): void {
  database.write([storedValues], () =>
    database.orm.delete(storedValues).where(eq(storedValues.key, key.name)).run(),
  );
}
