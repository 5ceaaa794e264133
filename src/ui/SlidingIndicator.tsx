import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { springs } from '@/theme/tokens';

interface SlidingIndicatorProps {
  selectedIndex: number;
  itemCount: number;
  children: ReactNode;
}

/** Covers one of `itemCount` equal columns of its parent, and slides to the selected one. */
export function SlidingIndicator({
  selectedIndex,
  itemCount,
  children,
}: SlidingIndicatorProps): ReactNode {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(`${selectedIndex * 100}%` as const, springs.quick) }],
  }));
  return (
    <Animated.View style={[styles.indicator, { width: `${100 / itemCount}%` }, positionStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  indicator: { position: 'absolute', top: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
