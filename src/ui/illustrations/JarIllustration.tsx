import { memo, type ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';

import { Illustration, INK_LINE } from './Illustration';
import { JarBubbles } from './JarBubbles';
import { JarFace, type JarPhase } from './JarFace';

const JAR_PATH =
  'M34 22h52v6c0 4 8 6 8 16v56a12 12 0 0 1-12 12H38a12 12 0 0 1-12-12V44c0-10 8-12 8-16z';

/** Closes a path that ends on the right wall, along the bottom of the jar. */
const JAR_BOTTOM_PATH = 'V100a12 12 0 0 1-12 12H38a12 12 0 0 1-12-12z';

interface JarContents {
  /** The surface's y at the walls, and how far its control point lies below that. */
  surfaceY: number;
  surfaceDip: number;
  bubbleCount: number;
  /** The face is on the starter when that is high enough, otherwise on the glass above it. */
  eyeY: number;
  /** Drawn on the glass, behind the starter. */
  background?: ReactNode;
}

const CONTENTS: Record<JarPhase, JarContents> = {
  unfed: { surfaceY: 100, surfaceDip: 0, bubbleCount: 0, eyeY: 62 },
  rising: { surfaceY: 62, surfaceDip: -10, bubbleCount: 5, eyeY: 73 },
  atPeak: { surfaceY: 46, surfaceDip: -18, bubbleCount: 10, eyeY: 70 },
  pastPeak: {
    surfaceY: 58,
    surfaceDip: 12,
    bubbleCount: 4,
    eyeY: 74,
    // The residue that a falling starter leaves on the glass.
    background: <Path d="M26 45q9 5 17 1t17 1 17-1 17 0v24H26z" fill="#FBEED2" />,
  },
  feedingOverdue: {
    surfaceY: 84,
    surfaceDip: 2,
    bubbleCount: 1,
    eyeY: 54,
    // The layer of liquid on an underfed starter.
    background: <Rect x={26} y={76} width={68} height={10} fill="#C9B08A" />,
  },
  refrigerated: {
    surfaceY: 80,
    surfaceDip: -2,
    bubbleCount: 2,
    eyeY: 59,
    background: (
      <>
        <Path d={JAR_PATH} fill="#DDEFF7" />
        <Path
          d="M60 31v14M54 34.5l12 7M66 34.5l-12 7"
          {...INK_LINE}
          stroke="#5B9DBD"
          strokeWidth={2.2}
        />
      </>
    ),
  },
};

interface JarIllustrationProps {
  phase: JarPhase;
  size: number;
  /** Makes the bubbles rise while the starter is active, unless motion is reduced. */
  isAnimated?: boolean;
}

export const JarIllustration = memo(function JarIllustration({
  phase,
  size,
  isAnimated = false,
}: JarIllustrationProps): ReactNode {
  const { surfaceY, surfaceDip, bubbleCount, eyeY, background } = CONTENTS[phase];
  const surfacePath = `M26 ${surfaceY}q34 ${surfaceDip} 68 0`;
  const isFermenting = phase === 'rising' || phase === 'atPeak' || phase === 'pastPeak';
  return (
    <Illustration size={size}>
      <Path d={JAR_PATH} fill="#FFFDF8" />
      {background}
      <Path d={surfacePath + JAR_BOTTOM_PATH} fill="#F6DCAA" />
      <JarBubbles
        count={bubbleCount}
        topY={surfaceY + 3 + Math.max(0, surfaceDip / 2)}
        isAnimated={isAnimated && isFermenting}
      />
      <Path d={surfacePath + JAR_PATH} {...INK_LINE} />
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
      <JarFace phase={phase} eyeY={eyeY} />
    </Illustration>
  );
});
