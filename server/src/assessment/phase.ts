import type { DoughCheckFields } from '../../../src/domain/doughCheck/contract';

export type Phase = 'bulk' | 'roomProof' | 'retard' | 'unknown';

/** Without `stage`, a field that applies to only one stage implies that stage. */
export function resolvePhase(fields: DoughCheckFields): Phase {
  if (fields.stage === 'bulk') return 'bulk';
  if (fields.isRefrigerated === true) return 'retard';
  if (fields.stage === 'proof' || fields.pokeResponse !== undefined) return 'roomProof';
  return fields.risePct === undefined ? 'unknown' : 'bulk';
}
