import { buildSnapshot, readAllData, storeSnapshot } from '@test/fixtures/backup';
import { buildBake } from '@test/fixtures/bakes';
import { grantPro } from '@test/fixtures/entitlement';
import { press, renderApp } from '@test/renderApp';
import { createTestServices } from '@test/testServices';
import { screen } from 'expo-router/testing-library';

import { saveBake } from '@/db/bakeRepository';
import { findEntitlement } from '@/db/entitlementRepository';
import { savePermissionRequested } from '@/features/reminders/reminderPermission';

const createSource = () => storeSnapshot(createTestServices());
const openSettings = (services = createTestServices()) => renderApp(services, '/settings');

describe('Delete all data', () => {
  async function deleteAll(services) {
    await openSettings(services);
    await press('Delete all data');
    await press('Delete everything');
    return services;
  }

  it('deletes every record, setting and photo', async () => {
    const services = await deleteAll(createSource());

    expect(await readAllData(services)).toEqual(await readAllData(createTestServices()));
    expect(screen.getByText('All data deleted')).toBeOnTheScreen();
  });

  it('keeps the purchase', async () => {
    const services = await deleteAll(grantPro(createSource()));

    expect(findEntitlement(services.database).isPro).toBe(true);
  });

  it('cancels the reminders', async () => {
    const services = createTestServices();
    saveBake(services.database, buildBake());
    await openSettings(services);
    expect(services.reminders.listPending()).not.toEqual([]);

    await press('Delete all data');
    await press('Delete everything');

    expect(services.reminders.listPending()).toEqual([]);
  });

  it('leaves a denied notification permission denied', async () => {
    const services = createTestServices();
    services.reminders.permission = 'denied';
    savePermissionRequested(services.database);

    await deleteAll(services);

    expect(screen.getByText('Not allowed')).toBeOnTheScreen();
  });

  it('deletes nothing after Cancel', async () => {
    const services = await openSettings(createSource());

    await press('Delete all data');
    await press('Cancel');

    expect((await readAllData(services)).records).toEqual(buildSnapshot().records);
  });
});
