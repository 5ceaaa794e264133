import { calculateYearlySavingPct } from './pricing';

it('rounds the saving down', () => {
  expect(calculateYearlySavingPct(100, 601)).toBe(49);
});

it.each([
  ['equals', 1200],
  ['exceeds', 1300],
])('has no saving when the yearly price %s twelve monthly prices', (_relation, yearlyPrice) => {
  expect(calculateYearlySavingPct(100, yearlyPrice)).toBeNull();
});

it('has no saving when both prices are zero', () => {
  expect(calculateYearlySavingPct(0, 0)).toBeNull();
});
