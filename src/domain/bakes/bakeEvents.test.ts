import {
  buildBake,
  getSaturdayAt,
  getStep,
  getSundayAt,
  STARTER_FEEDING,
} from '@test/fixtures/bakes';

import {
  confirmEvent,
  createFinishEvent,
  getFeedingEventId,
  listUpcomingEvents,
} from './bakeEvents';
import { getFinishAt } from './bakeTimes';
import { delayRemainingSteps } from './delayBake';

describe('listUpcomingEvents', () => {
  it('lists the feeding, each step start and the finish of a planned bake', () => {
    const now = getSaturdayAt('07:00');
    const events = listUpcomingEvents(buildBake({ starterFeeding: STARTER_FEEDING }, now), now);
    expect(events.map(({ type }) => type)).toEqual([
      'feeding',
      ...Array(11).fill('stepStart'),
      'finish',
    ]);
  });

  it('keeps later events as planned while shaping is overdue', () => {
    expect(listUpcomingEvents(buildBake(), getSaturdayAt('21:00')).map(({ at }) => at)).toEqual([
      getSundayAt('07:30'),
      getSundayAt('08:15'),
      getSundayAt('09:00'),
    ]);
  });

  it('leaves out a step that had begun before a delay', () => {
    const now = getSaturdayAt('14:30');
    const bake = delayRemainingSteps(buildBake(), now);
    expect(listUpcomingEvents(bake, now)[0]?.id).toBe(getStep(bake, 'fold').id);
  });
});

describe('confirmEvent', () => {
  it('confirms the task and the earlier ones as on time', () => {
    const bake = buildBake();
    const confirmed = confirmEvent(bake, getStep(bake, 'retard').id, getSaturdayAt('19:36'));
    expect(getStep(confirmed, 'shape')).toMatchObject({
      state: 'done',
      actualStartAt: getSaturdayAt('19:10'),
    });
    expect(getStep(confirmed, 'retard').actualStartAt).toBe(getSaturdayAt('19:30'));
  });

  it('never ends a wait', () => {
    const bake = buildBake();
    const confirmed = confirmEvent(bake, getStep(bake, 'bulk').id, getSaturdayAt('18:00'));
    expect(getStep(confirmed, 'bulk').state).toBe('current');
    expect(getFinishAt(confirmed)).toBe(getSundayAt('09:00'));
  });

  it('leaves the oven heating after Done on the preheat reminder', () => {
    const bake = buildBake({}, getSaturdayAt('22:00'));
    const confirmed = confirmEvent(bake, getStep(bake, 'preheat').id, getSundayAt('07:31'));
    expect(getStep(confirmed, 'preheat').state).toBe('current');
  });

  it('does not confirm a step that a delay moved into the future', () => {
    const bake = delayRemainingSteps(buildBake(), getSaturdayAt('19:12'));
    const confirmed = confirmEvent(bake, getStep(bake, 'shape').id, getSaturdayAt('19:13'));
    expect(getStep(confirmed, 'shape').actualStartAt).toBeNull();
  });

  it('finishes the bake on the last reminder', () => {
    const bake = buildBake();
    const { id } = createFinishEvent(getStep(bake, 'bake'));
    expect(confirmEvent(bake, id, getSundayAt('09:01')).status).toBe('done');
  });

  it('marks the feeding done', () => {
    const bake = buildBake({ starterFeeding: STARTER_FEEDING }, getSaturdayAt('07:00'));
    const confirmed = confirmEvent(bake, getFeedingEventId(bake.id), getSaturdayAt('08:11'));
    expect(confirmed.starterFeeding?.isDone).toBe(true);
  });

  it('ignores an unknown id', () => {
    const bake = buildBake();
    expect(confirmEvent(bake, 'unknown', getSaturdayAt('14:12'))).toBe(bake);
  });
});
