import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useTheme } from '@/theme/theme';

const PIECE_COUNT = 24;
const DURATION_MS = 1800;
const FALL_DISTANCE = 150;
const PIECE_COLORS = ['primary', 'secondary', 'premium', 'highlight'] as const;

function ConfettiPiece({
  index,
  progress,
}: {
  index: number;
  progress: SharedValue<number>;
}): ReactNode {
  const backgroundColor = useTheme().colors[PIECE_COLORS[index % PIECE_COLORS.length] ?? 'primary'];
  const angle = (index / PIECE_COUNT) * 2 * Math.PI;
  const distance = 70 + (index % 3) * 42;
  const motionStyle = useAnimatedStyle(() => {
    const fraction = progress.get();
    const spread = distance * (1 - (1 - fraction) ** 4);
    return {
      opacity: Math.min(1, (1 - fraction) * 4),
      transform: [
        { translateX: Math.cos(angle) * spread },
        { translateY: Math.sin(angle) * spread * 0.6 + FALL_DISTANCE * fraction ** 2 },
        { rotate: `${angle + fraction * 9}rad` },
      ],
    };
  });
  return <Animated.View style={[styles.piece, { backgroundColor }, motionStyle]} />;
}

/** Bursts once from the centre of its parent. With reduced motion it draws nothing. */
export function Confetti(): ReactNode {
  const progress = useSharedValue(0);
  const isMotionReduced = useReducedMotion();
  useEffect(
    () => progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear })),
    [progress],
  );
  if (isMotionReduced) return null;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.origin]}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <ConfettiPiece key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  piece: { position: 'absolute', width: 12, height: 7, borderRadius: 3 },
});
