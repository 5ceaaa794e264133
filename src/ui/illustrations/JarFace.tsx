import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import type { StarterPhase } from '@/domain/starters/starterStatus';
import { INK } from '@/theme/colors';

import { INK_LINE } from './Illustration';

/** `unfed` is a starter without feedings. */
export type JarPhase = StarterPhase | 'unfed';

const OPEN_EYES = (
  <G fill={INK}>
    <Circle cx={48} cy={0} r={3} />
    <Circle cx={72} cy={0} r={3} />
  </G>
);

const CHEEKS = (
  <G fill="#F3A58A">
    <Circle cx={39} cy={7} r={4} />
    <Circle cx={81} cy={7} r={4} />
  </G>
);

// Each face has its eyes at y = 0.
const FACES: Record<JarPhase, ReactNode> = {
  unfed: (
    <>
      {OPEN_EYES}
      {CHEEKS}
      <Ellipse cx={60} cy={9} rx={3} ry={3.6} fill={INK} />
    </>
  ),
  rising: (
    <>
      {OPEN_EYES}
      <Path d="M54 6q6 6 12 0" {...INK_LINE} />
    </>
  ),
  atPeak: (
    <>
      {CHEEKS}
      <Path d="M44 1q4-6 8 0M68 1q4-6 8 0" {...INK_LINE} />
      <Path d="M53 6h14a7 7 0 0 1-14 0z" fill={INK} />
    </>
  ),
  pastPeak: (
    <>
      {OPEN_EYES}
      <Path d="M54 9q3-2 6 0t6 0" {...INK_LINE} strokeWidth={2.6} />
    </>
  ),
  feedingOverdue: (
    <>
      {OPEN_EYES}
      <Path d="M42 -5l8-3M78 -5l-8-3" {...INK_LINE} strokeWidth={2.4} />
      <Path d="M54 11q6-6 12 0" {...INK_LINE} />
    </>
  ),
  refrigerated: (
    <>
      {CHEEKS}
      <Path d="M44 -1q4 5 8 0M68 -1q4 5 8 0M57 9q3 2 6 0" {...INK_LINE} />
    </>
  ),
};

export function JarFace({ phase, eyeY }: { phase: JarPhase; eyeY: number }): ReactNode {
  return <G transform={`translate(0 ${eyeY})`}>{FACES[phase]}</G>;
}
