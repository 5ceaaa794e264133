const MONTHS_PER_YEAR = 12;

/** Rounds down, so that the paywall never overstates the saving. Null when it is under 1%. */
export function calculateYearlySavingPct(monthlyPrice: number, yearlyPrice: number): number | null {
  const twelveMonthsPrice = monthlyPrice * MONTHS_PER_YEAR;
  const savingPct = Math.floor((100 * (twelveMonthsPrice - yearlyPrice)) / twelveMonthsPrice);
  return savingPct >= 1 ? savingPct : null;
}
