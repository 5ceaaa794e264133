import type { Bake, Step } from '@/domain/bakes/bake';
import type { BakeEvent } from '@/domain/bakes/bakeEvents';
import { getFoldPosition } from '@/domain/bakes/steps';
import type { Localization } from '@/i18n/localization';

/** The name of a step: "Bulk fermentation", "Fold 3 of 4". */
export function getStepTitle({ t }: Localization, bake: Bake, step: Step): string {
  return step.kind === 'fold'
    ? t('bakes.step.fold', getFoldPosition(bake.steps, step.id))
    : t(`bakes.step.${step.kind}`);
}

/** What the baker does at an event: "Add the starter", "Preheat to 245 °C", "Out of the oven". */
export function getEventTitle(localization: Localization, bake: Bake, event: BakeEvent): string {
  const { t, formatQuantity } = localization;
  if (event.type !== 'stepStart') return t(`bakes.event.${event.type}`);
  switch (event.step.kind) {
    case 'bulk':
    case 'retard':
    case 'bake':
      return t(`bakes.event.${event.step.kind}`);
    case 'preheat':
      return t('bakes.event.preheat', {
        temperature: formatQuantity('temperature', bake.recipe.ovenTempC),
      });
    default:
      return getStepTitle(localization, bake, event.step);
  }
}

/** The words after a countdown to `event`: "until fold 3 of 4". */
export function getCountdownCaption({ t }: Localization, bake: Bake, event: BakeEvent): string {
  if (event.type !== 'stepStart') return t(`bakes.until.${event.type}`);
  return event.step.kind === 'fold'
    ? t('bakes.until.fold', getFoldPosition(bake.steps, event.step.id))
    : t(`bakes.until.${event.step.kind}`);
}
