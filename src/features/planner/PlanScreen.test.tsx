import { buildBake, getSaturdayAt, getSundayAt } from '@test/fixtures/bakes';
import { insertLoggedBake } from '@test/fixtures/plans';
import { insertStarter } from '@test/fixtures/starters';
import { fillField, press, renderApp, setClock } from '@test/renderApp';
import { listBakes } from '@test/storedRecords';
import { createTestServices } from '@test/testServices';
import { fireEvent, screen } from 'expo-router/testing-library';

import { findLastAddedBake, saveBake } from '@/db/bakeRepository';

async function openPlan(arrange = (_database) => {}, url = '/plan') {
  const services = createTestServices();
  arrange(services.database);
  return renderApp(services, url);
}

async function chooseStart(services, startAt) {
  services.dateTimePicker.open.mockResolvedValueOnce(startAt);
  await press(/^Mix the dough/);
}

describe('Start', () => {
  it('starts the baseline now and opens the bake, two taps from launch', async () => {
    const { database } = await renderApp();
    await press('Plan a bake');
    await press('Start');

    const [bake] = listBakes(database);
    expect(bake).toMatchObject({
      status: 'active',
      startAt: getSaturdayAt('13:10'),
      targetFinishAt: getSundayAt('09:00'),
    });
    expect(screen).toHavePathname(`/bakes/${bake.id}`);
  });

  it('uses the time of the tap when the sheet has been open for a while', async () => {
    const services = await openPlan();
    await setClock(services, '2027-01-09T13:42:30');
    await press('Start');

    expect(findLastAddedBake(services.database).startAt).toBe(getSaturdayAt('13:42'));
  });

  it('makes one bake on a double tap', async () => {
    const { database } = await openPlan();
    fireEvent.press(screen.getByRole('button', { name: 'Start' }));
    await press('Start');

    expect(listBakes(database)).toHaveLength(1);
  });

  it('asks for notification permission the first time', async () => {
    const { reminders } = await openPlan();
    reminders.permission = 'undetermined';
    await press('Start');

    expect(reminders.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('reports a failed write and keeps the typed values', async () => {
    const { database } = await openPlan();
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    await fillField('Hydration', '80');
    database.orm.run('PRAGMA query_only = ON');
    await press('Start');

    expect(screen.getByText(/That didn’t work/)).toBeVisible();
    expect(screen.getByLabelText('Hydration')).toHaveDisplayValue('80');
  });

  it('refuses a start more than 24 hours ago', async () => {
    const services = await openPlan();
    await chooseStart(services, Date.parse('2027-01-08T13:09'));
    await press('Start');

    expect(screen.getAllByText(/more than 24 h ago/)[0]).toBeVisible();
    expect(listBakes(services.database)).toEqual([]);
  });

  it('says that a bake backdated past its finish is over', async () => {
    const services = await openPlan();
    await chooseStart(services, Date.parse('2027-01-08T14:00'));
    await press('Start');

    expect(screen.getByText('Saved as a finished bake')).toBeVisible();
  });

  it('accepts a start within the last 24 hours', async () => {
    const services = await openPlan();
    await chooseStart(services, getSaturdayAt('12:00'));
    await press('Start');

    const states = findLastAddedBake(services.database).steps.map(({ state }) => state);
    expect(states.slice(0, 3)).toEqual(['done', 'done', 'current']);
  });
});

describe('fields', () => {
  it.each(['', 'abc', '120'])('hydration "%s" shows the range and starts nothing', async (text) => {
    const { database } = await openPlan();
    await fillField('Hydration', text);
    await press('Start');

    expect(screen.getByText('Enter 50% to 100%')).toBeVisible();
    expect(screen.getByLabelText('Hydration')).toHaveDisplayValue(text);
    expect(listBakes(database)).toEqual([]);
  });

  it('update the preview while another field is invalid', async () => {
    await openPlan();
    await fillField('Hydration', '7');
    await fillField('Room', '21');

    expect(screen.getByLabelText('Bulk fermentation, 14:10, 6 h 29 min')).toBeVisible();
  });

  it('propose a room proof when the retard is 0', async () => {
    await openPlan();
    await fillField('Cold retard', '0');

    expect(screen.getByLabelText('Room proof')).toHaveDisplayValue('60');
    expect(screen.getByText(/added a 60 min room proof/)).toBeVisible();
  });

  it.each([
    ['29', /sours faster than it rises/],
    ['10', /capped bulk at 14 h/],
  ])('show a note for a room at %s °C', async (text, note) => {
    await openPlan();
    await fillField('Room', text);

    expect(screen.getByText(note)).toBeVisible();
  });

  it('give the water temperature for a chosen dough temperature', async () => {
    await openPlan();
    await fillField('Dough temperature', '26');

    expect(screen.getByText('Use water at 32 °C')).toBeVisible();
  });

  it('under More options change the steps', async () => {
    await openPlan();
    await press(/^More options/);
    await fillField('Folds', '0');

    expect(screen.queryByLabelText(/^Fold 1/)).toBeNull();
  });

  it('scale by loaves', async () => {
    await openPlan();
    await press(/^Scale by loaves/);
    await fillField('How many', '3');
    await fillField('Dough for each', '600');
    await press('Scale the dough');

    expect(screen.getByLabelText('Flour')).toHaveDisplayValue('914');
    expect(screen.getByText('3 loaves · 1,801 g of dough')).toBeVisible();
  });

  it('are not discarded without a question', async () => {
    await renderApp();
    await press('Plan a bake');
    await press('Strong', 'radio');
    await press('Close');

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeVisible();
  });
});

describe('recipe', () => {
  it('is chosen by searching', async () => {
    const { database } = await openPlan();
    await press(/^Recipe: Sourdough loaf/);
    await fillField('Search recipes or ingredients', 'same-day foc');
    await press('Same-day focaccia');
    await press('Start');

    expect(findLastAddedBake(database)).toMatchObject({
      recipeId: 'same-day-focaccia',
      recipe: { retardHours: 0 },
    });
  });

  it('takes its flour weight from the link', async () => {
    await openPlan(undefined, '/plan?recipeId=country-loaf&flourG=1000');

    expect(screen.getByText('2 loaves · 1,970 g of dough')).toBeVisible();
  });

  it('falls back to a plain loaf when the link is invalid', async () => {
    await openPlan(undefined, '/plan?recipeId=deleted&flourG=abc');

    expect(screen.getByText(/That recipe is no longer here/)).toBeVisible();
    expect(screen.getByLabelText('Flour')).toHaveDisplayValue('500');
  });
});

describe('starter', () => {
  const withHealthyStarter = (database) => insertStarter(database, {}, [{}]);

  it('gives its strength from its score', async () => {
    await openPlan(withHealthyStarter);

    expect(screen.getByRole('radio', { name: 'Strong' })).toBeChecked();
    expect(screen.getByLabelText('Bulk fermentation, 14:10, 4 h 15 min')).toBeVisible();
  });

  it('can have its strength overridden', async () => {
    const { database } = await openPlan(withHealthyStarter);
    await press('Weak', 'radio');
    await press('Start');

    expect(findLastAddedBake(database)).toMatchObject({ starterId: 'starter-1', strength: 'weak' });
  });

  it('without rise data asks for the strength, with weak preselected when it is overdue', async () => {
    const feeding = { fedAt: Date.parse('2027-01-06T08:00'), riseRatio: null, hoursToPeak: null };
    await openPlan((database) => insertStarter(database, {}, [feeding]));

    expect(screen.getByText(/No rise is logged for Juniper/)).toBeVisible();
    expect(screen.getByRole('radio', { name: 'Weak' })).toBeChecked();
  });

  it('gets a feeding that peaks when bulk starts', async () => {
    const services = await openPlan(withHealthyStarter);
    await chooseStart(services, getSundayAt('13:00'));
    await press('Feed for this bake', 'switch');
    await press('Start');

    expect(findLastAddedBake(services.database).starterFeeding).toEqual({
      feedAt: getSundayAt('09:00'),
      seedG: 24,
      flourG: 48,
      waterG: 48,
      isDone: false,
    });
  });

  it('offers a later start when a feeding is too late', async () => {
    await openPlan(withHealthyStarter);
    await press('Feed for this bake', 'switch');
    await press('Feed now, start later');

    expect(screen.getByText('Feed Juniper Sat 13:10')).toBeVisible();
    expect(screen.getByRole('button', { name: /^Mix the dough, Sat 17:10/ })).toBeVisible();
  });
});

describe('earlier bakes', () => {
  it('supply the room temperature and the starter', async () => {
    await openPlan((database) => {
      insertStarter(database);
      insertStarter(database, { id: 'starter-2', name: 'Rye' });
      insertLoggedBake(database, { bake: { roomTempC: 22, starterId: 'starter-2' } });
    });

    expect(screen.getByLabelText('Room')).toHaveDisplayValue('22');
    expect(screen.getByRole('radio', { name: 'Rye' })).toBeChecked();
  });

  it('can be baked again with the same values and their notes', async () => {
    const bake = { recipe: { hydrationPct: 82 } };
    const log = { hydrationPct: 82, notes: 'Bake it darker.' };
    await openPlan(
      (database) => insertLoggedBake(database, { bake, log }),
      '/plan?bakeLogId=log-2',
    );

    expect(screen.getByLabelText('Hydration')).toHaveDisplayValue('82');
    expect(screen.getByText('Bake it darker.')).toBeVisible();
  });

  it('change bulk only once Your pace is on', async () => {
    await openPlan((database) => {
      for (const daysAgo of [2, 4, 6]) insertLoggedBake(database, { daysAgo, realBulkMin: 360 });
    });
    expect(screen.getByText('5 h 0 min')).toBeVisible();

    await press('Your pace', 'switch');

    expect(screen.getByText('6 h 0 min')).toBeVisible();
  });

  it('that need the oven at the same time get a warning', async () => {
    await openPlan((database) => saveBake(database, buildBake()));

    expect(screen.getByText('Country loaf needs it from Sun 07:30 to 09:00.')).toBeVisible();
  });
});
