import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import type { Step } from '@/domain/bakes/bake';
import { createThemedStyles } from '@/theme/theme';
import { borderWidth, radius } from '@/theme/tokens';
import { Icon } from '@/ui/Icon';

export const MARKER_SIZE = 22;

/** `due` is a current step with a task to do. `goal` is a finish that has yet to come. */
export type MarkerState = Step['state'] | 'due' | 'goal';

export function TimelineMarker({ state }: { state: MarkerState }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Animated.View
        key={state}
        entering={ZoomIn.springify()}
        style={[styles.marker, styles[state]]}
      >
        {state === 'done' && <Icon icon={Check} size={13} color="onFill" />}
        {state === 'skipped' && <Icon icon={Minus} size={13} color="textMuted" />}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { width: MARKER_SIZE, alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  pending: { width: 14, height: 14, borderWidth: borderWidth.outline, borderColor: colors.border },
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
