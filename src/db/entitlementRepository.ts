import { entitlementSchema, type Entitlement } from '@/domain/entitlement';
import type { Database } from '@/services/database';

import { findStoredValue, saveStoredValue, type StoredValueKey } from './storedValueRepository';

const ENTITLEMENT_KEY: StoredValueKey<Entitlement> = {
  name: 'entitlement',
  schema: entitlementSchema,
};

export function findEntitlement(database: Database): Entitlement | null {
  return findStoredValue(database, ENTITLEMENT_KEY);
}

export function saveEntitlement(database: Database, entitlement: Entitlement): void {
  saveStoredValue(database, ENTITLEMENT_KEY, entitlement);
}
