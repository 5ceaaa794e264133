import type { Bake, StarterFeeding, Step } from '@/domain/bakes/bake';
import type { BakeEvent } from '@/domain/bakes/bakeEvents';
import { getEffectiveMinutes } from '@/domain/bakes/steps';
import { calculateSum } from '@/domain/math';
import { calculateIngredientWeights } from '@/domain/recipes/ingredients';
import type { Appearance, Extra } from '@/domain/recipes/recipe';
import { calculateTargetRisePct } from '@/domain/schedule/targetRise';
import type { Localization } from '@/i18n/localization';

type BakingVessel = 'pot' | 'stone' | 'tin' | 'pan' | 'tray';

const BAKING_VESSELS: Record<Appearance['shape'], BakingVessel> = {
  boule: 'pot',
  batard: 'pot',
  pumpkin: 'pot',
  baguette: 'stone',
  epi: 'stone',
  ciabatta: 'stone',
  tin: 'tin',
  slab: 'pan',
  roundFlat: 'pan',
  fougasse: 'tray',
  rolls: 'tray',
  ring: 'tray',
  braid: 'tray',
};

const RYE_DOUGH_MIN_PCT = 50;

/**
 * A method may scald the flour, add an extra at a fold or keep the crust pale. So a recipe that has
 * one gets the `withMethod` instructions, which give this bake's figures and defer on technique.
 */
function hasMethod({ recipe }: Bake): boolean {
  return recipe.method !== '';
}

function isRyeDough({ recipe }: Bake): boolean {
  const ryeFlours = recipe.flours.filter(({ type }) => type === 'rye' || type === 'wholeRye');
  const ryePct = calculateSum(ryeFlours.map(({ pct }) => pct));
  return recipe.category === 'rye' || ryePct >= RYE_DOUGH_MIN_PCT;
}

function joinSentences({ t }: Localization, sentences: (string | null)[]): string {
  return sentences.filter(Boolean).join(t('bakes.instruction.sentenceSeparator'));
}

function findRetard({ steps }: Bake): Step | undefined {
  return steps.find(({ kind, state }) => kind === 'retard' && state !== 'skipped');
}

function listDoughExtras({ recipe }: Bake): Extra[] {
  return recipe.extras.filter(({ placement }) => placement === 'dough');
}

function formatTargetRise({ formatQuantity }: Localization, bake: Bake): string {
  return formatQuantity('percent', calculateTargetRisePct(bake.roomTempC));
}

function describeDoughExtras({ t, formatQuantity }: Localization, bake: Bake): string | null {
  const extras = listDoughExtras(bake)
    .map(({ name, grams }) => `${name} ${formatQuantity('weight', grams)}`)
    .join(t('bakes.instruction.extraSeparator'));
  return extras === '' ? null : t('bakes.instruction.extras', { extras });
}

function describeMix(localization: Localization, bake: Bake): string {
  const { t, formatQuantity } = localization;
  const weights = {
    flour: formatQuantity('weight', bake.recipe.flourG),
    water: formatQuantity('weight', calculateIngredientWeights(bake.recipe).waterG),
  };
  if (!hasMethod(bake)) return t('bakes.instruction.mix', weights);
  // A method may need an extra in its first line, so the extras are listed here and not at bulk.
  return joinSentences(localization, [
    t('bakes.instruction.withMethod.mix', weights),
    describeDoughExtras(localization, bake),
  ]);
}

function describeStarterAddition(localization: Localization, bake: Bake): string {
  const { t, formatQuantity } = localization;
  const { starterG, saltG } = calculateIngredientWeights(bake.recipe);
  const starter = formatQuantity('weight', starterG);
  return joinSentences(localization, [
    saltG > 0
      ? t('bakes.instruction.addStarterAndSalt', { starter, salt: formatQuantity('weight', saltG) })
      : t('bakes.instruction.addStarter', { starter }),
    hasMethod(bake)
      ? t('bakes.instruction.withMethod.additions')
      : describeDoughExtras(localization, bake),
  ]);
}

function describeFold(localization: Localization, bake: Bake): string {
  const { t } = localization;
  const technique = isRyeDough(bake) ? 'foldRye' : 'fold';
  if (!hasMethod(bake)) return t(`bakes.instruction.${technique}`);
  return joinSentences(localization, [
    t(`bakes.instruction.withMethod.${technique}`),
    listDoughExtras(bake).length > 0 ? t('bakes.instruction.withMethod.additions') : null,
  ]);
}

function describeShaping(localization: Localization, bake: Bake): string {
  const { t } = localization;
  const rise = formatTargetRise(localization, bake);
  if (hasMethod(bake)) return t('bakes.instruction.withMethod.shape', { rise });
  return joinSentences(localization, [
    t('bakes.instruction.checkBeforeShaping', { rise }),
    t(`bakes.instruction.shape.${bake.recipe.appearance.shape}`),
  ]);
}

function describeProof(localization: Localization, bake: Bake, proof: Step): string {
  const { t, formatDuration } = localization;
  const instruction = t(
    hasMethod(bake) ? 'bakes.instruction.withMethod.proof' : 'bakes.instruction.proof',
  );
  const preheat = bake.steps.find(({ kind, state }) => kind === 'preheat' && state !== 'skipped');
  if (!preheat || findRetard(bake)) return instruction;
  const duration = formatDuration(getEffectiveMinutes(proof) + getEffectiveMinutes(preheat));
  return joinSentences(localization, [
    instruction,
    t('bakes.instruction.proofTotal', { duration }),
  ]);
}

function describeOvenStage(
  { t, formatQuantity }: Localization,
  bake: Bake,
  stage: 'preheat' | 'load' | 'bake',
): string {
  const { ovenTempC, appearance } = bake.recipe;
  const temperature = formatQuantity('temperature', ovenTempC);
  return hasMethod(bake)
    ? t(`bakes.instruction.withMethod.${stage}`, { temperature })
    : t(`bakes.instruction.${stage}.${BAKING_VESSELS[appearance.shape]}`, { temperature });
}

/** What to do when the step starts, with this bake's weights. Null for a step that only waits. */
function describeTask(localization: Localization, bake: Bake, step: Step): string | null {
  const { t } = localization;
  switch (step.kind) {
    case 'mix':
      return describeMix(localization, bake);
    case 'bulk':
      return describeStarterAddition(localization, bake);
    case 'fold':
      return describeFold(localization, bake);
    case 'shape':
      return describeShaping(localization, bake);
    case 'retard':
      return t('bakes.instruction.moveToFridge');
    case 'preheat':
      return joinSentences(localization, [
        describeOvenStage(localization, bake, 'preheat'),
        findRetard(bake) ? t('bakes.instruction.keepCold') : null,
      ]);
    case 'bake':
      return describeOvenStage(localization, bake, 'load');
    case 'autolyse':
    case 'proof':
      return null;
  }
}

/** What to look for while the step runs. Null for a step that is only a task. */
function describeWait(localization: Localization, bake: Bake, step: Step): string | null {
  const { t, formatQuantity } = localization;
  switch (step.kind) {
    case 'autolyse':
    case 'retard':
      return t(`bakes.instruction.${step.kind}`);
    case 'bulk':
      return t(hasMethod(bake) ? 'bakes.instruction.withMethod.bulk' : 'bakes.instruction.bulk', {
        temperature: formatQuantity('temperature', bake.roomTempC),
        rise: formatTargetRise(localization, bake),
      });
    case 'proof':
      return describeProof(localization, bake, step);
    case 'bake':
      return describeOvenStage(localization, bake, 'bake');
    default:
      return null;
  }
}

/** The step's task, followed by what to look for. */
export function getStepInstruction(localization: Localization, bake: Bake, step: Step): string {
  return joinSentences(localization, [
    describeTask(localization, bake, step),
    describeWait(localization, bake, step),
  ]);
}

/** Like `getStepInstruction`, without an opening task that is already done. */
export function getRemainingInstruction(
  localization: Localization,
  bake: Bake,
  step: Step,
): string {
  const wait = step.actualStartAt === null ? null : describeWait(localization, bake, step);
  return wait ?? getStepInstruction(localization, bake, step);
}

export function getFeedingInstruction(
  { t, formatQuantity }: Localization,
  feeding: StarterFeeding,
): string {
  return t('bakes.instruction.feeding', {
    seed: formatQuantity('weight', feeding.seedG),
    flour: formatQuantity('weight', feeding.flourG),
    water: formatQuantity('weight', feeding.waterG),
  });
}

/** What to do at the event. It suits the body of a reminder. */
export function getEventInstruction(
  localization: Localization,
  bake: Bake,
  event: BakeEvent,
): string {
  switch (event.type) {
    case 'feeding':
      return getFeedingInstruction(localization, event.feeding);
    case 'finish':
      return localization.t(
        hasMethod(bake) ? 'bakes.instruction.withMethod.finish' : 'bakes.instruction.finish',
      );
    case 'stepStart':
      return (
        describeTask(localization, bake, event.step) ??
        getStepInstruction(localization, bake, event.step)
      );
  }
}
