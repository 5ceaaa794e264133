import { calculateBulkMinutes } from './bulkDuration';

it.each([
  [24, 20, 'normal', 300],
  [21, 20, 'normal', 389],
  [24, 20, 'weak', 390],
  [24, 20, 'strong', 255],
  [24, 5, 'normal', 600],
])(
  'at %d °C with %d percent %s starter takes %d min',
  (roomTempC, starterPct, strength, expected) => {
    expect(calculateBulkMinutes({ roomTempC, starterPct, strength })).toBe(expected);
  },
);

it('clamps to 2 h', () => {
  expect(calculateBulkMinutes({ roomTempC: 35, starterPct: 50, strength: 'strong' })).toBe(120);
});

it('clamps to 14 h', () => {
  expect(calculateBulkMinutes({ roomTempC: 10, starterPct: 5, strength: 'weak' })).toBe(840);
});

it('multiplies by the calibration factor', () => {
  const conditions = { roomTempC: 24, starterPct: 20, strength: 'normal' };

  expect(calculateBulkMinutes({ ...conditions, bulkCalibrationFactor: 1.2 })).toBe(360);
});
