import { useEffect, type ReactNode } from 'react';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedProps,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { Circle, G } from 'react-native-svg';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const JAR_FLOOR_Y = 107;
const RISE_DURATION_MS = 5200;

// `offset` is the fraction of the way to the surface. At rest, none is behind the face or the band.
const BUBBLES = [
  { x: 77, radius: 3, offset: 0.05 },
  { x: 41, radius: 2.2, offset: 0.1 },
  { x: 36, radius: 3.2, offset: 0.88 },
  { x: 84, radius: 2.4, offset: 0.78 },
  { x: 58, radius: 1.6, offset: 0.02 },
  { x: 60, radius: 2, offset: 0.95 },
  { x: 74, radius: 3.4, offset: 0.92 },
  { x: 47, radius: 1.7, offset: 0.8 },
  { x: 33, radius: 1.7, offset: 0.6 },
  { x: 87, radius: 1.6, offset: 0.36 },
];

type Bubble = (typeof BUBBLES)[number];

interface RisingBubbleProps extends Bubble {
  travel: number;
  progress: SharedValue<number>;
}

function RisingBubble({ x, radius, offset, travel, progress }: RisingBubbleProps): ReactNode {
  const animatedProps = useAnimatedProps(() => {
    const fraction = (offset + progress.get()) % 1;
    return {
      cy: JAR_FLOOR_Y - fraction * travel,
      opacity: Math.min(1, 8 * fraction, 8 * (1 - fraction)),
    };
  });
  return <AnimatedCircle cx={x} r={radius} animatedProps={animatedProps} />;
}

function RisingBubbles({ bubbles, travel }: { bubbles: Bubble[]; travel: number }): ReactNode {
  const progress = useSharedValue(0);

  useEffect(() => {
    const rise = withTiming(1, { duration: RISE_DURATION_MS, easing: Easing.linear });
    progress.set(withRepeat(rise, -1));
    return () => cancelAnimation(progress);
  }, [progress]);

  return bubbles.map((bubble) => (
    <RisingBubble key={bubble.x} {...bubble} travel={travel} progress={progress} />
  ));
}

interface JarBubblesProps {
  count: number;
  /** The highest point that a bubble's centre reaches. */
  topY: number;
  isAnimated: boolean;
}

export function JarBubbles({ count, topY, isAnimated }: JarBubblesProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const bubbles = BUBBLES.slice(0, count);
  const travel = JAR_FLOOR_Y - topY;
  return (
    <G fill="#FFFDF8" stroke="#C99A52" strokeWidth={1.5}>
      {isAnimated && !isMotionReduced ? (
        <RisingBubbles bubbles={bubbles} travel={travel} />
      ) : (
        bubbles.map(({ x, radius, offset }) => (
          <Circle key={x} cx={x} cy={JAR_FLOOR_Y - offset * travel} r={radius} />
        ))
      )}
    </G>
  );
}
