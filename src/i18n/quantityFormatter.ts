import type { TFunction } from 'i18next';

import { roundTo } from '@/domain/math';
import type { TempScale, Units } from '@/domain/settings';
import {
  calculateDisplayTemperature,
  calculateDisplayWeight,
  convertDifferenceFromCelsius,
  convertToCelsius,
  convertToGrams,
} from '@/domain/units';

/** Weights are stored in grams and temperatures in °C. */
export type Quantity =
  | 'weight'
  | 'temperature'
  | 'temperatureDifference'
  | 'percent'
  | 'hours'
  | 'minutes'
  | 'ratio'
  | 'count';

export interface DisplayUnit {
  /** What follows the number, with its leading space if it has one. */
  suffix: string;
  /** Converts a stored value, and rounds it as displayed. */
  convertFromStored: (value: number) => number;
  convertToStored: (value: number) => number;
}

export interface QuantityFormatter {
  getDisplayUnit: (quantity: Quantity) => DisplayUnit;
  formatNumber: (value: number) => string;
  /** `formatQuantity('weight', 500)` is "500 g" or "17.6 oz". */
  formatQuantity: (quantity: Quantity, storedValue: number) => string;
}

function createUnconvertedUnit(suffix: string, decimalCount: number): DisplayUnit {
  return {
    suffix,
    convertFromStored: (value) => roundTo(value, decimalCount),
    convertToStored: (value) => value,
  };
}

export function createQuantityFormatter(
  t: TFunction,
  languageTag: string,
  { units, tempScale }: { units: Units; tempScale: TempScale },
): QuantityFormatter {
  const numberFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 2 });
  const degreeSuffix = tempScale === 'fahrenheit' ? ' °F' : ' °C';
  const displayUnits: Record<Quantity, DisplayUnit> = {
    weight: {
      suffix: ` ${t(units === 'imperial' ? 'common.unit.ounce' : 'common.unit.gram')}`,
      convertFromStored: (grams) => calculateDisplayWeight(grams, units),
      convertToStored: (weight) => convertToGrams(weight, units),
    },
    temperature: {
      suffix: degreeSuffix,
      convertFromStored: (tempC) => calculateDisplayTemperature(tempC, tempScale),
      convertToStored: (temperature) => convertToCelsius(temperature, tempScale),
    },
    temperatureDifference: {
      suffix: degreeSuffix,
      convertFromStored: (value) => roundTo(convertDifferenceFromCelsius(value, tempScale), 1),
      convertToStored: (value) => value / convertDifferenceFromCelsius(1, tempScale),
    },
    percent: createUnconvertedUnit('%', 1),
    hours: createUnconvertedUnit(` ${t('common.unit.hour')}`, 2),
    minutes: createUnconvertedUnit(` ${t('common.unit.minute')}`, 0),
    ratio: createUnconvertedUnit('×', 2),
    count: createUnconvertedUnit('', 0),
  };

  return {
    getDisplayUnit: (quantity) => displayUnits[quantity],
    formatNumber: (value) => numberFormat.format(value),
    formatQuantity(quantity, storedValue) {
      const { convertFromStored, suffix } = displayUnits[quantity];
      return numberFormat.format(convertFromStored(storedValue)) + suffix;
    },
  };
}
