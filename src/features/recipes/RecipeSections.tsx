import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';

import type { Recipe } from '@/domain/recipes/recipe';
import { estimateTotalMinutes } from '@/domain/recipes/recipeDuration';
import { StepIllustration } from '@/features/bakes/StepIllustration';
import { useLocalization } from '@/i18n/localization';
import { spacing } from '@/theme/tokens';
import { Banner } from '@/ui/Banner';
import { IllustrationTile } from '@/ui/illustrations/Illustration';
import { Column, Row } from '@/ui/layout';
import { ListCard } from '@/ui/ListRow';
import { MethodList } from '@/ui/MethodList';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { openRecipeEditor } from './recipeNavigation';
import { listTimingRows } from './recipeTiming';

export function TimingSection({ recipe }: { recipe: Recipe }): ReactNode {
  const localization = useLocalization();
  const { t, formatDuration } = localization;
  return (
    <Section title={t('recipes.detail.timing')}>
      <ListCard>
        {listTimingRows(localization, recipe).map(({ kind, title, note, duration }) => (
          <Row key={kind} accessible gap="md" style={{ paddingVertical: spacing.sm }}>
            <IllustrationTile color="greenTile" style={{ width: 44, height: 44 }}>
              <StepIllustration kind={kind} size={36} />
            </IllustrationTile>
            <Column gap="none" fills>
              <Row justify="space-between" wraps style={{ rowGap: 0 }}>
                <Text isBold>{title}</Text>
                <Text variant="numberSmall">{duration}</Text>
              </Row>
              {note !== null && (
                <Text variant="caption" color="textMuted">
                  {note}
                </Text>
              )}
            </Column>
          </Row>
        ))}
      </ListCard>
      <Text variant="caption" color="textMuted">
        {t('recipes.detail.timingNote', { duration: formatDuration(estimateTotalMinutes(recipe)) })}
      </Text>
    </Section>
  );
}

export function MethodSection({ recipe }: { recipe: Recipe }): ReactNode {
  const { t } = useLocalization();
  return (
    <Section title={t('recipes.detail.method')}>
      {recipe.method === '' ? (
        <Banner
          icon={PencilLine}
          message={t('recipes.detail.noMethod')}
          action={{
            label: t('recipes.detail.addMethod'),
            onPress: () => openRecipeEditor(recipe.id),
          }}
        />
      ) : (
        <MethodList method={recipe.method} />
      )}
    </Section>
  );
}
