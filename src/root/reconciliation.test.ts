import { buildBake, getSaturdayAt, getStep } from '@test/fixtures/bakes';
import { insertStarter } from '@test/fixtures/starters';
import { createTestServices } from '@test/testServices';

import { findBake, saveBake } from '@/db/bakeRepository';
import { updateSettings } from '@/db/settingsRepository';
import { getFinishAt } from '@/domain/bakes/bakeTimes';
import { cancelBake } from '@/domain/bakes/endStep';
import { MINUTE_MS } from '@/domain/time';
import { changeBake, delayBake } from '@/features/bakes/bakeActions';
import { requestReminderPermissionOnce } from '@/features/reminders/reminderPermission';
import { requestReconciliation, useReminderStore } from '@/features/reminders/reminderStore';
import { sendTestReminder } from '@/features/reminders/sendTestReminder';
import { getLocalization } from '@/i18n/localization';

import { waitForReconciliation } from './reconciliation';
import { startApp, stopApp } from './startApp';

afterEach(stopApp);

async function launchWithBake(services = createTestServices()) {
  saveBake(services.database, buildBake());
  startApp(services);
  await waitForReconciliation();
  return services;
}

async function listPendingTimes({ reminders }) {
  await waitForReconciliation();
  return reminders.listPending().map(({ at }) => getLocalization().formatTime(at));
}

function getReminder({ reminders }, titlePrefix: string) {
  return reminders.listPending().find(({ title }) => title.startsWith(titlePrefix));
}

/** Moves the clock to the reminder, and presses one of its buttons. */
async function respondToReminder(services, titlePrefix: string, type: string) {
  const reminder = getReminder(services, titlePrefix);
  services.clock.setNow(reminder.at + MINUTE_MS);
  await services.reminders.emit(type, reminder);
  return reminder;
}

describe('scheduling', () => {
  it('reminds at each future step start and when the bread leaves the oven', async () => {
    expect((await listPendingTimes(await launchWithBake())).join(' ')).toBe(
      '13:25 14:10 14:40 15:10 15:40 16:10 19:10 19:30 07:30 08:15 09:00',
    );
  });

  it('names the bake, gives its weights, links to it and offers Done and Delay', async () => {
    expect(getReminder(await launchWithBake(), 'Add the starter')).toMatchObject({
      title: 'Add the starter · Country loaf',
      body: 'Add 100 g starter and 10 g salt.',
      link: '/bakes/bake-1',
      actions: [
        { id: 'done', label: 'Done' },
        { id: 'delay', label: 'Delay 30 min' },
      ],
    });
  });

  it('asks for a look at the dough at the end of bulk', async () => {
    expect(getReminder(await launchWithBake(), 'Shape').body).toMatch(/^Check the dough and shape/);
  });

  it('leaves one reminder per step after two quick delays', async () => {
    const services = await launchWithBake();
    services.clock.setNow(getSaturdayAt('17:00'));
    delayBake(services, 'bake-1');
    await Promise.resolve();
    delayBake(services, 'bake-1');
    expect(await listPendingTimes(services)).toEqual(['20:10', '20:30', '08:30', '09:15', '10:00']);
  });

  it('cancels the reminders of a cancelled bake', async () => {
    const services = await launchWithBake();
    changeBake(services, 'bake-1', cancelBake);
    expect(await listPendingTimes(services)).toEqual([]);
  });

  it('reminds of the starter feeding of a planned bake', async () => {
    const services = await launchWithBake();
    const starterFeeding = { feedAt: getSaturdayAt('13:15'), seedG: 24, flourG: 48, waterG: 48 };
    const plan = { id: 'bake-2', startAt: getSaturdayAt('18:00') };
    const bake = buildBake(plan, services.clock.getNow());
    saveBake(services.database, { ...bake, starterFeeding: { ...starterFeeding, isDone: false } });
    await waitForReconciliation();
    expect(getReminder(services, 'Feed').body).toBe(
      'Feed 24 g starter with 48 g flour and 48 g water.',
    );
  });

  it('reminds of the peak and the next feeding of a starter', async () => {
    const services = createTestServices();
    startApp(services);
    insertStarter(services.database, { peakReminderOn: true, feedingReminderOn: true }, [
      { fedAt: getSaturdayAt('13:00'), hoursToPeak: null },
    ]);
    await waitForReconciliation();
    expect(services.reminders.listPending()).toMatchObject([
      { title: 'Juniper is reaching its peak', at: getSaturdayAt('18:00'), actions: [] },
      { title: 'Juniper is hungry', link: '/starters/starter-1' },
    ]);
  });

  it('keeps a reminder that an inexact alarm has yet to deliver', async () => {
    const services = await launchWithBake();
    services.clock.getNow = () => getSaturdayAt('14:30');
    services.system.emitForeground();
    expect((await listPendingTimes(services))[0]).toBe('14:10');
  });

  it('keeps the test reminder', async () => {
    const services = await launchWithBake();
    await sendTestReminder(services);
    services.system.emitForeground();
    await waitForReconciliation();
    expect(services.reminders.listPending()[0].title).toBe('Reminders are working');
  });
});

describe('rewriting', () => {
  it.each([
    [{ units: 'imperial' }, 'Add 3.53 oz starter and 0.35 oz salt.'],
    [{ language: 'zh-Hant' }, expect.stringContaining('酵種')],
  ])('follows the setting %j', async (changes, expectedBody) => {
    const services = await launchWithBake();
    updateSettings(services.database, changes);
    await waitForReconciliation();
    expect(services.reminders.listPending()[1].body).toEqual(expectedBody);
  });

  it('writes nothing after a change that affects no reminder', async () => {
    const services = await launchWithBake();
    services.reminders.schedule.mockClear();
    updateSettings(services.database, { hapticsOn: false });
    await waitForReconciliation();
    expect(services.reminders.schedule).not.toHaveBeenCalled();
  });

  it('writes every reminder again on foreground', async () => {
    const services = await launchWithBake();
    services.reminders.schedule.mockClear();
    services.system.emitForeground();
    await waitForReconciliation();
    expect(services.reminders.schedule).toHaveBeenCalledTimes(11);
  });

  it('cancels every reminder when notifications are switched off', async () => {
    const services = await launchWithBake();
    updateSettings(services.database, { notificationsOn: false });
    expect(await listPendingTimes(services)).toEqual([]);
  });
});

describe('permission', () => {
  function createServicesWithPermission(permission: string) {
    const services = createTestServices();
    services.reminders.permission = permission;
    return services;
  }

  it('schedules the running bake once the prompt is accepted', async () => {
    const services = await launchWithBake(createServicesWithPermission('undetermined'));
    await requestReminderPermissionOnce(services);
    expect(await listPendingTimes(services)).toHaveLength(11);
  });

  it('treats the denial that Android reports before any prompt as undetermined', async () => {
    await launchWithBake(createServicesWithPermission('denied'));
    expect(useReminderStore.getState().permission).toBe('undetermined');
  });

  it('prompts only once', async () => {
    const services = await launchWithBake(createServicesWithPermission('denied'));
    await requestReminderPermissionOnce(services);
    await requestReminderPermissionOnce(services);
    expect(services.reminders.requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe('actions', () => {
  it('confirms the task as on time on Done', async () => {
    const services = await launchWithBake();
    await respondToReminder(services, 'Shape', 'done');
    const shape = getStep(findBake(services.database, 'bake-1'), 'shape');
    expect(shape.actualStartAt).toBe(getSaturdayAt('19:10'));
  });

  it('has moved the reminders by the time that the Delay handler resolves', async () => {
    const services = await launchWithBake();
    await respondToReminder(services, 'Shape', 'delay');
    expect(getReminder(services, 'Shape').at).toBe(getSaturdayAt('19:40'));
  });

  it('applies a Delay that is reported twice once', async () => {
    const services = await launchWithBake();
    const reminder = await respondToReminder(services, 'Shape', 'delay');
    await services.reminders.emit('delay', reminder);
    expect(getFinishAt(findBake(services.database, 'bake-1'))).toBe(Date.parse('2027-01-10T09:30'));
  });

  it('ignores an action on a cancelled bake', async () => {
    const services = await launchWithBake();
    const reminder = getReminder(services, 'Shape');
    const { after } = changeBake(services, 'bake-1', cancelBake);
    await services.reminders.emit('delay', reminder);
    expect(findBake(services.database, 'bake-1')).toEqual(after);
  });
});

describe('failure', () => {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());

  it('schedules the other reminders when one call fails', async () => {
    const services = createTestServices();
    services.reminders.schedule.mockRejectedValueOnce(new Error('Alarm limit reached'));
    expect(await listPendingTimes(await launchWithBake(services))).toHaveLength(10);
  });

  it('schedules the failed reminders on a retry', async () => {
    const services = await launchWithBake();
    services.reminders.failure = new Error('Service unavailable');
    delayBake(services, 'bake-1');
    await waitForReconciliation();
    services.reminders.failure = null;
    requestReconciliation();
    expect((await listPendingTimes(services)).at(-1)).toBe('09:30');
  });
});
