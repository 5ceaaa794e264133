import { buildBake, getSaturdayAt } from '@test/fixtures/bakes';
import { advanceTimers, press, renderApp } from '@test/renderApp';
import { createTestServices } from '@test/testServices';
import { act, screen } from 'expo-router/testing-library';

import { saveBake } from '@/db/bakeRepository';
import { waitForReconciliation } from '@/root/reconciliation';
import { startApp } from '@/root/startApp';

import { savePermissionRequested } from './reminderPermission';
import { useReminderStore } from './reminderStore';

function createServicesWithBake(permission = 'granted') {
  const services = createTestServices();
  services.clock.setNow(getSaturdayAt('17:00'));
  saveBake(services.database, buildBake({}, getSaturdayAt('17:00')));
  services.reminders.permission = permission;
  if (permission !== 'undetermined') savePermissionRequested(services.database);
  return services;
}

async function returnToForeground(services) {
  act(() => services.system.emitForeground());
  await advanceTimers();
}

describe('the reminder banner', () => {
  it('is hidden on a first launch on Android, which reports a denial', async () => {
    const services = createTestServices();
    services.reminders.permission = 'denied';
    await renderApp(services);
    expect(useReminderStore.getState().permission).toBe('undetermined');
    expect(screen.queryByText('Reminders are off')).toBeNull();
  });

  it('links to the settings when permission is denied', async () => {
    const services = await renderApp(createServicesWithBake('denied'));
    expect(screen.getByText('Reminders are off')).toBeOnTheScreen();
    await press('Open settings');
    expect(services.system.openAppSettings).toHaveBeenCalled();
  });

  it('is hidden after a return to the foreground with permission granted', async () => {
    const services = await renderApp(createServicesWithBake('denied'));
    services.reminders.permission = 'granted';
    await returnToForeground(services);
    expect(screen.queryByText('Reminders are off')).toBeNull();
    expect(services.reminders.listPending()).toHaveLength(5);
  });

  it('links to the exact alarm setting', async () => {
    const services = await renderApp(createServicesWithBake('inexact'));
    await press('Allow on-time reminders');
    expect(services.reminders.requestPermission).toHaveBeenCalledWith('exactAlarms');
  });

  it('offers the prompt for a bake restored from a backup', async () => {
    const services = await renderApp(createServicesWithBake('undetermined'));
    await press('Turn on reminders');
    expect(services.reminders.listPending()).toHaveLength(5);
  });

  it('shows a failed update after a delay, and retries it', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const services = await renderApp(createServicesWithBake());
    services.reminders.failure = new Error('Service unavailable');
    await press(/^Delay 30 min/);
    expect(screen.getByText('Reminders didn’t update')).toBeOnTheScreen();
    services.reminders.failure = null;
    await press('Try again');
    expect(services.reminders.listPending()[0].at).toBe(getSaturdayAt('19:40'));
  });
});

describe('a tapped reminder', () => {
  it('opens its bake', async () => {
    const { reminders } = await renderApp(createServicesWithBake());
    await act(() => reminders.emit('open', reminders.listPending()[0]));
    expect(screen).toHavePathname('/bakes/bake-1');
  });

  it('opens its bake on a cold start', async () => {
    const services = createServicesWithBake();
    startApp(services);
    await waitForReconciliation();
    await services.reminders.emit('open', services.reminders.listPending()[0]);
    await renderApp(services);
    expect(screen).toHavePathname('/bakes/bake-1');
  });

  it('explains a bake that no longer exists', async () => {
    const { reminders } = await renderApp();
    await act(() => reminders.emit('open', { link: '/bakes/deleted' }));
    expect(screen.getByText('We can’t find that bake')).toBeOnTheScreen();
  });
});

describe('the reminder settings', () => {
  it('show the permission status', async () => {
    await renderApp(createServicesWithBake('inexact'), '/settings');
    expect(screen.getByText('Allowed, but may be late')).toBeOnTheScreen();
  });

  it('switch the reminders off', async () => {
    const services = await renderApp(createServicesWithBake(), '/settings');
    await press('Notifications', 'switch');
    expect(services.reminders.listPending()).toEqual([]);
  });

  it('send a test reminder', async () => {
    const services = await renderApp(createTestServices(), '/settings');
    await press('Send a test reminder');
    expect(services.reminders.listPending()).toMatchObject([{ title: 'Reminders are working' }]);
  });

  it('say why a test reminder cannot be sent', async () => {
    await renderApp(createServicesWithBake('denied'), '/settings');
    await press('Send a test reminder');
    expect(screen.getByText(/isn’t allowing notifications/)).toBeOnTheScreen();
  });
});
