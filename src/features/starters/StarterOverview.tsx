import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import type { StarterStatus } from '@/domain/starters/starterStatus';
import { useLocalization } from '@/i18n/localization';
import { JarIllustration } from '@/ui/illustrations/JarIllustration';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useIsNarrow } from '@/ui/useIsNarrow';

import { ScoreGauge } from './ScoreGauge';
import { describeReadiness } from './starterText';

const JAR_SIZES = { narrow: 96, regular: 116 };

interface StarterOverviewProps {
  status: StarterStatus | null;
  now: number;
  titleVariant: 'title' | 'heading';
}

/** The jar, the gauge and the readiness text, for a highlight card. */
export function StarterOverview({ status, now, titleVariant }: StarterOverviewProps): ReactNode {
  const { title, message } = describeReadiness(useLocalization(), status, now);
  const jarSize = useIsNarrow() ? JAR_SIZES.narrow : JAR_SIZES.regular;
  const isFocused = useIsFocused();
  return (
    <Column gap="sm">
      <Row gap="none" justify="space-around">
        {/* The drawing has empty margins, which would push the gauge out of a narrow card. */}
        <Column style={{ marginHorizontal: -jarSize / 6 }}>
          <JarIllustration phase={status?.phase ?? 'unfed'} size={jarSize} isAnimated={isFocused} />
        </Column>
        <ScoreGauge status={status} />
      </Row>
      <Column gap="none">
        <Text variant={titleVariant}>{title}</Text>
        <Text>{message}</Text>
      </Column>
    </Column>
  );
}
