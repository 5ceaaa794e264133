import { createFakeClock } from '@test/fakes/fakeClock';
import { buildBake, getSaturdayAt, getSundayAt } from '@test/fixtures/bakes';
import { buildFeeding, insertStarter } from '@test/fixtures/starters';
import { listFeedings } from '@test/storedRecords';
import { createTestDatabase } from '@test/testDatabase';

import { findBake, saveBake } from '@/db/bakeRepository';
import { saveFeeding } from '@/db/feedingRepository';
import { deleteStarter } from '@/db/starterRepository';
import { getFeedingEventId } from '@/domain/bakes/bakeEvents';
import { getFinishAt } from '@/domain/bakes/bakeTimes';

import { confirmBakeEvent, delayBake, undoBakeChange } from './bakeActions';

const now = getSaturdayAt('08:15');

function arrangePlannedBake() {
  const services = { database: createTestDatabase(), clock: createFakeClock(now) };
  const starter = insertStarter(services.database, { flourType: 'rye' });
  const starterFeeding = {
    feedAt: getSaturdayAt('08:10'),
    seedG: 20,
    flourG: 50,
    waterG: 50,
    isDone: false,
  };
  const bake = buildBake({ starterId: starter.id, starterFeeding }, now);
  saveBake(services.database, bake);
  return { services, bake, starter };
}

describe('delayBake', () => {
  it('moves that bake only', () => {
    const { services, bake } = arrangePlannedBake();
    const otherBake = buildBake({ id: 'other' }, now);
    saveBake(services.database, otherBake);

    delayBake(services, bake.id);

    expect(getFinishAt(findBake(services.database, bake.id))).toBe(getSundayAt('09:30'));
    expect(findBake(services.database, 'other')).toEqual(otherBake);
  });

  it('returns null for a bake that does not exist', () => {
    expect(delayBake(arrangePlannedBake().services, 'unknown')).toBeNull();
  });
});

describe('undoBakeChange', () => {
  it('restores the bake', () => {
    const { services, bake } = arrangePlannedBake();

    undoBakeChange(services, delayBake(services, bake.id));

    expect(findBake(services.database, bake.id)).toEqual(bake);
  });

  it('refuses when the bake has changed again', () => {
    const { services, bake } = arrangePlannedBake();
    const firstChange = delayBake(services, bake.id);
    delayBake(services, bake.id);

    expect(undoBakeChange(services, firstChange)).toBe(false);
    expect(getFinishAt(findBake(services.database, bake.id))).toBe(getSundayAt('10:00'));
  });
});

describe('the starter feeding', () => {
  it('is logged when it is confirmed', () => {
    const { services, bake, starter } = arrangePlannedBake();

    confirmBakeEvent(services, bake.id, getFeedingEventId(bake.id));

    expect(listFeedings(services.database)).toMatchObject([
      { starterId: starter.id, fedAt: now, seedG: 20, flourG: 50, waterG: 50, flourType: 'rye' },
    ]);
  });

  it('keeps its logged time when it is confirmed again', () => {
    const { services, bake } = arrangePlannedBake();
    confirmBakeEvent(services, bake.id, getFeedingEventId(bake.id));
    services.clock.setNow(getSaturdayAt('09:00'));

    confirmBakeEvent(services, bake.id, getFeedingEventId(bake.id));

    expect(listFeedings(services.database)).toMatchObject([{ fedAt: now }]);
  });

  it('is not logged again after Feed on the starter', () => {
    const { services, bake } = arrangePlannedBake();
    saveFeeding(services.database, buildFeeding({ fedAt: getSaturdayAt('08:05') }));

    confirmBakeEvent(services, bake.id, getFeedingEventId(bake.id));

    expect(listFeedings(services.database)).toMatchObject([{ id: 'feeding-1' }]);
  });

  it('is logged after an earlier routine feeding', () => {
    const { services, bake } = arrangePlannedBake();
    saveFeeding(services.database, buildFeeding({ fedAt: getSaturdayAt('01:00') }));

    confirmBakeEvent(services, bake.id, getFeedingEventId(bake.id));

    expect(listFeedings(services.database)).toMatchObject([{ id: 'feeding-1' }, { fedAt: now }]);
  });

  it('is logged at its planned time when it is confirmed after the bake has started', () => {
    const { services, bake } = arrangePlannedBake();
    services.clock.setNow(getSaturdayAt('14:00'));

    confirmBakeEvent(services, bake.id, getFeedingEventId(bake.id));

    expect(listFeedings(services.database)).toMatchObject([{ fedAt: getSaturdayAt('08:10') }]);
  });

  it('is removed from the log by Undo', () => {
    const { services, bake } = arrangePlannedBake();

    undoBakeChange(services, confirmBakeEvent(services, bake.id, getFeedingEventId(bake.id)));

    expect(listFeedings(services.database)).toEqual([]);
  });

  it('is not logged for an archived starter', () => {
    const { services, bake } = arrangePlannedBake();
    insertStarter(services.database, { archived: true });

    confirmBakeEvent(services, bake.id, getFeedingEventId(bake.id));

    expect(listFeedings(services.database)).toEqual([]);
  });

  it('is marked done although its starter was deleted', () => {
    const { services, bake, starter } = arrangePlannedBake();
    deleteStarter(services.database, starter.id);

    confirmBakeEvent(services, bake.id, getFeedingEventId(bake.id));

    expect(findBake(services.database, bake.id)?.starterFeeding?.isDone).toBe(true);
  });
});
