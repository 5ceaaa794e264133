import type { Bake, StarterFeeding, Step } from '@/domain/bakes/bake';
import type { BakeEvent } from '@/domain/bakes/bakeEvents';
import { getEffectiveMinutes } from '@/domain/bakes/steps';
import { calculateIngredientWeights } from '@/domain/recipes/ingredients';
import type { Appearance } from '@/domain/recipes/recipe';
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

/** A hearth loaf may bake in a pot, on a stone or on a tray, so its own method takes precedence. */
function getBakingSetup({ recipe }: Bake): BakingVessel | 'method' {
  const vessel = BAKING_VESSELS[recipe.appearance.shape];
  return recipe.method !== '' && (vessel === 'pot' || vessel === 'stone') ? 'method' : vessel;
}

function joinSentences({ t }: Localization, sentences: (string | null)[]): string {
  return sentences.filter(Boolean).join(t('bakes.instruction.sentenceSeparator'));
}

function findRetard({ steps }: Bake): Step | undefined {
  return steps.find(({ kind, state }) => kind === 'retard' && state !== 'skipped');
}

function describeStarterAddition(localization: Localization, { recipe }: Bake): string {
  const { t, formatQuantity } = localization;
  const { starterG, saltG, extras } = calculateIngredientWeights(recipe);
  const starter = formatQuantity('weight', starterG);
  const doughExtras = extras
    .filter(({ placement }) => placement === 'dough')
    .map(({ name, grams }) => `${name} ${formatQuantity('weight', grams)}`)
    .join(t('bakes.instruction.listSeparator'));
  return joinSentences(localization, [
    saltG > 0
      ? t('bakes.instruction.addStarterAndSalt', { starter, salt: formatQuantity('weight', saltG) })
      : t('bakes.instruction.addStarter', { starter }),
    doughExtras === '' ? null : t('bakes.instruction.extras', { extras: doughExtras }),
  ]);
}

function describeProof(localization: Localization, bake: Bake, proof: Step): string {
  const { t, formatDuration } = localization;
  const preheat = bake.steps.find(({ kind, state }) => kind === 'preheat' && state !== 'skipped');
  if (!preheat || findRetard(bake)) return t('bakes.instruction.proof');
  const duration = formatDuration(getEffectiveMinutes(proof) + getEffectiveMinutes(preheat));
  return joinSentences(localization, [
    t('bakes.instruction.proof'),
    t('bakes.instruction.proofTotal', { duration }),
  ]);
}

function formatTargetRise({ formatQuantity }: Localization, bake: Bake): string {
  return formatQuantity('percent', calculateTargetRisePct(bake.roomTempC));
}

/** What to do when the step starts, with this bake's weights. Null for a step that only waits. */
function describeTask(localization: Localization, bake: Bake, step: Step): string | null {
  const { t, formatQuantity } = localization;
  const { recipe } = bake;
  const setup = getBakingSetup(bake);
  const temperature = formatQuantity('temperature', recipe.ovenTempC);
  switch (step.kind) {
    case 'mix':
      return t('bakes.instruction.mix', {
        flour: formatQuantity('weight', recipe.flourG),
        water: formatQuantity('weight', calculateIngredientWeights(recipe).waterG),
      });
    case 'bulk':
      return describeStarterAddition(localization, bake);
    case 'fold':
      return t(recipe.category === 'rye' ? 'bakes.instruction.foldRye' : 'bakes.instruction.fold');
    case 'shape':
      return joinSentences(localization, [
        t('bakes.instruction.checkBeforeShaping', { rise: formatTargetRise(localization, bake) }),
        // Breads of one outline are formed in different ways, so a method takes precedence.
        t(`bakes.instruction.shape.${recipe.method === '' ? recipe.appearance.shape : 'method'}`),
      ]);
    case 'retard':
      return t('bakes.instruction.moveToFridge');
    case 'preheat':
      return joinSentences(localization, [
        t(`bakes.instruction.preheat.${setup}`, { temperature }),
        findRetard(bake) ? t('bakes.instruction.keepCold') : null,
      ]);
    case 'bake':
      return t(`bakes.instruction.load.${setup}`, { temperature });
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
      return t('bakes.instruction.bulk', {
        temperature: formatQuantity('temperature', bake.roomTempC),
        rise: formatTargetRise(localization, bake),
      });
    case 'proof':
      return describeProof(localization, bake, step);
    case 'bake':
      return t(`bakes.instruction.bake.${getBakingSetup(bake)}`);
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
      return localization.t('bakes.instruction.finish');
    case 'stepStart':
      return (
        describeTask(localization, bake, event.step) ??
        getStepInstruction(localization, bake, event.step)
      );
  }
}
