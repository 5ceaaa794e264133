import { roundTo } from './math';
import type { TempScale, Units } from './settings';

const GRAMS_PER_OUNCE = 28.3495;

function convertFromGrams(grams: number, units: Units): number {
  return units === 'imperial' ? grams / GRAMS_PER_OUNCE : grams;
}

export function convertToGrams(weight: number, units: Units): number {
  return units === 'imperial' ? weight * GRAMS_PER_OUNCE : weight;
}

/** Converts a temperature difference, which has no 32 °F offset. */
export function convertDifferenceFromCelsius(differenceC: number, scale: TempScale): number {
  return scale === 'fahrenheit' ? (differenceC * 9) / 5 : differenceC;
}

function convertFromCelsius(tempC: number, scale: TempScale): number {
  return scale === 'fahrenheit' ? (tempC * 9) / 5 + 32 : tempC;
}

export function convertToCelsius(temperature: number, scale: TempScale): number {
  return scale === 'fahrenheit' ? ((temperature - 32) * 5) / 9 : temperature;
}

/** The weight as displayed: one decimal more below 10 of the unit, where salt is weighed. */
export function calculateDisplayWeight(grams: number, units: Units): number {
  const weight = convertFromGrams(grams, units);
  const decimalCount = units === 'imperial' ? 1 : 0;
  return roundTo(weight, Math.abs(weight) < 10 ? decimalCount + 1 : decimalCount);
}

/** The temperature as displayed: whole degrees Fahrenheit, or Celsius to one decimal. */
export function calculateDisplayTemperature(tempC: number, scale: TempScale): number {
  return roundTo(convertFromCelsius(tempC, scale), scale === 'fahrenheit' ? 0 : 1);
}
