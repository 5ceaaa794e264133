import { proposeProof } from './proofProposal';

it.each([
  ['proposes 60 minutes without a retard or a proof', 0, 0, false, 60],
  ['keeps an existing proof without a retard', 0, 90, false, 90],
  ['withdraws its proposal when the retard returns', 12, 60, true, 0],
  ['keeps an edited proposal when the retard returns', 12, 75, true, 75],
  ['keeps a 60-minute proof from the recipe', 12, 60, false, 60],
])('%s', (_, retardHours, proofMinutes, isProofProposed, expectedMinutes) => {
  expect(proposeProof({ retardHours, proofMinutes, isProofProposed }).proofMinutes).toBe(
    expectedMinutes,
  );
});
