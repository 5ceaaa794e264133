import { buildBake, getSaturdayAt, getStep, getSundayAt } from '@test/fixtures/bakes';
import { grantPro } from '@test/fixtures/entitlement';
import { insertStarter } from '@test/fixtures/starters';
import { createTestServices } from '@test/testServices';
import fc from 'fast-check';

import { findBake, saveBake } from '@/db/bakeRepository';
import { updateSettings } from '@/db/settingsRepository';
import { cancelBake, markStepDone, skipStep } from '@/domain/bakes/endStep';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { changeBake, delayBake } from '@/features/bakes/bakeActions';
import { getLocalization } from '@/i18n/localization';
import { waitForReconciliation } from '@/root/reconciliation';
import { startApp, stopApp } from '@/root/startApp';
import { recordEntitlement } from '@/state/entitlementStore';

import { buildWidgetTimeline, getWidgetState } from './widgetTimeline';

afterEach(stopApp);

/** Launches at `now` with the baseline bake, whose earlier steps ran on time. */
function launchWithBake(now: number, services = createTestServices()) {
  services.clock.setNow(now);
  saveBake(services.database, buildBake({}, now));
  startApp(services);
  return services;
}

async function getPublication({ widgets }) {
  await waitForReconciliation();
  return widgets.lastPublication;
}

async function getContent(services) {
  return (await getPublication(services)).timeline[0].content;
}

async function listEntries(services) {
  const { formatTime } = getLocalization();
  const { timeline } = await getPublication(services);
  return timeline.map(({ at, content }) => `${formatTime(at)} ${content.summary}`);
}

describe('a running bake', () => {
  it('counts down to the next event and lists the later ones', async () => {
    expect(await getContent(launchWithBake(getSaturdayAt('17:00')))).toMatchObject({
      subject: 'Country loaf',
      title: 'Bulk fermentation',
      value: '19:10',
      valueCaption: 'Shape',
      countdown: {
        startAt: getSaturdayAt('16:10'),
        endAt: getSaturdayAt('19:10'),
        caption: 'until shaping',
      },
      rows: [
        { label: 'Into the fridge', time: '19:30' },
        { label: 'Preheat to 245 °C', time: 'Sun 07:30' },
        { label: 'Load the oven', time: 'Sun 08:15' },
      ],
      link: '/bakes/bake-1',
      isLive: true,
    });
  });

  it('has an entry for each change up to the end of the bake', async () => {
    expect(await listEntries(launchWithBake(getSaturdayAt('17:00')))).toEqual([
      '17:00 Shape · 19:10',
      '19:10 Shape · Now',
      '19:30 Shape · Overdue',
      '07:30 Shape · Overdue',
      '08:15 Shape · Overdue',
      '09:00 Shape · Overdue',
    ]);
  });

  it('has only the current and the next entry on Android', async () => {
    const services = createTestServices();
    services.widgets.platform = 'android';
    expect(await listEntries(launchWithBake(getSaturdayAt('17:00'), services))).toEqual([
      '17:00 Shape · 19:10',
      '19:10 Shape · Now',
    ]);
  });

  it('names the day of an event after midnight', async () => {
    expect(await getContent(launchWithBake(getSaturdayAt('22:00')))).toMatchObject({
      value: '07:30',
      valueCaption: 'Sun · Preheat to 245 °C',
    });
  });

  it('follows a delay', async () => {
    const services = launchWithBake(getSaturdayAt('17:00'));
    await waitForReconciliation();
    delayBake(services, 'bake-1');
    expect((await listEntries(services)).slice(0, 2)).toEqual([
      '17:00 Shape · 19:40',
      '19:40 Shape · Now',
    ]);
  });

  it('follows Mark done', async () => {
    const services = launchWithBake(getSaturdayAt('13:10'));
    changeBake(services, 'bake-1', (bake, now) => markStepDone(bake, getStep(bake, 'mix').id, now));
    expect((await getContent(services)).summary).toBe('Add the starter · 13:55');
  });

  it('follows a skip', async () => {
    const services = launchWithBake(getSaturdayAt('22:00'));
    changeBake(services, 'bake-1', (bake, now) => skipStep(bake, getStep(bake, 'retard').id, now));
    expect((await getContent(services)).summary).toBe('Preheat to 245 °C · Now');
  });

  it('is replaced by the invitation when it is cancelled', async () => {
    const services = launchWithBake(getSaturdayAt('17:00'));
    changeBake(services, 'bake-1', cancelBake);
    expect((await getPublication(services)).timeline).toMatchObject([
      { content: { title: 'No bake running', link: '/plan', isLive: false } },
    ]);
  });

  it('shows the more urgent of two bakes, and counts the other', async () => {
    const services = launchWithBake(getSaturdayAt('17:00'));
    const plan = { id: 'bake-2', startAt: getSaturdayAt('18:00'), recipe: { title: 'Focaccia' } };
    saveBake(services.database, buildBake(plan, getSaturdayAt('17:00')));
    const { timeline } = await getPublication(services);
    const getSubjectAt = (time) =>
      timeline.findLast(({ at }) => at <= getSaturdayAt(time)).content.subject;
    expect(['17:00', '19:20'].map(getSubjectAt)).toEqual(['Focaccia +1', 'Country loaf +1']);
  });

  it('follows a language change', async () => {
    const services = launchWithBake(getSaturdayAt('17:00'));
    await waitForReconciliation();
    updateSettings(services.database, { language: 'zh-Hant' });
    expect((await getContent(services)).title).toBe('基礎發酵');
  });

  it('follows the clock format on foreground', async () => {
    const services = launchWithBake(getSaturdayAt('17:00'));
    services.system.preferences = { ...services.system.preferences, uses24HourClock: false };
    services.system.emitForeground();
    expect((await getContent(services)).value).toMatch(/^7:10\sPM$/);
  });

  it('is published again when the clock reaches the next entry', async () => {
    const services = launchWithBake(getSundayAt('08:45'));
    await waitForReconciliation();
    services.clock.setNow(getSundayAt('09:00'));
    expect((await getContent(services)).title).toBe('Out of the oven');
  });

  it.each([
    [8, true],
    [9, false],
  ])('planned %i hours ahead has isLive %s', async (hours, isLive) => {
    const services = launchWithBake(getSaturdayAt('13:10') - hours * HOUR_MS);
    expect((await getContent(services)).isLive).toBe(isLive);
  });

  it('is delayed even when the widgets fail', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const services = launchWithBake(getSaturdayAt('17:00'));
    services.widgets.publish.mockRejectedValue(new Error('App Group unavailable'));
    delayBake(services, 'bake-1');
    await waitForReconciliation();
    const shape = getStep(findBake(services.database, 'bake-1'), 'shape');
    expect([shape.startAt, services.reminders.listPending()[0].at]).toEqual([
      getSaturdayAt('19:40'),
      getSaturdayAt('19:40'),
    ]);
  });
});

describe('without a bake', () => {
  function launchWithStarter(feedings) {
    const services = createTestServices();
    insertStarter(services.database, {}, feedings);
    startApp(services);
    return services;
  }

  it('has an entry for each phase of the starter', async () => {
    expect(await listEntries(launchWithStarter([{ fedAt: getSaturdayAt('12:00') }]))).toEqual([
      '13:10 Juniper · Rising',
      '16:00 Juniper · At peak',
      '18:00 Juniper · Past peak',
      '12:00 Juniper · Hungry',
    ]);
  });

  it('links to a starter that has no feeding yet', async () => {
    expect(await getContent(launchWithStarter([]))).toMatchObject({
      title: 'Log a first feeding',
      link: '/starters/starter-1',
    });
  });
});

describe('the Lock Screen', () => {
  const launchAsPro = () => launchWithBake(getSaturdayAt('17:00'), grantPro(createTestServices()));

  it('is unlocked for a Pro baker', async () => {
    expect((await getPublication(launchAsPro())).lockedContent).toBeNull();
  });

  it('leads to the paywall once Pro lapses', async () => {
    const services = launchAsPro();
    await waitForReconciliation();
    recordEntitlement(services, false);
    expect((await getPublication(services)).lockedContent).toMatchObject({
      title: 'Unlock with Pro',
      link: '/paywall?reason=lockScreenWidgets',
    });
  });
});

describe('for any bakes', () => {
  const now = getSaturdayAt('13:10');
  const sourceArbitrary = fc
    .array(fc.integer({ min: -1100, max: 600 }), { minLength: 1, maxLength: 3 })
    .map((offsets) => ({
      starter: null,
      bakes: offsets.map((minutes, index) =>
        buildBake({ id: `bake-${index}`, startAt: now + minutes * MINUTE_MS }, now),
      ),
    }));
  const options = { seed: 20270109, numRuns: 40 };

  it('the entry at any instant shows what a publication at that instant would', () => {
    const selectState = ({ link, title, countdown }) => [link, title, countdown?.endAt];
    const property = fc.property(sourceArbitrary, fc.nat(DAY_MS), (source, elapsedMs) => {
      const timeline = buildWidgetTimeline(getLocalization(), source, now);
      const { content } = timeline.findLast(({ at }) => at <= now + elapsedMs);
      const expectedContent = getWidgetState(getLocalization(), source, now + elapsedMs).content;
      expect(selectState(content)).toEqual(selectState(expectedContent));
    });
    fc.assert(property, options);
  });

  it('no entry holds null or undefined, which UserDefaults rejects', () => {
    const property = fc.property(sourceArbitrary, (source) => {
      const timeline = buildWidgetTimeline(getLocalization(), source, now);
      const json = JSON.stringify(timeline, (_key, value) => value ?? null);
      expect(json).not.toContain('null');
    });
    fc.assert(property, options);
  });
});
