import type { Bake } from '@/domain/bakes/bake';
import { matchCuratedPassages, type MethodMatch } from '@/domain/recipes/methodPassages';
import type { Localization } from '@/i18n/localization';

export interface InstructionContext extends Localization {
  bake: Bake;
  method: MethodMatch;
}

export function createInstructionContext(
  localization: Localization,
  bake: Bake,
): InstructionContext {
  const method = matchCuratedPassages(localization.language, bake.recipe.method);
  return { ...localization, bake, method };
}

export function joinSentences({ t }: Localization, sentences: (string | null)[]): string {
  return sentences.filter(Boolean).join(t('bakes.instruction.sentenceSeparator'));
}
