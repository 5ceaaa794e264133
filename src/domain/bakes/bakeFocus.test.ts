import {
  buildBake,
  getSaturdayAt,
  getStep,
  getSundayAt,
  STARTER_FEEDING,
} from '@test/fixtures/bakes';

import { canCheckDough, getBakeFocus, listFocusesByUrgency } from './bakeFocus';
import { delayRemainingSteps } from './delayBake';
import { cancelBake } from './endStep';

describe('getBakeFocus', () => {
  it('counts down to the mix of a planned bake', () => {
    const now = getSaturdayAt('09:00');
    expect(getBakeFocus(buildBake({}, now), now)).toMatchObject({
      status: 'planned',
      event: { type: 'stepStart', at: getSaturdayAt('13:10') },
      completableStep: null,
    });
  });

  it('shows the feeding of a planned bake as due once its time has come', () => {
    const bake = buildBake({ starterFeeding: STARTER_FEEDING }, getSaturdayAt('07:00'));
    expect(getBakeFocus(bake, getSaturdayAt('08:15'))).toMatchObject({
      status: 'due',
      event: { type: 'feeding', at: getSaturdayAt('08:10') },
    });
  });

  it.each([
    ['13:12', 'due', 'mix'],
    ['13:26', 'waiting', 'autolyse'],
    ['14:12', 'due', 'bulk'],
    ['14:25', 'waiting', 'bulk'],
    ['19:12', 'due', 'shape'],
    ['19:30', 'overdue', 'shape'],
  ])('at %s is %s on %s', (time, status, kind) => {
    expect(getBakeFocus(buildBake(), getSaturdayAt(time))).toMatchObject({
      status,
      step: { kind },
    });
  });

  it('shows a due fold with the time since which it is late', () => {
    expect(getBakeFocus(buildBake(), getSaturdayAt('14:52'))).toMatchObject({
      status: 'due',
      step: { kind: 'bulk' },
      event: { at: getSaturdayAt('14:40'), step: { kind: 'fold' } },
    });
  });

  it('counts down to the next fold and offers it to Mark done', () => {
    const now = getSaturdayAt('15:21');
    const bake = buildBake({}, now);
    const focus = getBakeFocus(bake, now);
    expect(focus?.event.at).toBe(getSaturdayAt('15:40'));
    expect(focus?.completableStep).toEqual(getStep(bake, 'fold', 2));
  });

  it('shows preheat 2 hours overdue to a baker who overslept', () => {
    const bake = buildBake({}, getSaturdayAt('22:00'));
    expect(getBakeFocus(bake, getSundayAt('09:30'))).toMatchObject({
      status: 'overdue',
      step: { kind: 'preheat' },
      event: { at: getSundayAt('07:30') },
    });
  });

  it('shows the finish as overdue once the bake time is over', () => {
    expect(getBakeFocus(buildBake({}, getSundayAt('08:40')), getSundayAt('09:02'))).toMatchObject({
      status: 'overdue',
      event: { type: 'finish', at: getSundayAt('09:00') },
    });
  });

  it('returns null for a cancelled bake', () => {
    const now = getSaturdayAt('14:00');
    expect(getBakeFocus(cancelBake(buildBake(), now), now)).toBeNull();
  });
});

describe('listFocusesByUrgency', () => {
  it('leads with the bake that needs the baker soonest', () => {
    const now = getSaturdayAt('17:00');
    const bakes = [
      buildBake({ id: 'shapes-at-19:10' }),
      buildBake({ id: 'mixes-at-18:00', startAt: getSaturdayAt('18:00') }, now),
      buildBake({ id: 'overdue', startAt: getSaturdayAt('10:00') }),
    ];
    expect(listFocusesByUrgency(bakes, now).map(({ bake }) => bake.id)).toEqual([
      'overdue',
      'mixes-at-18:00',
      'shapes-at-19:10',
    ]);
  });
});

describe('canCheckDough', () => {
  it.each([
    ['13:30', false],
    ['16:00', true],
    ['22:00', true],
  ])('at %s is %s', (time, expected) => {
    const focus = getBakeFocus(buildBake({}, getSaturdayAt(time)), getSaturdayAt(time));
    expect(focus && canCheckDough(focus)).toBe(expected);
  });

  it('stays true after a delay with shaping due', () => {
    const now = getSaturdayAt('19:12');
    const focus = getBakeFocus(delayRemainingSteps(buildBake(), now), now);
    expect(focus && canCheckDough(focus)).toBe(true);
  });
});
