import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';

import { Icon, type Glyph } from './Icon';
import { Column, Row } from './layout';
import { ListCard } from './ListRow';
import { Section } from './Section';
import { Text } from './Text';
import { TINTS, type Tint } from './tints';

interface FeatureListProps {
  title: string;
  tint: Tint;
  features: { icon: Glyph; title: string; detail: string }[];
}

/** A section of read-only rows, each with an icon on a tinted tile. */
export function FeatureList({ title, tint, features }: FeatureListProps): ReactNode {
  const { fill, foreground } = TINTS[tint];
  const backgroundColor = useTheme().colors[fill];
  return (
    <Section title={title}>
      <ListCard>
        {features.map((feature) => (
          <Row key={feature.title} gap="md" accessible style={styles.row}>
            <View style={[styles.iconTile, { backgroundColor }]}>
              <Icon icon={feature.icon} color={foreground} />
            </View>
            <Column gap="none" fills>
              <Text isBold>{feature.title}</Text>
              <Text variant="caption" color="textMuted">
                {feature.detail}
              </Text>
            </Column>
          </Row>
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  iconTile: { padding: 10, borderRadius: radius.field },
});
