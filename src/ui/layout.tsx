import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/theme/tokens';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  fills?: boolean;
}

export function Column({
  gap = 'md',
  align,
  justify,
  fills,
  style,
  ...props
}: LayoutProps): ReactNode {
  const layoutStyle = {
    gap: gap === 'none' ? 0 : spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layoutStyle, fills && styles.fill, style]} {...props} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wraps,
  style,
  ...props
}: LayoutProps & { wraps?: boolean }): ReactNode {
  return (
    <Column gap={gap} align={align} style={[styles.row, wraps && styles.wrap, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
