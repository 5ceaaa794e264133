import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { createThemedStyles, useTheme } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';

import { Column } from './layout';
import { Text } from './Text';

export function Spinner({ label }: { label: string }): ReactNode {
  return (
    <Column align="center" aria-live="polite" style={useStyles().spinner}>
      <ActivityIndicator aria-label={label} size="large" color={useTheme().colors.secondary} />
      <Text color="textMuted" align="center">
        {label}
      </Text>
    </Column>
  );
}

/** `fraction` is between 0 and 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  spinner: { padding: spacing.xl },
  track: { height: 10, borderRadius: radius.pill, backgroundColor: colors.divider },
  fill: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.secondary },
}));
