import fc from 'fast-check';

import { calculateTargetRisePct } from './targetRise';

describe('calculateTargetRisePct', () => {
  it.each([
    [18, 100],
    [21, 75],
    [24, 50],
    [27, 30],
  ])('at %d °C is %d%%', (roomTempC, expectedPct) => {
    expect(calculateTargetRisePct(roomTempC)).toBe(expectedPct);
  });

  it('interpolates between reference temperatures', () => {
    expect([20, 22, 25.5].map(calculateTargetRisePct)).toEqual([83, 67, 40]);
  });

  it('is constant outside 18–27 °C', () => {
    expect([10, 35].map(calculateTargetRisePct)).toEqual([100, 30]);
  });

  it('never increases with temperature', () => {
    const temperature = fc.double({ min: 10, max: 35, noNaN: true });
    fc.assert(
      fc.property(temperature, temperature, (first, second) => {
        expect(calculateTargetRisePct(Math.max(first, second))).toBeLessThanOrEqual(
          calculateTargetRisePct(Math.min(first, second)),
        );
      }),
      { seed: 1 },
    );
  });
});
