import fc from 'fast-check';

import { calculateFittedSize } from './photos';

it('limits the long edge of a portrait photo', () => {
  expect(calculateFittedSize({ width: 3024, height: 4032 }, 2048)).toEqual({
    width: 1536,
    height: 2048,
  });
});

it('never enlarges, and keeps both edges between 1 and the limit', () => {
  const edge = fc.integer({ min: 1, max: 30_000 });
  const property = fc.property(edge, edge, (width, height) => {
    const size = calculateFittedSize({ width, height }, 2048);

    expect(Math.max(size.width, size.height)).toBe(Math.min(2048, Math.max(width, height)));
    expect(Math.min(size.width, size.height)).toBeGreaterThanOrEqual(1);
  });
  fc.assert(property, { seed: 1 });
});
