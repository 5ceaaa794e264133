import { lightFormat } from 'date-fns/lightFormat';

import type { Records, RecordTypes } from '@/domain/backup/records';
import { calculateRealBulkMinutes, getFinishAt } from '@/domain/bakes/bakeTimes';
import type { RecipeContent } from '@/domain/recipes/recipe';
import type { Localization } from '@/i18n/localization';

import { FIELD_LABELS, findQuantity, type FieldName } from '../fieldLabels';

export const CSV_KINDS = ['feedings', 'bakes', 'bakeLogs', 'recipes'] as const;

export type CsvKind = (typeof CSV_KINDS)[number];
export type CsvCell = string | number | null;

interface CsvColumn<Row> {
  header: string;
  getCell: (row: Row) => CsvCell;
}

export type CsvColumns = { [Kind in CsvKind]: CsvColumn<RecordTypes[Kind]>[] };

/** Local time, in the form that spreadsheets read as a date in every locale. */
function formatTimestamp(timestamp: number): string {
  return lightFormat(timestamp, 'yyyy-MM-dd HH:mm');
}

/** Headers and words are in the baker's language, and numbers in the baker's units. */
export function createCsvColumns(
  localization: Localization,
  starters: Records['starters'],
): CsvColumns {
  const { t, getDisplayUnit, formatQuantity } = localization;
  const starterNames = new Map<string | null, string>(starters.map(({ id, name }) => [id, name]));

  function createTextColumn<Row>(
    field: FieldName,
    getText: (row: Row) => string | null,
  ): CsvColumn<Row> {
    return { header: t(FIELD_LABELS[field].key), getCell: getText };
  }

  function createNumberColumn<Row>(
    field: FieldName,
    getValue: (row: Row) => number | null,
  ): CsvColumn<Row> {
    const { suffix, convertFromStored } = getDisplayUnit(findQuantity(field) ?? 'count');
    const label = t(FIELD_LABELS[field].key);
    return {
      header: suffix ? `${label} (${suffix.trim()})` : label,
      getCell(row) {
        const value = getValue(row);
        return value === null ? null : convertFromStored(value);
      },
    };
  }

  function listFormulaColumns<Row>(getRecipe: (row: Row) => RecipeContent): CsvColumn<Row>[] {
    const createColumn = (field: FieldName & keyof RecipeContent): CsvColumn<Row> =>
      createNumberColumn(field, (row) => Number(getRecipe(row)[field]));
    return [
      createColumn('flourG'),
      createTextColumn('flours', (row) =>
        getRecipe(row)
          .flours.map(
            ({ type, pct }) => `${t(`common.flour.${type}`)} ${formatQuantity('percent', pct)}`,
          )
          .join('; '),
      ),
      ...(['hydrationPct', 'starterPct', 'saltPct'] as const).map(createColumn),
      createTextColumn('extras', (row) =>
        getRecipe(row)
          .extras.map(({ name, grams }) => `${name} ${formatQuantity('weight', grams)}`)
          .join('; '),
      ),
      ...(
        [
          'autolyseMinutes',
          'foldSets',
          'proofMinutes',
          'retardHours',
          'bakeMinutes',
          'ovenTempC',
        ] as const
      ).map(createColumn),
    ];
  }

  return {
    feedings: [
      createTextColumn('starterId', ({ starterId }) => starterNames.get(starterId) ?? null),
      createTextColumn('fedAt', ({ fedAt }) => formatTimestamp(fedAt)),
      createNumberColumn('seedG', ({ seedG }) => seedG),
      createNumberColumn('flourG', ({ flourG }) => flourG),
      createNumberColumn('waterG', ({ waterG }) => waterG),
      createTextColumn('flourType', ({ flourType }) => t(`common.flour.${flourType}`)),
      createNumberColumn('tempC', ({ tempC }) => tempC),
      createTextColumn('storage', ({ storage }) => t(`starters.feeding.${storage}`)),
      createNumberColumn('riseRatio', ({ riseRatio }) => riseRatio),
      createNumberColumn('hoursToPeak', ({ hoursToPeak }) => hoursToPeak),
      createTextColumn('note', ({ note }) => note),
      createTextColumn('id', ({ id }) => id),
    ],
    bakes: [
      createTextColumn('title', ({ recipe }) => recipe.title),
      createTextColumn('status', ({ status }) => t(`backup.bakeStatus.${status}`)),
      createTextColumn('startAt', ({ startAt }) => formatTimestamp(startAt)),
      createTextColumn('targetFinishAt', (bake) =>
        bake.status === 'cancelled' ? null : formatTimestamp(getFinishAt(bake)),
      ),
      createTextColumn('starterId', ({ starterId }) => starterNames.get(starterId) ?? null),
      createTextColumn('strength', ({ strength }) => t(`common.strength.${strength}`)),
      createNumberColumn('roomTempC', ({ roomTempC }) => roomTempC),
      createNumberColumn('predictedBulkMin', ({ predictedBulkMin }) => predictedBulkMin),
      createNumberColumn('bulkMinutes', calculateRealBulkMinutes),
      ...listFormulaColumns<RecordTypes['bakes']>(({ recipe }) => recipe),
      createTextColumn('id', ({ id }) => id),
    ],
    bakeLogs: [
      createTextColumn('title', ({ title }) => title),
      createTextColumn('bakedAt', ({ bakedAt }) => formatTimestamp(bakedAt)),
      createNumberColumn('hydrationPct', ({ hydrationPct }) => hydrationPct),
      createNumberColumn('roomTempC', ({ roomTempC }) => roomTempC),
      createNumberColumn('bulkMinutes', ({ bulkMinutes }) => bulkMinutes),
      createNumberColumn('crumbRating', ({ crumbRating }) => crumbRating),
      createNumberColumn('crustRating', ({ crustRating }) => crustRating),
      createTextColumn('notes', ({ notes }) => notes),
      createNumberColumn('photos', ({ photos }) => photos.length),
      createTextColumn('bakeId', ({ bakeId }) => bakeId),
      createTextColumn('id', ({ id }) => id),
    ],
    recipes: [
      createTextColumn('title', ({ title }) => title),
      createTextColumn('description', ({ description }) => description),
      createTextColumn('category', ({ category }) => t(`recipes.category.${category}`)),
      createTextColumn('difficulty', ({ difficulty }) => t(`recipes.difficulty.${difficulty}`)),
      createTextColumn('yieldCount', ({ yieldCount, yieldUnit }) =>
        t(`common.yield.${yieldUnit}`, { count: yieldCount }),
      ),
      ...listFormulaColumns<RecordTypes['recipes']>((recipe) => recipe),
      createTextColumn('method', ({ method }) => method),
      createTextColumn('updatedAt', ({ updatedAt }) => formatTimestamp(updatedAt)),
      createTextColumn('id', ({ id }) => id),
    ],
  };
}
