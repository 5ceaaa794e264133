import type { ReactNode } from 'react';
import { View } from 'react-native';

import { splitMethod } from '@/domain/recipes/recipe';
import { createThemedStyles } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';

import { Card } from './Card';
import { Row } from './layout';
import { Text } from './Text';

export function MethodList({ method }: { method: string }): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {splitMethod(method).map((instruction, index) => (
        <Row key={index} accessible gap="md" align="flex-start">
          <View style={styles.marker}>
            <Text variant="numberSmall" color="onHighlight" maxFontSizeMultiplier={1.2}>
              {index + 1}
            </Text>
          </View>
          <Text style={styles.instruction}>{instruction}</Text>
        </Row>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.lg },
  marker: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.highlight,
  },
  instruction: { flex: 1, paddingTop: 3 },
}));
