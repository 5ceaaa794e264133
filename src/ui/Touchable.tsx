import { useState, type ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import type { HapticKind } from '@/services/haptics';
import { useTheme } from '@/theme/theme';
import { PRESS_DURATION_MS } from '@/theme/tokens';

import { useActivePress } from './activePress';
import { useHaptics } from './useHaptics';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** Read by screen readers in place of the content. */
  label: string;
  role?: Role;
  onPress: () => void;
  haptic?: HapticKind;
  /** Animates the press, which moves the control into a shadow at this offset. 0 draws no shadow. */
  shadowOffset?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a role, a label, press feedback and a haptic. */
export function Touchable({
  label,
  role = 'button',
  onPress,
  onPressIn,
  onPressOut,
  haptic = 'press',
  shadowOffset,
  disabled,
  style,
  ...props
}: TouchableProps): ReactNode {
  const { isDark, getShadowStyle } = useTheme();
  const playHaptic = useHaptics();
  const isMotionReduced = useReducedMotion();
  const [isPressed, setIsPressed] = useState(false);
  useActivePress(isPressed);

  // An animated component renders several times slower, so a control that only dims is a plain one.
  const isAnimated = shadowOffset !== undefined;
  const Control = isAnimated ? AnimatedPressable : Pressable;
  const visibleOffset = isAnimated && !isDark && !disabled ? shadowOffset : 0;
  const displacement = isPressed && !isMotionReduced ? visibleOffset : 0;
  const pressOpacity = isPressed && displacement === 0 ? 0.7 : 1;

  return (
    <Control
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => {
        playHaptic(haptic);
        onPress();
      }}
      onPressIn={(event) => {
        setIsPressed(true);
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        setIsPressed(false);
        onPressOut?.(event);
      }}
      style={[
        style,
        { opacity: disabled ? 0.4 : pressOpacity },
        visibleOffset > 0 && getShadowStyle(visibleOffset - displacement),
        isAnimated && {
          transform: [{ translateX: displacement }, { translateY: displacement }],
          transitionProperty: ['opacity', 'transform', 'boxShadow'],
          transitionDuration: PRESS_DURATION_MS,
        },
      ]}
      {...props}
    />
  );
}
