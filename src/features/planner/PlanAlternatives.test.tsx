import { getSaturdayAt, getSundayAt } from '@test/fixtures/bakes';
import { ALL_DAY_INTERVAL, SLEEP_INTERVAL, WORK_INTERVAL } from '@test/fixtures/plans';
import { advanceTimers, fillField, press, renderApp } from '@test/renderApp';
import { createTestServices } from '@test/testServices';
import { fireEvent, screen } from 'expo-router/testing-library';

import { findLastAddedBake } from '@/db/bakeRepository';
import { updateSettings } from '@/db/settingsRepository';
import { getSettings } from '@/state/settingsStore';

import { SEARCH_DEBOUNCE_MS } from './useAlternativeSearch';

async function openPlanAt(localTime: string, unavailableIntervals = [SLEEP_INTERVAL]) {
  const services = createTestServices();
  services.clock.setNow(Date.parse(localTime));
  updateSettings(services.database, { unavailableIntervals });
  return renderApp(services, '/plan');
}

describe('a plan at 21 °C started at 19:30', () => {
  async function openEveningPlan() {
    const services = await openPlanAt('2027-01-09T19:30');
    await fillField('Room', '21');
    return services;
  }

  it('marks its conflicts before the search runs', async () => {
    await openEveningPlan();

    expect(screen.getByRole('button', { name: /2 tasks while you sleep/ })).toBeVisible();
    expect(screen.getAllByText('While you sleep')).toHaveLength(2);
    expect(screen.queryByText('Plans that fit your day')).toBeNull();
  });

  it('defers the search during a press', async () => {
    await openEveningPlan();
    fireEvent(screen.getByRole('button', { name: /^More options/ }), 'pressIn');

    await advanceTimers(3 * SEARCH_DEBOUNCE_MS);

    expect(screen.queryByText('Plans that fit your day')).toBeNull();
  });

  it('searches once the pressed control has unmounted', async () => {
    await openEveningPlan();
    fireEvent(screen.getByRole('button', { name: /^More options/ }), 'pressIn');
    await advanceTimers(SEARCH_DEBOUNCE_MS);

    await press(/^More options/);
    await advanceTimers(SEARCH_DEBOUNCE_MS);

    expect(screen.getByText('Plans that fit your day')).toBeVisible();
  });

  it('takes an alternative with one tap', async () => {
    await openEveningPlan();
    await advanceTimers(SEARCH_DEBOUNCE_MS);
    await press(/^5% starter, not 20%\s11.5 h in the fridge, not 12 h/);

    expect(screen.getByLabelText('Starter')).toHaveDisplayValue('5');
    expect(screen.getByRole('button', { name: /Nothing to do while you sleep/ })).toBeVisible();
  });

  it('returns on Undo', async () => {
    await openEveningPlan();
    await advanceTimers(SEARCH_DEBOUNCE_MS);
    await press(/^Start 11 h 30 min later/);
    await press('Undo');

    expect(screen.getByRole('button', { name: /^Mix the dough, Now/ })).toBeVisible();
    expect(screen.getByLabelText('Cold retard')).toHaveDisplayValue('12');
  });

  it('can start in spite of its conflicts', async () => {
    const { database } = await openEveningPlan();
    await press('Start');

    expect(findLastAddedBake(database).startAt).toBe(getSaturdayAt('19:30'));
  });
});

it('says so when no plan fits', async () => {
  await openPlanAt('2027-01-09T13:10', [ALL_DAY_INTERVAL]);
  await advanceTimers(SEARCH_DEBOUNCE_MS);

  expect(screen.getByText('No nearby plan fits your hours')).toBeVisible();
});

it('offers the nearest finish time when the oven steps fall in sleep hours', async () => {
  const { dateTimePicker } = await openPlanAt('2027-01-08T18:00');
  await press('Finish at', 'radio');
  dateTimePicker.open.mockResolvedValueOnce(getSundayAt('07:30'));
  await press(/^Out of the oven/);
  await advanceTimers(SEARCH_DEBOUNCE_MS);
  await press(/^Finish 1 h later/);

  expect(screen.getByRole('button', { name: /^Out of the oven, Sun 08:30/ })).toBeVisible();
});

it('says when the clocks change during the plan', async () => {
  await openPlanAt('2027-03-27T13:10');

  expect(screen.getByText(/The clocks go forward 1 h/)).toBeVisible();
});

describe('Finish at Sunday 09:00', () => {
  async function chooseFinish(localNow: string) {
    const services = await openPlanAt(localNow);
    await press('Finish at', 'radio');
    services.dateTimePicker.open.mockResolvedValueOnce(getSundayAt('09:00'));
    await press(/^Out of the oven/);
    await advanceTimers(SEARCH_DEBOUNCE_MS);
    return services;
  }

  it('plans a start on Saturday at 13:10', async () => {
    const { database } = await chooseFinish('2027-01-08T18:00');
    await press('Start');

    expect(findLastAddedBake(database)).toMatchObject({
      status: 'planned',
      startAt: getSaturdayAt('13:10'),
    });
  });

  it('gives the reason and the earliest finish when that start has passed', async () => {
    await chooseFinish('2027-01-09T15:00');

    expect(
      screen.getByText('It takes 19 h 50 min, so it would have had to start Sat 13:10.'),
    ).toBeVisible();
    expect(screen.getByRole('button', { name: /^Earliest finish: Sun 10:50/ })).toBeVisible();
  });

  it('offers a faster plan that is on time', async () => {
    const { database } = await chooseFinish('2027-01-09T15:00');
    await press(/10 h in the fridge, not 12 h/);
    await press('Start');

    expect(findLastAddedBake(database)).toMatchObject({
      startAt: getSaturdayAt('15:10'),
      targetFinishAt: getSundayAt('09:00'),
    });
  });

  it.each([
    ['Start now, ready Sun 10:50', '15:00'],
    ['I’ve already mixed it', '13:10'],
  ])('asks before a start in the past, and "%s" starts at %s', async (answer, expectedTime) => {
    const { database } = await chooseFinish('2027-01-09T15:00');
    await press('Start');
    await press(answer);

    expect(findLastAddedBake(database).startAt).toBe(getSaturdayAt(expectedTime));
  });
});

describe('sleep and away hours', () => {
  async function openEditorFromSettings() {
    const services = await renderApp(createTestServices(), '/settings');
    await press('Sleep and away hours, Sleep 23:00–07:00');
    return services;
  }

  it('update the plan that opened them', async () => {
    await openPlanAt('2027-01-09T13:10');
    await press(/Nothing to do while you sleep/);
    await press('Add away hours');
    await press('Done');
    await fillField('Cold retard', '40');

    expect(screen.getByRole('button', { name: /3 tasks while you’re out/ })).toBeVisible();
  });

  it('save a new bedtime', async () => {
    const { dateTimePicker } = await openEditorFromSettings();
    dateTimePicker.open.mockResolvedValueOnce(getSaturdayAt('00:30'));
    await press('Bedtime, 23:00');

    expect(getSettings().unavailableIntervals).toEqual([{ ...SLEEP_INTERVAL, startMinute: 30 }]);
  });

  it('save a deselected weekday', async () => {
    await openEditorFromSettings();
    await press('Sat', 'checkbox');

    expect(getSettings().unavailableIntervals[0].weekdays).toEqual([0, 1, 2, 3, 4, 5]);
  });

  it('restore a removed interval on Undo', async () => {
    await openEditorFromSettings();
    await press('Add away hours');
    await press('Remove Sleep 23:00–07:00');
    await press('Undo');

    expect(getSettings().unavailableIntervals).toEqual([SLEEP_INTERVAL, WORK_INTERVAL]);
  });
});
