import type { StepKind } from '@/domain/bakes/bake';
import type { RecipeContent } from '@/domain/recipes/recipe';
import { REFERENCE_CONDITIONS } from '@/domain/recipes/recipeDuration';
import { calculateSchedule } from '@/domain/schedule/schedule';
import type { Localization } from '@/i18n/localization';

export interface TimingRow {
  kind: StepKind;
  title: string;
  note: string | null;
  duration: string;
}

/** The steps whose length depends on the recipe, under `REFERENCE_CONDITIONS`. */
export function listTimingRows(
  { t, formatDuration, formatQuantity }: Localization,
  recipe: RecipeContent,
): TimingRow[] {
  const steps = calculateSchedule({ ...recipe, ...REFERENCE_CONDITIONS }, 0);
  const foldCount = steps.filter(({ kind }) => kind === 'fold').length;
  const folds =
    foldCount === 0
      ? t('recipes.detail.noFolds')
      : t('recipes.detail.foldCount', { count: foldCount });
  const notes: Partial<Record<StepKind, string>> = {
    bulk: `${formatQuantity('temperature', REFERENCE_CONDITIONS.roomTempC)} · ${folds}`,
    bake: formatQuantity('temperature', recipe.ovenTempC),
  };
  return steps.flatMap(({ kind, durationMin }) => {
    if (kind === 'mix' || kind === 'fold' || kind === 'shape' || kind === 'preheat') return [];
    const title = t(`bakes.step.${kind}`);
    return { kind, title, note: notes[kind] ?? null, duration: formatDuration(durationMin) };
  });
}
