import {
  findRatingChange,
  listConditionChanges,
  type BakeLogPair,
  type ConditionField,
  type RatingField,
} from '@/domain/journal/comparison';
import type { MonthSummary } from '@/domain/journal/months';
import { roundTo } from '@/domain/math';
import type { Localization } from '@/i18n/localization';

export const FIELD_LABEL_KEYS = {
  hydrationPct: 'common.formula.hydration',
  roomTempC: 'journal.roomTemperature',
  bulkMinutes: 'journal.bulkTime',
  crumbRating: 'journal.crumb',
  crustRating: 'journal.crust',
  notes: 'journal.notes',
} as const;

export function formatCondition(
  { formatDuration, formatQuantity }: Localization,
  field: ConditionField,
  value: number,
): string {
  if (field === 'bulkMinutes') return formatDuration(value);
  return formatQuantity(field === 'roomTempC' ? 'temperature' : 'percent', value);
}

function formatMagnitude(
  localization: Localization,
  field: ConditionField | RatingField,
  magnitude: number,
): string {
  if (field === 'roomTempC') return localization.formatQuantity('temperatureDifference', magnitude);
  if (field === 'crumbRating' || field === 'crustRating')
    return localization.formatNumber(magnitude);
  return formatCondition(localization, field, magnitude);
}

/** "+3 °C", "−20 min", or "Same" for a difference that displays as zero. */
export function formatDifference(
  localization: Localization,
  field: ConditionField | RatingField,
  difference: number,
): string {
  const magnitude = formatMagnitude(localization, field, Math.abs(difference));
  if (magnitude === formatMagnitude(localization, field, 0)) {
    return localization.t('journal.compare.same');
  }
  return (difference > 0 ? '+' : '−') + magnitude;
}

/** "2 bakes · average 4.5". */
export function formatMonthSummary(
  { t, formatNumber }: Localization,
  { bakeCount, averageCrumb }: MonthSummary,
): string {
  const bakes = t('journal.month.bakeCount', { count: bakeCount });
  if (averageCrumb === null) return bakes;
  return t('journal.month.withAverage', { bakes, average: formatNumber(roundTo(averageCrumb, 1)) });
}

function describeConditions({ t }: Localization, pair: BakeLogPair): string {
  const changes = listConditionChanges(pair);
  if (changes === null) return t('journal.compare.noConditions');
  const [phrase, second, third] = changes.map(({ field, direction }) =>
    t(`journal.compare.changes.${field}.${direction}`),
  );
  if (phrase === undefined) return t('journal.compare.noChanges');
  const first = phrase.charAt(0).toUpperCase() + phrase.slice(1);
  if (second === undefined) return t('journal.compare.oneChange', { first });
  if (third === undefined) return t('journal.compare.twoChanges', { first, second });
  return t('journal.compare.threeChanges', { first, second, third });
}

/** "A warmer kitchen and more water. Crumb went from 3 to 5." */
export function describeComparison(localization: Localization, pair: BakeLogPair): string {
  const { t } = localization;
  const conditions = describeConditions(localization, pair);
  const ratingChange = findRatingChange(pair);
  if (!ratingChange) return conditions;
  const { field, from, to } = ratingChange;
  const values = { conditions, label: t(FIELD_LABEL_KEYS[field]), from, to };
  return from === to
    ? t('journal.compare.ratingUnchanged', values)
    : t('journal.compare.ratingChanged', values);
}
