import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { memo, type ReactNode } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import type { Step } from '@/domain/bakes/bake';
import { createThemedStyles } from '@/theme/theme';
import { borderWidth, radius } from '@/theme/tokens';
import { Icon } from '@/ui/Icon';

export const MARKER_SIZE = 22;

const TRANSITION_DURATION_MS = 300;

/** `due` is a current step with a task to do. `goal` is a finish that has yet to come. */
export type MarkerState = Step['state'] | 'due' | 'goal';

export const TimelineMarker = memo(function TimelineMarker({
  state,
}: {
  state: MarkerState;
}): ReactNode {
  const styles = useStyles();
  const transitionDuration = useReducedMotion() ? 0 : TRANSITION_DURATION_MS;
  return (
    <Animated.View
      style={[
        styles.marker,
        styles[state],
        { transitionProperty: ['transform', 'backgroundColor', 'borderColor'], transitionDuration },
      ]}
    >
      {state === 'done' && <Icon icon={Check} size={13} color="onFill" />}
      {state === 'skipped' && <Icon icon={Minus} size={13} color="textMuted" />}
    </Animated.View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    transform: [{ scale: 1 }],
  },
  pending: { borderWidth: 3, borderColor: colors.border, transform: [{ scale: 0.65 }] },
  current: { borderWidth: 6, borderColor: colors.secondary },
  due: { borderWidth: 6, borderColor: colors.primary },
  done: { backgroundColor: colors.secondary },
  skipped: { backgroundColor: colors.inset },
  goal: {
    borderWidth: borderWidth.outline,
    borderColor: colors.outline,
    backgroundColor: colors.highlight,
  },
}));
