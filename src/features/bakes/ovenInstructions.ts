import { findUnskippedStep } from '@/domain/bakes/steps';
import type { Appearance } from '@/domain/recipes/recipe';

import { joinSentences, type InstructionContext } from './instructionContext';
import { listQuotes } from './methodQuotes';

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

function formatOvenTemperature({ formatQuantity, bake }: InstructionContext): string {
  return formatQuantity('temperature', bake.recipe.ovenTempC);
}

function describeUnquotedStage(
  context: InstructionContext,
  stage: 'preheat' | 'load' | 'bake',
): string {
  const { t, bake, method } = context;
  const temperature = formatOvenTemperature(context);
  const vessel = BAKING_VESSELS[bake.recipe.appearance.shape];
  return method.hasUnknownLines
    ? t(`bakes.instruction.withMethod.${stage}`, { temperature })
    : t(`bakes.instruction.${stage}.${vessel}`, { temperature });
}

export function describePreheat(context: InstructionContext): string {
  const { t, bake, method } = context;
  const quotes = listQuotes(method, 'preheat');
  return joinSentences(context, [
    quotes.length > 0
      ? t('bakes.instruction.withQuote.preheat', { temperature: formatOvenTemperature(context) })
      : describeUnquotedStage(context, 'preheat'),
    ...quotes,
    findUnskippedStep(bake, 'retard') ? t('bakes.instruction.keepCold') : null,
  ]);
}

export function describeLoading(context: InstructionContext): string {
  const { t, method } = context;
  const quotes = listQuotes(method, 'load');
  // The generic text would contradict a method that goes straight to "Bake unscored on a stone".
  const isCoveredByBake = !method.hasUnknownLines && listQuotes(method, 'bake').length > 0;
  if (quotes.length === 0 && !isCoveredByBake) return describeUnquotedStage(context, 'load');
  return joinSentences(context, [
    t('bakes.instruction.withQuote.load', { temperature: formatOvenTemperature(context) }),
    ...quotes,
  ]);
}

export function describeBaking(context: InstructionContext): string {
  const quotes = listQuotes(context.method, 'bake');
  return joinSentences(context, quotes) || describeUnquotedStage(context, 'bake');
}

export function describeFinish(context: InstructionContext): string {
  const { t, method } = context;
  const quotes = listQuotes(method, 'finish');
  if (quotes.length > 0) {
    return joinSentences(context, [t('bakes.instruction.withQuote.finish'), ...quotes]);
  }
  return t(`bakes.instruction.${method.hasUnknownLines ? 'withMethod.finish' : 'finish'}`);
}
