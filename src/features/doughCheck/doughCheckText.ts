import type { DoughCheckFields } from '@/domain/doughCheck/contract';
import type { Localization } from '@/i18n/localization';

export function formatConfidence({ t, formatQuantity }: Localization, confidence: number): string {
  return t('doughCheck.confidence', {
    percent: formatQuantity('percent', Math.round(confidence * 100)),
  });
}

/** The evidence other than the photo that a request carried. */
export function listEvidence(
  { t, formatQuantity }: Localization,
  { progressRatio, risePct, pokeResponse }: DoughCheckFields,
): string[] {
  const evidence: string[] = [];
  if (progressRatio !== undefined) {
    evidence.push(
      t('doughCheck.basis.time', { percent: formatQuantity('percent', progressRatio * 100) }),
    );
  }
  if (risePct !== undefined) {
    evidence.push(t('doughCheck.basis.rise', { percent: formatQuantity('percent', risePct) }));
  }
  if (pokeResponse !== undefined) {
    evidence.push(t('doughCheck.basis.poke', { response: t(`doughCheck.poke.${pokeResponse}`) }));
  }
  return evidence;
}
