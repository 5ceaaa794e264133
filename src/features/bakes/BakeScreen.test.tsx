import { buildBakeLog } from '@test/fixtures/bakeLogs';
import {
  buildBake,
  buildFinishedBake,
  getSaturdayAt,
  getStep,
  getSundayAt,
} from '@test/fixtures/bakes';
import { fillField, press } from '@test/renderApp';
import { renderWithBakes } from '@test/renderWithBakes';
import { act, screen } from 'expo-router/testing-library';

import { findBakeLogByBakeId, saveBakeLog } from '@/db/bakeLogRepository';
import { getFinishAt } from '@/domain/bakes/bakeTimes';

const BAKE_URL = '/bakes/bake-1';

/** Opens the baseline bake, run on time until `now`. */
function openBakeAt(now: number, overrides = {}) {
  return renderWithBakes([buildBake(overrides, now)], now, BAKE_URL);
}

async function selectMenuItem(name: string | RegExp) {
  await press('More actions');
  await press(name);
}

describe('the sections', () => {
  it('list the steps with their times and states', async () => {
    await openBakeAt(getSaturdayAt('15:21'));

    for (const name of [
      'Mix, 13:10, 15 min, Done',
      'Bulk fermentation, 14:10, 5 h, Current step',
      'Fold 3 of 4, 15:40',
      'Preheat to 245 °C, 07:30, 45 min',
    ]) {
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    }
  });

  it('collapse the early steps of a bake that is nearly over', async () => {
    await openBakeAt(getSundayAt('07:40'));
    expect(screen.queryByText('Mix')).toBeNull();

    await press('Show 4 earlier steps');

    expect(screen.getByText('Mix')).toBeOnTheScreen();
  });

  it('show the ingredient weights', async () => {
    await openBakeAt(getSaturdayAt('15:21'));

    await press('Ingredients', 'radio');

    expect(screen.getByText('375 g')).toBeOnTheScreen();
  });

  it('show the method of a recipe that has one', async () => {
    await openBakeAt(getSaturdayAt('15:21'), { recipe: { method: 'Mix well.\nBake dark.' } });

    await press('Method', 'radio');

    expect(screen.getByText('Bake dark.')).toBeOnTheScreen();
  });
});

describe('Mark done', () => {
  it.each([
    ['On time', '09:00'],
    ['Just now', '10:30'],
  ])('on overdue shaping, answered "%s", finishes at %s', async (answer, expectedTime) => {
    const { getStoredBake } = await renderWithBakes(
      [buildBake()],
      getSaturdayAt('21:00'),
      BAKE_URL,
    );
    await press('Mark done');

    await press(answer);

    expect(getStep(getStoredBake(), 'shape').state).toBe('done');
    expect(getFinishAt(getStoredBake())).toBe(getSundayAt(expectedTime));
  });

  it('names the new finish time before ending a wait early', async () => {
    await openBakeAt(getSaturdayAt('18:10'));

    await press('Mark done');

    expect(screen.getByText(/has 1 h to go.*ready Sun 08:00/)).toBeOnTheScreen();
  });

  it('changes nothing when the baker keeps waiting', async () => {
    const { getStoredBake } = await openBakeAt(getSaturdayAt('18:10'));
    await press('Mark done');

    await press('Keep waiting');

    expect(getStep(getStoredBake(), 'bulk').state).toBe('current');
  });

  it('finishes the bake and opens Log bake', async () => {
    const { getStoredBake } = await openBakeAt(getSundayAt('08:55'));

    await press('Mark done');

    expect(getStoredBake().status).toBe('done');
    expect(screen).toHavePathnameWithParams('/log-bake?bakeId=bake-1');
  });

  it.each([BAKE_URL, '/'])('on the last step at %s closes Log bake when undone', async (url) => {
    const now = getSundayAt('08:55');
    await renderWithBakes([buildBake({}, now)], now, url);
    await press('Mark done');

    await press('Undo');

    expect(screen).toHavePathname(BAKE_URL);
  });

  it('and Save log the bake, two taps from its last step', async () => {
    const { services } = await openBakeAt(getSundayAt('08:55'));

    await press('Mark done');
    await press('Save to journal');

    expect(findBakeLogByBakeId(services.database, 'bake-1').title).toBe('Country loaf');
  });
});

describe('a step row', () => {
  it('skips its step', async () => {
    await openBakeAt(getSaturdayAt('15:21'));
    await press(/^Cold retard, /);

    await press('Skip step');

    expect(screen.getByText('Cold retard skipped. Ready Sat 21:00.')).toBeOnTheScreen();
  });

  it('starts its step now', async () => {
    await openBakeAt(getSaturdayAt('18:10'));
    await press(/^Shape, /);

    await press('Start now');

    expect(
      screen.getByRole('button', { name: 'Shape, 18:10, 20 min, Current step' }),
    ).toBeOnTheScreen();
  });
});

describe('The kitchen changed', () => {
  it('retimes the rest of bulk', async () => {
    const { getStoredBake } = await openBakeAt(getSaturdayAt('16:10'), { roomTempC: 21 });
    await selectMenuItem(/^The kitchen changed/);
    await fillField('Room', '27');

    await press('Retime the bake');

    expect(getStep(getStoredBake(), 'shape').startAt).toBe(getSaturdayAt('18:50'));
  });

  it('refuses a temperature outside the range', async () => {
    const { getStoredBake } = await openBakeAt(getSaturdayAt('16:10'));
    await selectMenuItem(/^The kitchen changed/);
    await fillField('Room', '50');

    await press('Retime the bake');

    expect(screen.getByText('Enter 10 °C to 35 °C')).toBeOnTheScreen();
    expect(getStoredBake().roomTempC).toBe(24);
  });
});

describe('a planned bake', () => {
  it('moves to the picked time', async () => {
    const { services, getStoredBake } = await openBakeAt(getSaturdayAt('09:00'));
    services.dateTimePicker.open.mockResolvedValue(getSaturdayAt('15:00'));

    await press('Change time');

    expect(getStoredBake().startAt).toBe(getSaturdayAt('15:00'));
  });

  it('names the date of a finish that is weeks away', async () => {
    const { services } = await openBakeAt(getSaturdayAt('09:00'));
    services.dateTimePicker.open.mockResolvedValue(Date.parse('2027-01-30T13:10'));

    await press('Change time');

    expect(screen.getByText('Ready Jan 31, 09:00')).toBeOnTheScreen();
  });

  it('refuses a time more than 24 hours ago, with the reason', async () => {
    const { services } = await openBakeAt(getSaturdayAt('09:00'));
    services.dateTimePicker.open.mockResolvedValue(Date.parse('2027-01-08T08:00'));

    await press('Change time');

    expect(screen.getByText(/more than 24 h ago/)).toBeOnTheScreen();
  });

  it('starts now', async () => {
    const { getStoredBake } = await openBakeAt(getSaturdayAt('09:00'));

    await press('Start now');

    expect(getStoredBake()).toMatchObject({ status: 'active', startAt: getSaturdayAt('09:00') });
  });
});

describe('Cancel bake', () => {
  it('asks first', async () => {
    const { getStoredBake } = await openBakeAt(getSaturdayAt('15:21'));
    await selectMenuItem('Cancel bake');

    await press('Keep baking');

    expect(getStoredBake().status).toBe('active');
  });

  it('shows the cancelled state once confirmed', async () => {
    await openBakeAt(getSaturdayAt('15:21'));
    await selectMenuItem('Cancel bake');

    await press('Cancel bake');

    expect(screen.getByRole('heading', { name: 'This bake was cancelled' })).toBeOnTheScreen();
  });
});

it('promises no finish time while a step is overdue', async () => {
  await renderWithBakes([buildBake()], getSaturdayAt('21:00'), BAKE_URL);

  expect(screen.getByText('Running late')).toBeOnTheScreen();
});

it('plans the recipe of a cancelled bake again', async () => {
  const bake = { ...buildBake({ recipeId: 'country-loaf' }), status: 'cancelled' };
  await renderWithBakes([bake], getSaturdayAt('15:00'), BAKE_URL);

  await press('Plan another bake');

  expect(screen).toHavePathnameWithParams('/plan?recipeId=country-loaf');
});

it('offers to log a finished bake', async () => {
  await renderWithBakes([buildFinishedBake()], getSundayAt('10:00'), BAKE_URL);

  expect(screen.getByRole('button', { name: 'Log this bake' })).toBeOnTheScreen();
});

it('links a logged bake to its journal entry', async () => {
  const { services } = await renderWithBakes([buildFinishedBake()], getSundayAt('10:00'), BAKE_URL);
  act(() => saveBakeLog(services.database, buildBakeLog({ id: 'log-1', bakeId: 'bake-1' })));

  await press('See journal entry');

  expect(screen).toHavePathname('/journal/log-1');
});

it('says so when the bake does not exist', async () => {
  await renderWithBakes([], getSaturdayAt('15:21'), BAKE_URL);

  expect(screen.getByRole('heading', { name: 'We can’t find that bake' })).toBeOnTheScreen();
});
