import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { recipeCategorySchema, type RecipeCategory } from '@/domain/recipes/recipe';
import { useLocalization } from '@/i18n/localization';
import { spacing } from '@/theme/tokens';
import { Chip } from '@/ui/Chip';

interface CategoryFilterProps {
  category: RecipeCategory | null;
  onChange: (category: RecipeCategory | null) => void;
}

export function CategoryFilter({ category, onChange }: CategoryFilterProps): ReactNode {
  const { t } = useLocalization();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('recipes.editor.category')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {[null, ...recipeCategorySchema.options].map((option) => (
        <Chip
          key={option ?? 'all'}
          label={t(`recipes.category.${option ?? 'all'}`)}
          isSelected={option === category}
          onPress={() => onChange(option)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.gutter },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
