import { calculateWaterTemperature } from './waterTemperature';

it.each([
  [24, 24, 24, false],
  [21, 25, 37, false],
  [18, 26, 40, true],
  [32, 24, 4, true],
])(
  'a room at %i °C and dough at %i °C need water at %i °C',
  (roomTempC, doughTempC, waterTempC, isLimited) => {
    expect(calculateWaterTemperature(roomTempC, doughTempC)).toEqual({ waterTempC, isLimited });
  },
);
