import { grantPro } from '@test/fixtures/entitlement';
import { insertStarter } from '@test/fixtures/starters';
import { advanceTimers, fillField, press, renderApp, setClock } from '@test/renderApp';
import { listFeedings } from '@test/storedRecords';
import { createTestServices } from '@test/testServices';
import { fireEvent, screen } from '@testing-library/react-native';

import { listActiveStarters, listStarters } from '@/db/starterRepository';

const SECOND_STARTER = { id: 'starter-2', name: 'Barnaby', createdAt: Date.parse('2027-01-01') };

let services;

beforeEach(() => {
  services = createTestServices();
});

describe('the form', () => {
  it('adds a starter from the invitation on Today', async () => {
    await renderApp(services);

    await press('Add your starter');
    await fillField('Name', '  老麵 🍞 ');
    await fillField('Hydration', '60');
    await press('Save');

    expect(listStarters(services.database)).toMatchObject([{ name: '老麵 🍞', hydrationPct: 60 }]);
    expect(screen.getByText('Log a first feeding')).toBeOnTheScreen();
  });

  it.each([
    ['blank', '   ', 'Please fill this in'],
    ['over-long', 'x'.repeat(41), 'Use 40 characters or fewer'],
  ])('rejects a %s name inline', async (_description, name, expectedError) => {
    await renderApp(services, '/edit-starter');

    await fillField('Name', name);
    await press('Save');

    expect(screen.getByRole('alert', { name: expectedError })).toBeOnTheScreen();
    expect(listStarters(services.database)).toEqual([]);
  });

  it('saves and closes once on a double tap', async () => {
    await renderApp(grantPro(services));
    await press(/^Starters/, 'tab');
    await press('Add');
    await fillField('Name', 'Juniper');

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await press('Save');

    expect(listStarters(services.database)).toHaveLength(1);
    expect(screen.getByRole('heading', { name: 'Starters' })).toBeOnTheScreen();
  });

  it('opens after a purchase at the free limit', async () => {
    insertStarter(services.database);
    await renderApp(services, '/starters');

    await press('Add');
    await press('Subscribe');

    expect(screen.getByRole('heading', { name: 'New starter' })).toBeOnTheScreen();
  });

  it('schedules the feeding reminder when it is switched on', async () => {
    insertStarter(services.database, {}, [{}]);
    await renderApp(services, '/edit-starter?starterId=starter-1');

    await press('When a feeding is due', 'switch');
    await press('Save');
    await advanceTimers(1000);

    expect(services.reminders.listPending()).toMatchObject([
      { at: Date.parse('2027-01-10T08:10') },
    ]);
  });
});

describe('the card on Today', () => {
  it('follows the clock from ready to not ready', async () => {
    insertStarter(services.database, {}, [{}]);
    await renderApp(services);
    expect(screen.getByText('Ready')).toBeOnTheScreen();

    await setClock(services, '2027-01-09T14:11');

    expect(screen.getByText('Not ready')).toBeOnTheScreen();
  });

  it('repeats the last feeding with one tap from launch', async () => {
    insertStarter(services.database, {}, [{ seedG: 10 }]);
    await renderApp(services);

    await press('Feed Juniper');

    expect(listFeedings(services.database)[1]).toMatchObject({
      fedAt: Date.parse('2027-01-09T13:10'),
      seedG: 10,
    });
  });

  it('logs one feeding on a double tap', async () => {
    insertStarter(services.database, {}, [{}]);
    await renderApp(services);

    await press('Feed Juniper');
    await press('Feed Juniper');

    expect(listFeedings(services.database)).toHaveLength(2);
  });

  it('removes the repeated feeding on Undo', async () => {
    insertStarter(services.database, {}, [{}]);
    await renderApp(services);

    await press('Feed Juniper');
    await press('Undo');

    expect(listFeedings(services.database)).toMatchObject([{ id: 'starter-1-feeding-1' }]);
  });

  it('opens the form for a first feeding', async () => {
    insertStarter(services.database);
    await renderApp(services);

    await press('Feed Juniper');

    expect(screen.getByRole('heading', { name: 'Log feeding' })).toBeOnTheScreen();
  });
});

it('opens a plan from a starter at its logged peak', async () => {
  insertStarter(services.database, {}, [{}]);
  await renderApp(services, '/starters');

  await press('Plan a bake');

  expect(screen.getByRole('heading', { name: 'Plan a bake' })).toBeOnTheScreen();
});

it('labels a missed feeding time as past', async () => {
  insertStarter(services.database, {}, [{}]);
  await renderApp(services, '/starters');

  await setClock(services, '2027-01-10T08:11');

  expect(screen.getByText('Was due')).toBeOnTheScreen();
});

it('says that Feed keeps a refrigerated starter in the fridge', async () => {
  insertStarter(services.database, {}, [{ storage: 'fridge' }]);
  await renderApp(services, '/starters');

  expect(screen.getByText(/^Feed repeats .* back in the fridge\./)).toBeOnTheScreen();
});

describe('after Pro lapses', () => {
  beforeEach(() => {
    insertStarter(services.database, {}, [{}]);
    insertStarter(services.database, SECOND_STARTER, [{}]);
  });

  it('offers Feed for the oldest starter only', async () => {
    await renderApp(services, '/starters');

    expect(screen.getByRole('button', { name: 'Feed Juniper' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Feed Barnaby' })).toBeNull();
  });

  it('announces the other starter as read-only', async () => {
    await renderApp(services, '/starters');

    expect(screen.getByRole('button', { name: /^Barnaby, Read-only/ })).toBeOnTheScreen();
  });

  it('makes the chosen starter writable', async () => {
    await renderApp(services, '/starters/starter-2');

    await press('Track this one instead');

    expect(screen.getByRole('button', { name: 'Log feeding' })).toBeOnTheScreen();
  });

  it('opens the paywall in place of saving a feeding to a read-only starter', async () => {
    await renderApp(services, '/log-feeding?starterId=starter-2');

    await press('Save');

    expect(screen.getByRole('heading', { name: 'Ovenward Pro' })).toBeOnTheScreen();
    expect(listFeedings(services.database)).toHaveLength(2);
  });
});

describe('archiving and deleting', () => {
  it('archives a starter', async () => {
    insertStarter(services.database);
    await renderApp(services, '/starters/starter-1');

    await press('More actions');
    await press(/^Archive/);

    expect(listActiveStarters(services.database)).toEqual([]);
  });

  it('restores a starter within the limit', async () => {
    insertStarter(services.database, { archived: true });
    await renderApp(services, '/starters/starter-1');

    await press('Restore');

    expect(listActiveStarters(services.database)).toHaveLength(1);
  });

  it('opens the paywall for a restore beyond the limit', async () => {
    insertStarter(services.database, { archived: true });
    insertStarter(services.database, SECOND_STARTER);
    await renderApp(services, '/starters/starter-1');

    await press('Restore');

    expect(screen.getByRole('heading', { name: 'Ovenward Pro' })).toBeOnTheScreen();
    expect(listActiveStarters(services.database)).toHaveLength(1);
  });

  it('deletes a starter after confirmation and returns to the list', async () => {
    insertStarter(services.database, {}, [{}]);
    await renderApp(services, '/starters');

    await press(/^Juniper, Ready/);
    await press('More actions');
    await press('Delete starter');
    await press('Delete');

    expect(screen.getByText('No starters yet')).toBeOnTheScreen();
  });
});
