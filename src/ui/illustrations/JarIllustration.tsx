import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { INK } from '@/theme/colors';

import { Illustration, INK_LINE } from './Illustration';

export type JarPhase = 'rising' | 'atPeak' | 'pastPeak' | 'feedingOverdue' | 'refrigerated';

const JAR_PATH =
  'M34 22h52v6c0 4 8 6 8 16v56a12 12 0 0 1-12 12H38a12 12 0 0 1-12-12V44c0-10 8-12 8-16z';

const SURFACES: Record<JarPhase, string> = {
  rising: 'M26 60q34-10 68 0',
  atPeak: 'M26 49q34-14 68 0',
  pastPeak: 'M26 56q34 8 68 0',
  feedingOverdue: 'M26 62q34 4 68 0',
  refrigerated: 'M26 61q34-2 68 0',
};

export function JarIllustration({ phase, size }: { phase: JarPhase; size: number }): ReactNode {
  return (
    <Illustration size={size}>
      <Path d={JAR_PATH} fill="#FFFDF8" />
      <Path d={`${SURFACES[phase]}V100a12 12 0 0 1-12 12H38a12 12 0 0 1-12-12z`} fill="#F6DCAA" />
      <Path d={SURFACES[phase]} {...INK_LINE} />
      <G fill="#FFFDF8" stroke="#C99A52" strokeWidth={1.5}>
        <Circle cx={40} cy={103} r={2.4} />
        <Circle cx={76} cy={103} r={3.2} />
      </G>
      <Path d={JAR_PATH} {...INK_LINE} />
      <Rect x={29} y={9} width={62} height={14} rx={5} fill="#1D7368" {...INK_LINE} />
      <Rect
        x={23}
        y={90}
        width={74}
        height={6}
        rx={3}
        fill="#E8663C"
        {...INK_LINE}
        strokeWidth={2.4}
      />
      <Circle cx={48} cy={73} r={3} fill={INK} />
      <Circle cx={72} cy={73} r={3} fill={INK} />
      <Path d="M54 79q6 6 12 0" {...INK_LINE} />
    </Illustration>
  );
}
