import { setImmediate as flushPromises } from 'node:timers/promises';

import { grantPro } from '@test/fixtures/entitlement';
import { createTestServices, TEST_NOW } from '@test/testServices';

import { findEntitlement } from '@/db/entitlementRepository';
import { DAY_MS } from '@/domain/time';

import { getIsPro, recordEntitlement, startEntitlementSync } from './entitlementStore';

async function launchApp(services) {
  startEntitlementSync(services);
  await flushPromises();
  return services;
}

async function returnToForeground(services, elapsedMs = 0) {
  services.clock.setNow(TEST_NOW + elapsedMs);
  services.system.emitForeground();
  await flushPromises();
}

it('is free on a fresh install', async () => {
  await launchApp(createTestServices());

  expect(getIsPro()).toBe(false);
});

it('finds an active subscription at launch', async () => {
  const services = createTestServices();
  services.billing.setSubscribed(true);

  await launchApp(services);

  expect(getIsPro()).toBe(true);
});

it('uses the cache before the store answers', async () => {
  const services = grantPro(createTestServices());
  await launchApp(createTestServices());
  services.billing.availability = 'unresponsive';

  startEntitlementSync(services);

  expect(getIsPro()).toBe(true);
});

it('renews checkedAt on foreground', async () => {
  const services = await launchApp(grantPro(createTestServices()));

  await returnToForeground(services, 30 * DAY_MS);

  expect(findEntitlement(services.database).checkedAt).toBe(TEST_NOW + 30 * DAY_MS);
});

it('ends Pro when the store reports a refund', async () => {
  const services = await launchApp(grantPro(createTestServices()));

  services.billing.setSubscribed(false);
  await flushPromises();

  expect(getIsPro()).toBe(false);
});

it('keeps Pro when the query fails', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const services = grantPro(createTestServices());
  services.billing.availability = 'unavailable';

  await launchApp(services);

  expect(getIsPro()).toBe(true);
});

it('discards an answer that a purchase has superseded', async () => {
  const services = createTestServices();
  let resolveQuery;
  services.billing.isPro = () => new Promise((resolve) => (resolveQuery = resolve));
  await launchApp(services);
  recordEntitlement(services, true);

  resolveQuery(false);
  await flushPromises();

  expect(getIsPro()).toBe(true);
});

it('unlocks Pro even when the cache cannot be written', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const services = await launchApp(createTestServices());
  services.database.orm.run('PRAGMA query_only = ON');

  recordEntitlement(services, true);

  expect(getIsPro()).toBe(true);
});

it('keeps Pro on an offline foreground when the cache could not be written', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const services = await launchApp(createTestServices());
  services.database.orm.run('PRAGMA query_only = ON');
  recordEntitlement(services, true);
  services.network.isConnected = false;

  await returnToForeground(services);

  expect(getIsPro()).toBe(true);
});

describe('offline', () => {
  let services;

  beforeEach(async () => {
    services = await launchApp(grantPro(createTestServices()));
    services.network.isConnected = false;
  });

  it('keeps Pro for 7 days', async () => {
    await returnToForeground(services, 7 * DAY_MS);

    expect(getIsPro()).toBe(true);
  });

  it('ends Pro after 7 days', async () => {
    await returnToForeground(services, 7 * DAY_MS + 1);

    expect(getIsPro()).toBe(false);
  });

  it('does not renew checkedAt from an answer that the store has cached', async () => {
    services.billing.isPro = async () => true;

    await returnToForeground(services, DAY_MS);

    expect(findEntitlement(services.database).checkedAt).toBe(TEST_NOW);
  });

  it('does not regain Pro from a restart with the clock set backward', async () => {
    await returnToForeground(services, 8 * DAY_MS);
    services.clock.setNow(TEST_NOW);

    await launchApp(services);

    expect(getIsPro()).toBe(false);
  });

  it('regains Pro on the first foreground with a connection', async () => {
    await returnToForeground(services, 8 * DAY_MS);
    services.network.isConnected = true;

    await returnToForeground(services, 9 * DAY_MS);

    expect(getIsPro()).toBe(true);
  });
});
