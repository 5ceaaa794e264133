export const PROPOSED_PROOF_MINUTES = 60;

export interface ProofValues {
  retardHours: number;
  proofMinutes: number;
  /** True when `proofMinutes` came from `proposeProof` and not from the baker or the recipe. */
  isProofProposed: boolean;
}

export function hasProposedProof({ proofMinutes, isProofProposed }: ProofValues): boolean {
  return isProofProposed && proofMinutes === PROPOSED_PROOF_MINUTES;
}

/**
 * Dough without a retard needs a room proof. Proposes one when both are 0, and withdraws an unedited
 * proposal when the retard returns.
 */
export function proposeProof(values: ProofValues): Omit<ProofValues, 'retardHours'> {
  const { retardHours, proofMinutes, isProofProposed } = values;
  if (retardHours === 0 && proofMinutes === 0) {
    return { proofMinutes: PROPOSED_PROOF_MINUTES, isProofProposed: true };
  }
  if (retardHours > 0 && hasProposedProof(values)) {
    return { proofMinutes: 0, isProofProposed: false };
  }
  return { proofMinutes, isProofProposed };
}
