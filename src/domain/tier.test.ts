import fc from 'fast-check';

import {
  assertCanCreate,
  canCreate,
  findFreeStarterId,
  FreeLimitError,
  isStarterWritable,
} from './tier';

describe.each([
  ['recipes', 5],
  ['bakeLogs', 10],
  ['starters', 1],
])('the limit on %s', (resource, limit) => {
  it('allows the last free record', () => {
    expect(canCreate(resource, limit - 1, false)).toBe(true);
  });

  it('blocks a record beyond the limit', () => {
    expect(canCreate(resource, limit, false)).toBe(false);
  });

  it('blocks a record when a lapse left more than the limit', () => {
    expect(canCreate(resource, limit + 3, false)).toBe(false);
  });

  it('does not apply to Pro', () => {
    expect(canCreate(resource, 10_000, true)).toBe(true);
  });
});

describe('assertCanCreate', () => {
  it('throws a FreeLimitError at the limit', () => {
    expect(() => assertCanCreate('recipes', 5, false)).toThrow(FreeLimitError);
  });

  it('names the resource in the error', () => {
    expect(() => assertCanCreate('bakeLogs', 10, false)).toThrow(
      expect.objectContaining({ resource: 'bakeLogs' }),
    );
  });

  it('returns below the limit', () => {
    expect(() => assertCanCreate('recipes', 4, false)).not.toThrow();
  });
});

describe('the writable starter after a lapse', () => {
  const starters = [
    { id: 'newest', createdAt: 3, archived: false },
    { id: 'archived', createdAt: 1, archived: true },
    { id: 'oldest', createdAt: 2, archived: false },
  ];

  it('defaults to the oldest unarchived starter', () => {
    expect(findFreeStarterId(starters, null)).toBe('oldest');
  });

  it('follows the choice', () => {
    expect(findFreeStarterId(starters, 'newest')).toBe('newest');
  });

  it.each(['archived', 'deleted'])('ignores a choice that has been %s', (chosenId) => {
    expect(findFreeStarterId(starters, chosenId)).toBe('oldest');
  });

  it('does not restrict Pro', () => {
    expect(isStarterWritable('newest', 'oldest', true)).toBe(true);
  });

  it('is exactly one whenever an unarchived starter exists', () => {
    const starterArbitrary = fc.record({
      id: fc.constantFrom('a', 'b', 'c', 'd'),
      createdAt: fc.nat(3),
      archived: fc.boolean(),
    });
    const property = fc.property(
      fc.uniqueArray(starterArbitrary, { selector: ({ id }) => id }),
      fc.constantFrom(null, 'a', 'deleted'),
      (candidates, chosenId) => {
        const freeId = findFreeStarterId(candidates, chosenId);
        const writable = candidates.filter(({ id }) => isStarterWritable(id, freeId, false));
        expect(writable).toHaveLength(candidates.some(({ archived }) => !archived) ? 1 : 0);
      },
    );
    fc.assert(property, { seed: 1 });
  });
});
