import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { BakeFocus } from '@/domain/bakes/bakeFocus';
import { BakeButtons } from '@/features/bakes/BakeButtons';
import { FocusIllustration } from '@/features/bakes/FocusIllustration';
import {
  formatNextEvents,
  getFocusInstruction,
  getFocusTitle,
  getFocusTone,
  isTaskDue,
} from '@/features/bakes/focusPresentation';
import { FocusTimer } from '@/features/bakes/FocusTimer';
import { PhaseProgress } from '@/features/bakes/PhaseProgress';
import { useLocalization } from '@/i18n/localization';
import { spacing } from '@/theme/tokens';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useIsNarrow } from '@/ui/useIsNarrow';

import { BakeLink } from './BakeLink';

// More lines would push the buttons off a small screen. The bake's page has the whole instruction.
const NARROW_INSTRUCTION_LINE_COUNT = 6;

export function FeaturedBakeCard({ focus, now }: { focus: BakeFocus; now: number }): ReactNode {
  const localization = useLocalization();
  const isNarrow = useIsNarrow();
  const { t } = localization;
  const hasInstruction = isTaskDue(focus) || focus.event.type === 'feeding';
  const nextEvents = formatNextEvents(localization, focus, now, hasInstruction || isNarrow ? 1 : 2);
  return (
    <Card tone={getFocusTone(focus)}>
      <BakeLink focus={focus} now={now}>
        <Column gap="none">
          <Row align="flex-start">
            <Column gap="none" fills>
              <Row gap="xs">
                <Text variant="label" numberOfLines={2}>
                  {focus.bake.recipe.title}
                </Text>
                <Icon icon={ChevronRight} size={14} />
              </Row>
              <Text variant="title" maxFontSizeMultiplier={1.15}>
                {getFocusTitle(localization, focus)}
              </Text>
            </Column>
            <Column style={styles.illustration}>
              <FocusIllustration focus={focus} size={isNarrow ? 48 : 76} />
            </Column>
          </Row>
          <FocusTimer focus={focus} size="large" />
        </Column>
        {hasInstruction && (
          <Text
            variant="bodyLarge"
            numberOfLines={isNarrow ? NARROW_INSTRUCTION_LINE_COUNT : undefined}
          >
            {getFocusInstruction(localization, focus)}
          </Text>
        )}
        <PhaseProgress focus={focus} />
        {nextEvents !== '' && (
          <Row align="baseline">
            <Text isBold style={styles.nextLabel}>
              {t('bakes.status.next')}
            </Text>
            <Text>{nextEvents}</Text>
          </Row>
        )}
      </BakeLink>
      <BakeButtons focus={focus} mainVariant="highlight" />
    </Card>
  );
}

const styles = StyleSheet.create({
  illustration: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
  nextLabel: { flexShrink: 0 },
});
