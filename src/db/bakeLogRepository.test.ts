import { addBakeLogs, buildBakeLog } from '@test/fixtures/bakeLogs';
import { buildBake, buildFinishedBake } from '@test/fixtures/bakes';
import { createTestDatabase } from '@test/testDatabase';

import { FreeLimitError } from '@/domain/tier';

import {
  countBakeLogs,
  deleteBakeLog,
  findBakeLog,
  findPreviousBakeLog,
  getMonthSummary,
  listRecentBakeLogs,
  listUnloggedBakes,
  saveBakeLog,
  saveBakeLogWithinLimit,
} from './bakeLogRepository';
import { saveBake } from './bakeRepository';

const JANUARY_START_AT = Date.parse('2027-01-01T00:00');

let database;

beforeEach(() => {
  database = createTestDatabase();
});

it('reads back what was saved', () => {
  const bakeLog = buildBakeLog({ photos: [{ fileName: 'a.jpg', caption: '老面' }] });

  saveBakeLog(database, bakeLog);

  expect(findBakeLog(database, 'log-1')).toEqual(bakeLog);
});

it.each([
  ['a rating of 6', { crumbRating: 6 }],
  ['a path as a photo name', { photos: [{ fileName: '../a.jpg', caption: '' }] }],
  ['seven photos', { photos: Array(7).fill({ fileName: 'a.jpg', caption: '' }) }],
])('rejects %s', (_, overrides) => {
  expect(() => saveBakeLog(database, buildBakeLog(overrides))).toThrow();
  expect(countBakeLogs(database)).toBe(0);
});

describe('the free limit', () => {
  const newEntry = buildBakeLog({ id: 'new' });

  it('blocks an eleventh entry', () => {
    addBakeLogs(database, 10);

    expect(() => saveBakeLogWithinLimit(database, newEntry, false)).toThrow(FreeLimitError);
  });

  it('does not apply to Pro', () => {
    addBakeLogs(database, 10);

    saveBakeLogWithinLimit(database, newEntry, true);

    expect(countBakeLogs(database)).toBe(11);
  });

  it('allows an entry after a deletion', () => {
    addBakeLogs(database, 10);
    deleteBakeLog(database, 'log-1');

    saveBakeLogWithinLimit(database, newEntry, false);

    expect(countBakeLogs(database)).toBe(10);
  });

  it('allows an edit after Pro has lapsed', () => {
    addBakeLogs(database, 12);

    saveBakeLogWithinLimit(database, buildBakeLog({ notes: 'Edited' }), false);

    expect(findBakeLog(database, 'log-1').notes).toBe('Edited');
  });
});

describe('a month summary', () => {
  it('skips missing ratings in the average', () => {
    [5, 4, null].forEach((crumbRating, index) =>
      saveBakeLog(database, buildBakeLog({ id: `log-${index}`, crumbRating })),
    );

    expect(getMonthSummary(database, JANUARY_START_AT)).toMatchObject({
      bakeCount: 3,
      averageCrumb: 4.5,
    });
  });

  it('has no average without a rating', () => {
    saveBakeLog(database, buildBakeLog({ crumbRating: null }));

    expect(getMonthSummary(database, JANUARY_START_AT).averageCrumb).toBeNull();
  });

  it('ends at local midnight', () => {
    for (const time of ['2027-01-31T23:59', '2027-02-01T00:00']) {
      saveBakeLog(database, buildBakeLog({ id: time, bakedAt: Date.parse(time) }));
    }

    expect(getMonthSummary(database, JANUARY_START_AT).bakeCount).toBe(1);
  });
});

it('lists the newest entries first', () => {
  addBakeLogs(database, 5);

  expect(listRecentBakeLogs(database, 2).map(({ id }) => id)).toEqual(['log-1', 'log-2']);
});

it('finds the previous entry with the same title', () => {
  const [latest] = addBakeLogs(database, 3, { title: 'Miche' });

  expect(findPreviousBakeLog(database, 'Miche', latest.bakedAt).id).toBe('log-2');
});

it('lists only finished bakes without an entry as unlogged', () => {
  saveBake(database, buildBake({ id: 'running' }));
  saveBake(database, buildFinishedBake({ id: 'logged' }));
  saveBake(database, buildFinishedBake({ id: 'unlogged' }));
  saveBakeLog(database, buildBakeLog({ bakeId: 'logged' }));

  expect(listUnloggedBakes(database, 5).map(({ id }) => id)).toEqual(['unlogged']);
});

it('leaves out an unlogged bake that started before minStartAt', () => {
  const bake = buildFinishedBake();
  saveBake(database, bake);

  expect(listUnloggedBakes(database, 5, bake.startAt + 1)).toEqual([]);
});
