import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { FRAMING_GUIDE_DIAMETER_RATIO, type PokeResponse } from '@/domain/doughCheck/contract';
import { Illustration, INK_LINE } from '@/ui/illustrations/Illustration';

const DOUGH = '#FBE7BF';
const PAPER = '#FFFDF8';
const ACCENT = '#C8401B';

const PHONE_WIDTH = 76;

/** A phone's camera view, with the dough at the size that the server expects. */
export function FramingIllustration({ size }: { size: number }): ReactNode {
  const doughRadius = (PHONE_WIDTH * FRAMING_GUIDE_DIAMETER_RATIO) / 2;
  return (
    <Illustration size={size}>
      <Rect x={22} y={2} width={PHONE_WIDTH} height={116} rx={14} fill="#1D7368" {...INK_LINE} />
      <Path d="M53 10h14" {...INK_LINE} strokeWidth={4} />
      <Circle cx={60} cy={54} r={doughRadius} fill={DOUGH} {...INK_LINE} />
      <G fill={PAPER} stroke="#C99A52" strokeWidth={2}>
        <Circle cx={50} cy={43} r={4.5} />
        <Circle cx={71} cy={48} r={3} />
        <Circle cx={62} cy={67} r={3.8} />
        <Circle cx={46} cy={60} r={2.2} />
      </G>
      <Circle cx={60} cy={102} r={8} fill={PAPER} {...INK_LINE} />
    </Illustration>
  );
}

const TUB_BOTTOM_Y = 110;
const UNRISEN_HEIGHT = 34;

/** A straight-sided tub with a band at the dough's starting level. */
export function RiseIllustration({ risePct, size }: { risePct: number; size: number }): ReactNode {
  const surfaceY = TUB_BOTTOM_Y - UNRISEN_HEIGHT * (1 + risePct / 100);
  return (
    <Illustration size={size}>
      <Rect x={26} y={8} width={68} height={102} rx={9} fill={PAPER} {...INK_LINE} />
      <Path
        d={`M26 ${surfaceY}q34-9 68 0V101a9 9 0 0 1-9 9H35a9 9 0 0 1-9-9z`}
        fill="#F0C983"
        {...INK_LINE}
      />
      <Path
        d={`M20 ${TUB_BOTTOM_Y - UNRISEN_HEIGHT}h80`}
        {...INK_LINE}
        stroke={ACCENT}
        strokeWidth={5}
      />
    </Illustration>
  );
}

const POKED_DOUGH: Record<PokeResponse, { top: string; arrow: string }> = {
  fast: { top: 'M12 100c0-30 20-44 48-44s48 14 48 44z', arrow: 'M60 44V12M49 23l11-11 11 11' },
  slow: {
    top: 'M12 100c0-26 14-42 32-42 7 0 9 8 16 8s9-8 16-8c18 0 32 16 32 42z',
    arrow: 'M60 50V34M52 41l8-8 8 8',
  },
  none: {
    top: 'M12 100c0-24 12-38 30-38 10 0 6 24 18 24s8-24 18-24c18 0 30 14 30 38z',
    arrow: 'M48 44h24',
  },
};

export function PokeIllustration({
  response,
  size,
}: {
  response: PokeResponse;
  size: number;
}): ReactNode {
  const { top, arrow } = POKED_DOUGH[response];
  return (
    <Illustration size={size}>
      <Path d={top} fill="#F0C983" {...INK_LINE} />
      <Path d={arrow} {...INK_LINE} stroke={ACCENT} strokeWidth={5} />
    </Illustration>
  );
}
