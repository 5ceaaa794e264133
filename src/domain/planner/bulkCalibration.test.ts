import { calculateBulkCalibrationFactor } from './bulkCalibration';

it.each([
  ['is null with two samples', [360, 360], null],
  ['is the middle ratio of an odd count', [900, 330, 360], 1.2],
  ['is the mean of the two middle ratios of an even count', [300, 330, 390, 900], 1.2],
  ['is at least 0.7', [100, 120, 150], 0.7],
  ['is at most 1.8', [600, 700, 800], 1.8],
])('the calibration factor %s', (_, realMinutes, expectedFactor) => {
  const samples = realMinutes.map((realBulkMin) => ({ realBulkMin, predictedBulkMin: 300 }));
  expect(calculateBulkCalibrationFactor(samples)).toBe(expectedFactor);
});
