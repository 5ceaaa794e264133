import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';

import { Button } from './Button';
import { Icon, type Glyph } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { TINTS, type Tint } from './tints';

interface BannerProps {
  title?: string;
  message: string;
  tint?: Tint;
  icon?: Glyph;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  title,
  message,
  tint = 'notice',
  icon = Info,
  action,
}: BannerProps): ReactNode {
  const { fill, foreground } = TINTS[tint];
  return (
    <Row
      gap="md"
      align="flex-start"
      style={[styles.banner, { backgroundColor: useTheme().colors[fill] }]}
    >
      <Icon icon={icon} color={foreground} />
      <Column gap="sm" align="flex-start" fills>
        <Column gap="none" aria-live="polite" style={styles.text}>
          {title !== undefined && (
            <Text isBold color={foreground}>
              {title}
            </Text>
          )}
          <Text color="text">{message}</Text>
        </Column>
        {action && <Button {...action} isCompact />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.md + 2, borderRadius: radius.inset },
  text: { alignSelf: 'stretch' },
});
