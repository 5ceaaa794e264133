import type { Bake, Step } from '@/domain/bakes/bake';
import { findUnskippedStep, getEffectiveMinutes } from '@/domain/bakes/steps';
import { calculateSum } from '@/domain/math';
import { calculateIngredientWeights } from '@/domain/recipes/ingredients';
import type { Extra } from '@/domain/recipes/recipe';
import { calculateTargetRisePct } from '@/domain/schedule/targetRise';

import { joinSentences, type InstructionContext } from './instructionContext';
import { listMissingFoldQuotes, listQuotes, listSingleFoldQuotes } from './methodQuotes';

const RYE_DOUGH_MIN_PCT = 50;

function hasMethod({ recipe }: Bake): boolean {
  return recipe.method !== '';
}

function isRyeDough({ recipe }: Bake): boolean {
  const ryeFlours = recipe.flours.filter(({ type }) => type === 'rye' || type === 'wholeRye');
  const ryePct = calculateSum(ryeFlours.map(({ pct }) => pct));
  return recipe.category === 'rye' || ryePct >= RYE_DOUGH_MIN_PCT;
}

function listDoughExtras({ recipe }: Bake): Extra[] {
  return recipe.extras.filter(({ placement }) => placement === 'dough');
}

function hasOwnRise({ method }: InstructionContext): boolean {
  return listQuotes(method, 'bulkWithOwnRise').length > 0;
}

function formatTargetRise({ formatQuantity, bake }: InstructionContext): string {
  return formatQuantity('percent', calculateTargetRisePct(bake.roomTempC));
}

function describeDoughExtras({ t, formatQuantity, bake }: InstructionContext): string | null {
  const extras = listDoughExtras(bake)
    .map(({ name, grams }) => `${name} ${formatQuantity('weight', grams)}`)
    .join(t('bakes.instruction.extraSeparator'));
  return extras === '' ? null : t('bakes.instruction.extras', { extras });
}

function describeMissingFolds(context: InstructionContext, step: Step): string | null {
  const quotes = listMissingFoldQuotes(context.method, context.bake, step);
  if (quotes.length === 0) return null;
  return joinSentences(context, [context.t('bakes.instruction.withQuote.fewerFolds'), ...quotes]);
}

export function describeMix(context: InstructionContext): string {
  const { t, formatQuantity, bake, method } = context;
  const weights = {
    flour: formatQuantity('weight', bake.recipe.flourG),
    water: formatQuantity('weight', calculateIngredientWeights(bake.recipe).waterG),
  };
  const quotes = listQuotes(method, 'mix');
  const fallbackKey = method.hasUnknownLines ? 'withMethod.mix' : 'mix';
  return joinSentences(context, [
    t(`bakes.instruction.${quotes.length > 0 ? 'withQuote.mix' : fallbackKey}`, weights),
    // A method may need an extra in its first line, so the extras are listed here and not at bulk.
    hasMethod(bake) ? describeDoughExtras(context) : null,
    ...quotes,
    ...(findUnskippedStep(bake, 'autolyse') ? [] : listQuotes(method, 'prepare')),
  ]);
}

export function describeAutolyse(context: InstructionContext): string {
  const { t, method } = context;
  return joinSentences(context, [
    joinSentences(context, listQuotes(method, 'autolyse')) || t('bakes.instruction.autolyse'),
    ...listQuotes(method, 'prepare'),
  ]);
}

export function describeStarterAddition(context: InstructionContext, bulk: Step): string {
  const { t, formatQuantity, bake, method } = context;
  const { starterG, saltG } = calculateIngredientWeights(bake.recipe);
  const starter = formatQuantity('weight', starterG);
  const quotes = listQuotes(method, 'starter');
  const isDeferred = quotes.length === 0 && method.hasUnknownLines;
  return joinSentences(context, [
    saltG > 0
      ? t('bakes.instruction.addStarterAndSalt', { starter, salt: formatQuantity('weight', saltG) })
      : t('bakes.instruction.addStarter', { starter }),
    ...quotes,
    isDeferred ? t('bakes.instruction.withMethod.additions') : null,
    hasMethod(bake) ? null : describeDoughExtras(context),
    describeMissingFolds(context, bulk),
  ]);
}

export function describeBulk(context: InstructionContext): string {
  const { t, formatQuantity, bake, method } = context;
  const figures = {
    temperature: formatQuantity('temperature', bake.roomTempC),
    rise: formatTargetRise(context),
  };
  const quotes = listQuotes(method, 'bulk', 'bulkWithOwnRise');
  if (quotes.length === 0) {
    return t(`bakes.instruction.${method.hasUnknownLines ? 'withMethod.bulk' : 'bulk'}`, figures);
  }
  return joinSentences(context, [
    t(`bakes.instruction.withQuote.${hasOwnRise(context) ? 'bulkWithOwnRise' : 'bulk'}`, figures),
    ...quotes,
  ]);
}

function describeFoldTechnique(context: InstructionContext): string {
  const { t, bake, method } = context;
  const quotes = listQuotes(method, 'fold');
  if (quotes.length > 0) return joinSentences(context, quotes);
  const technique = isRyeDough(bake) ? 'foldRye' : 'fold';
  if (!method.hasUnknownLines) return t(`bakes.instruction.${technique}`);
  return joinSentences(context, [
    t(`bakes.instruction.withMethod.${technique}`),
    listDoughExtras(bake).length > 0 ? t('bakes.instruction.withMethod.additions') : null,
  ]);
}

export function describeFold(context: InstructionContext, fold: Step): string {
  return joinSentences(context, [
    ...listSingleFoldQuotes(context.method, context.bake, fold),
    describeMissingFolds(context, fold),
    describeFoldTechnique(context),
  ]);
}

export function describeShaping(context: InstructionContext): string {
  const { t, bake, method } = context;
  const rise = formatTargetRise(context);
  const quotes = listQuotes(method, 'shape');
  const check = hasOwnRise(context)
    ? t('bakes.instruction.withQuote.checkOwnRise')
    : t('bakes.instruction.checkBeforeShaping', { rise });
  if (quotes.length > 0) return joinSentences(context, [check, ...quotes]);
  if (method.hasUnknownLines) return t('bakes.instruction.withMethod.shape', { rise });
  return joinSentences(context, [
    check,
    t(`bakes.instruction.shape.${bake.recipe.appearance.shape}`),
  ]);
}

export function describeProof(context: InstructionContext, proof: Step): string {
  const { t, formatDuration, bake, method } = context;
  const instruction =
    joinSentences(context, listQuotes(method, 'proof')) ||
    t(`bakes.instruction.${method.hasUnknownLines ? 'withMethod.proof' : 'proof'}`);
  const preheat = findUnskippedStep(bake, 'preheat');
  if (!preheat || findUnskippedStep(bake, 'retard')) return instruction;
  const duration = formatDuration(getEffectiveMinutes(proof) + getEffectiveMinutes(preheat));
  return joinSentences(context, [instruction, t('bakes.instruction.proofTotal', { duration })]);
}

export function describeMoveToFridge(context: InstructionContext): string {
  const quotes = listQuotes(context.method, 'retard');
  return joinSentences(context, quotes) || context.t('bakes.instruction.moveToFridge');
}
