import { memo, type ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import type { StepKind } from '@/domain/bakes/bake';
import { Illustration, INK_LINE } from '@/ui/illustrations/Illustration';

const DOUGH = '#FBE7BF';
const BUBBLE = '#C99A52';
const WHITE = '#FFFDF8';
const YELLOW = '#FFC650';
const ORANGE = '#E8663C';
const CRUST = '#D98C3F';
const WOOD = '#E3B16B';
const ICE = '#BFE3DC';

const bowl = (
  <G {...INK_LINE}>
    <Path d="M12 62h96c0 24-14 40-32 42H44C26 102 12 86 12 62z" fill={YELLOW} />
    <Path d="M16 78h88" />
  </G>
);

const oven = (
  <G {...INK_LINE}>
    <Path d="M26 104v7M94 104v7" />
    <Rect x={14} y={14} width={92} height={90} rx={13} fill={WHITE} />
    <Path d="M14 38h92" />
    <Circle cx={31} cy={26} r={4.5} fill={ORANGE} />
    <Circle cx={47} cy={26} r={4.5} fill={YELLOW} />
    <Path d="M68 26h24" />
    <Rect x={25} y={48} width={70} height={45} rx={8} fill={YELLOW} />
  </G>
);

const DRAWINGS: Record<StepKind, ReactNode> = {
  mix: (
    <>
      <G {...INK_LINE}>
        <Path d="M66 56 93 14a5 5 0 0 1 9 6L75 61z" fill={WOOD} />
        <Path
          d="M21 62c0-9 7-13 13-12 2-10 14-14 22-8 7-4 17 0 18 8 10-4 24 1 25 12z"
          fill={DOUGH}
        />
      </G>
      <G fill={WHITE} {...INK_LINE} strokeWidth={2}>
        <Circle cx={26} cy={34} r={3.5} />
        <Circle cx={41} cy={24} r={2.6} />
        <Circle cx={57} cy={28} r={2} />
      </G>
      {bowl}
    </>
  ),
  autolyse: (
    <>
      {bowl}
      <G {...INK_LINE}>
        <Path
          d="M8 70c1-10 3-17 10-20 22-8 62-8 84 0 7 3 9 10 10 20-9 6-17-3-26 1s-17 4-26 0-17 4-26 2-17 2-26-3z"
          fill={WHITE}
        />
        <Path d="M38 49l-4 18M60 47v18M82 49l4 16" stroke={ORANGE} />
        <Path d="M62 22h11L62 35h11M83 9h14L83 26h14" />
      </G>
    </>
  ),
  bulk: (
    <>
      <Path d="M22 62c2-24 19-36 38-36s36 12 38 36z" fill={DOUGH} {...INK_LINE} />
      <G fill={WHITE} stroke={BUBBLE} strokeWidth={2}>
        <Circle cx={46} cy={45} r={4.4} />
        <Circle cx={68} cy={38} r={2.8} />
        <Circle cx={79} cy={51} r={3.6} />
      </G>
      {bowl}
    </>
  ),
  fold: (
    <>
      <G {...INK_LINE}>
        <Path
          d="M22 62c2-9 12-11 24-13 13-2 20-9 17-16-2-5-9-5-13-3-7 2-11-7-4-12 14-10 36-3 40 14 2 11 9 19 12 30z"
          fill={DOUGH}
        />
        <Path d="M74 32c2 8 0 15-6 21" stroke={BUBBLE} strokeWidth={2.5} />
        <Path d="M33 15c-9 3-14 11-14 22M12 31l7 8 8-7" />
      </G>
      {bowl}
    </>
  ),
  shape: (
    <G {...INK_LINE}>
      <Rect x={8} y={88} width={104} height={13} rx={6.5} fill={WOOD} />
      <Path d="M76 42h32v38a8 8 0 0 1-8 8H76z" fill={ICE} />
      <Rect x={72} y={29} width={40} height={14} rx={7} fill={ORANGE} />
      <Path
        d="M14 74c0-20 16-33 36-33s36 13 36 33c0 10-9 14-20 14H34c-11 0-20-4-20-14z"
        fill={DOUGH}
      />
      <Path d="M28 67c3-8 9-13 17-15" stroke={WHITE} strokeWidth={4} />
      <Path d="M18 38c6-7 14-11 23-12" />
    </G>
  ),
  proof: (
    <G {...INK_LINE}>
      <Path d="M20 62c3-19 19-29 40-29s37 10 40 29z" fill={DOUGH} />
      <Path d="M53 47c3 5 11 5 14 0" stroke={BUBBLE} />
      <Path d="M14 66h92c-2 21-14 34-30 35H44C28 100 16 87 14 66z" fill={WOOD} />
      <Path d="M19 79h82M26 90h68" strokeWidth={2.4} />
      <Rect x={9} y={58} width={102} height={11} rx={5.5} fill={WOOD} />
      <Path d="M38 24l-3-7M60 21v-8M82 24l3-7" />
    </G>
  ),
  retard: (
    <G {...INK_LINE}>
      <Path d="M38 106v6M82 106v6" />
      <Rect x={26} y={8} width={68} height={98} rx={13} fill={WHITE} />
      <Path d="M26 42V21A13 13 0 0 1 39 8h42a13 13 0 0 1 13 13v21z" fill={ICE} />
      <Path d="M37 22v10M37 52v16" />
      <Path d="M66 58v32M52 66l28 16M52 82l28-16M61 60l5 5 5-5M61 88l5-5 5 5" stroke="#1D7368" />
    </G>
  ),
  preheat: (
    <>
      {oven}
      <Path
        d="M44 84c-7-9 7-17 0-27M60 84c-7-9 7-17 0-27M76 84c-7-9 7-17 0-27"
        {...INK_LINE}
        stroke="#C8401B"
        strokeWidth={4}
      />
    </>
  ),
  bake: (
    <>
      {oven}
      <Ellipse cx={60} cy={85} rx={27} ry={3} fill={ORANGE} />
      <Path
        d="M36 77c0-12 11-20 24-20s24 8 24 20c0 6-9 8-24 8s-24-2-24-8z"
        fill={CRUST}
        {...INK_LINE}
      />
      <Path d="M50 67l-3 7M60 65v8M70 67l3 7" {...INK_LINE} stroke={DOUGH} />
    </>
  ),
};

export const StepIllustration = memo(function StepIllustration({
  kind,
  size,
}: {
  kind: StepKind;
  size: number;
}): ReactNode {
  return <Illustration size={size}>{DRAWINGS[kind]}</Illustration>;
});
