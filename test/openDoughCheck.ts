import { saveBake } from '@/db/bakeRepository';
import { listDoughChecksOfBake } from '@/db/doughCheckRepository';
import { saveStoredValue } from '@/db/storedValueRepository';
import { UPLOAD_CONSENT_KEY } from '@/features/doughCheck/uploadConsent';

import { buildBake, getSaturdayAt } from './fixtures/bakes';
import { grantPro } from './fixtures/entitlement';
import { advanceTimers, press, renderApp } from './renderApp';
import { createTestServices } from './testServices';

const CHECK_TIME = getSaturdayAt('18:40');

/** A free install whose bake `bake-1` is at 90% of bulk. */
export function createServicesInBulk() {
  const services = createTestServices();
  services.clock.setNow(CHECK_TIME);
  saveBake(services.database, buildBake({}, CHECK_TIME));
  jest.spyOn(services.doughCheckClient, 'analyzePhoto');
  return services;
}

/** Launches the app with Pro and opens the dough check of `bake-1`. */
export async function openDoughCheck({ mode = 'perfect', hasConsent = true } = {}) {
  const services = grantPro(createServicesInBulk());
  services.doughCheckClient.mode = mode;
  saveStoredValue(services.database, UPLOAD_CONSENT_KEY, hasConsent);
  await renderApp(services, '/bakes/bake-1');
  await press('Check dough');
  return services;
}

export async function submitPhoto() {
  await press('Take photo');
  await advanceTimers(1000);
}

export function listChecks({ database }) {
  return listDoughChecksOfBake(database, 'bake-1');
}
