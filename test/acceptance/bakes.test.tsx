import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/time';
import { waitForReconciliation } from '@/root/reconciliation';

import { buildBake, getSaturdayAt } from '../fixtures/bakes';
import { press, renderApp } from '../renderApp';
import { renderWithBakes } from '../renderWithBakes';

const DELAY_MS = 30 * MINUTE_MS;

it('acceptance check 1: Today shows its empty state on first launch', async () => {
  await renderApp();

  expect(screen.getByRole('heading', { name: 'No bake running' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Plan a bake' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Browse recipes' })).toBeOnTheScreen();
});

describe('acceptance check 3: Delay at step 3', () => {
  const now = getSaturdayAt('14:30');
  const bake = buildBake({}, now);
  const selectSteps = ({ steps }, state) => steps.filter((step) => step.state === state);

  it('moves all pending steps 30 minutes later', async () => {
    const { getStoredBake } = await renderWithBakes([bake], now);

    await press('Delay 30 min');

    expect(selectSteps(getStoredBake(), 'pending').map(({ startAt }) => startAt)).toEqual(
      selectSteps(bake, 'pending').map(({ startAt }) => startAt + DELAY_MS),
    );
  });

  it('moves their notifications 30 minutes later', async () => {
    const { services } = await renderWithBakes([bake], now);
    const listReminderTimes = async () => {
      await waitForReconciliation();
      return services.reminders
        .listPending()
        .map(({ at }) => at)
        .sort((first, second) => first - second);
    };
    const originalTimes = await listReminderTimes();

    await press('Delay 30 min');

    expect(originalTimes).toHaveLength(9);
    expect(await listReminderTimes()).toEqual(originalTimes.map((at) => at + DELAY_MS));
  });

  it('leaves the done steps unchanged', async () => {
    const { getStoredBake } = await renderWithBakes([bake], now);

    await press('Delay 30 min');

    expect(selectSteps(getStoredBake(), 'done')).toEqual(bake.steps.slice(0, 2));
  });
});
