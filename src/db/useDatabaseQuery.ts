import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { useMemo, useSyncExternalStore } from 'react';

import type { Database } from '@/services/database';
import { useServices } from '@/services/ServicesProvider';

/**
 * Returns `query(database, ...parameters)`, and runs it again after a write to one of `tables`.
 * `query` and `parameters` are compared by identity: pass a module-level function, and primitives
 * or constants.
 */
export function useDatabaseQuery<QueryParameters extends unknown[], Result>(
  tables: readonly SQLiteTable[],
  query: (database: Database, ...parameters: QueryParameters) => Result,
  ...parameters: QueryParameters
): Result {
  const { database } = useServices();
  const revision = useSyncExternalStore(database.subscribe, () => database.getRevision(tables));
  const dependencies = [database, query, revision, ...parameters];
  // eslint-disable-next-line react-hooks/exhaustive-deps, react-hooks/use-memo -- The lint rules cannot follow rest parameters.
  return useMemo(() => query(database, ...parameters), dependencies);
}
