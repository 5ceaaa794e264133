import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/theme/theme';
import { radius } from '@/theme/tokens';

import { Icon, type Glyph } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { TINTS, type Tint } from './tints';

interface BadgeProps {
  label: string;
  tint?: Tint;
  icon?: Glyph;
}

export function Badge({ label, tint = 'neutral', icon }: BadgeProps): ReactNode {
  const { fill, foreground } = TINTS[tint];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: useTheme().colors[fill] }]}>
      {icon && <Icon icon={icon} size={13} color={foreground} />}
      <Text variant="caption" isBold color={foreground} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 3, borderRadius: radius.pill },
});
