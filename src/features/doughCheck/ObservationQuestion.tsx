import type { ReactNode } from 'react';

import { pokeResponseSchema, type DoughStage } from '@/domain/doughCheck/contract';
import type { DoughObservation } from '@/domain/doughCheck/doughCheckRules';
import { useLocalization } from '@/i18n/localization';
import { createThemedStyles } from '@/theme/theme';
import { borderWidth, radius, spacing } from '@/theme/tokens';
import { Card } from '@/ui/Card';
import { IllustrationTile } from '@/ui/illustrations/Illustration';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import { PokeIllustration, RiseIllustration } from './doughIllustrations';

const RISE_OPTIONS_PCT = [10, 30, 50, 75, 100, 150];
const ILLUSTRATION_SIZE = 58;

interface ObservationQuestionProps {
  stage: DoughStage | undefined;
  observation: DoughObservation;
  onChange: (observation: DoughObservation) => void;
}

/** The rise in bulk, or the poke test in a proof. Pressing the chosen answer clears it. */
export function ObservationQuestion({
  stage,
  observation,
  onChange,
}: ObservationQuestionProps): ReactNode {
  const { t, formatQuantity } = useLocalization();
  const styles = useStyles();
  const question = t(stage === 'bulk' ? 'doughCheck.riseQuestion' : 'doughCheck.pokeQuestion');
  const options =
    stage === 'bulk'
      ? RISE_OPTIONS_PCT.map((risePct) => ({
          answer: { risePct },
          isSelected: observation.risePct === risePct,
          label: formatQuantity('percent', risePct),
          illustration: <RiseIllustration risePct={risePct} size={ILLUSTRATION_SIZE} />,
        }))
      : pokeResponseSchema.options.map((pokeResponse) => ({
          answer: { pokeResponse },
          isSelected: observation.pokeResponse === pokeResponse,
          label: t(`doughCheck.poke.${pokeResponse}`),
          illustration: <PokeIllustration response={pokeResponse} size={ILLUSTRATION_SIZE} />,
        }));

  return (
    <Card>
      <Column gap="none">
        <Text role="heading" variant="heading">
          {question}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('doughCheck.questionHint')}
        </Text>
      </Column>
      <Row role="radiogroup" aria-label={question} align="stretch" wraps>
        {options.map(({ answer, isSelected, label, illustration }) => (
          <Touchable
            key={label}
            label={label}
            role="radio"
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => onChange(isSelected ? {} : answer)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <IllustrationTile color="greenTile" style={styles.tile}>
              {illustration}
            </IllustrationTile>
            <Text
              isBold
              align="center"
              maxFontSizeMultiplier={1.3}
              color={isSelected ? 'onHighlight' : 'text'}
            >
              {label}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    flexGrow: 1,
    flexBasis: '28%',
    gap: 2,
    padding: spacing.xs,
    borderRadius: radius.inset + 2,
    borderWidth: borderWidth.outline,
    borderColor: colors.surface,
  },
  selected: { borderColor: colors.outline, backgroundColor: colors.highlight },
  tile: { paddingVertical: spacing.xs },
}));
