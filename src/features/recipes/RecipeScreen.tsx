import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { isInRange } from '@/domain/math';
import { scaleRecipe } from '@/domain/recipes/ingredients';
import { RECIPE_RANGES, recipeContentSchema, type Recipe } from '@/domain/recipes/recipe';
import { openPlan } from '@/features/planner/plannerNavigation';
import { useLocalization } from '@/i18n/localization';
import { useServices } from '@/services/ServicesProvider';
import { Button } from '@/ui/Button';
import { useSchemaForm } from '@/ui/form/useSchemaForm';
import { IconButton } from '@/ui/IconButton';
import { IngredientList } from '@/ui/IngredientList';
import type { MenuItem } from '@/ui/overlay/prompts';
import { runAction } from '@/ui/overlay/toast';
import { navigateBack } from '@/ui/screen/navigateBack';
import { ScrollBody } from '@/ui/screen/ScrollBody';
import { StackScreen } from '@/ui/screen/StackScreen';
import { Section } from '@/ui/Section';

import { MissingRecipeScreen } from './MissingRecipeScreen';
import { copyRecipe, deleteRecipeWithUndo } from './recipeActions';
import { openRecipeEditor } from './recipeNavigation';
import { MethodSection, TimingSection } from './RecipeSections';
import { RecipeSummaryCard } from './RecipeSummaryCard';
import { ScaleControls } from './ScaleControls';
import { showShareMenu } from './shareMenu';
import { useRecipe } from './useRecipes';

const scaleSchema = recipeContentSchema.pick({ flourG: true });

function RecipeDetail({ recipe, onDelete }: { recipe: Recipe; onDelete: () => void }): ReactNode {
  const { t } = useLocalization();
  const services = useServices();
  // One id per screen, so that a double tap saves one copy.
  const [copyId] = useState(services.createId);
  const { control, handleSubmit } = useSchemaForm(scaleSchema, { flourG: recipe.flourG });
  const flourG = useWatch({ control, name: 'flourG' });
  const scaledRecipe = isInRange(flourG, RECIPE_RANGES.flourG)
    ? scaleRecipe(recipe, flourG)
    : recipe;
  const isCurated = recipe.source === 'curated';

  const saveCopy = (): Promise<void> => copyRecipe(services, recipe, copyId);
  const startBake = handleSubmit(() =>
    openPlan({ recipeId: recipe.id, flourG: scaledRecipe.flourG }),
  );

  const userMenuItems: MenuItem[] = [
    { title: t('recipes.detail.duplicate'), icon: Copy, onSelect: saveCopy },
    { title: t('common.delete'), icon: Trash, isDestructive: true, onSelect: onDelete },
  ];
  const secondaryAction = isCurated
    ? { label: t('recipes.detail.saveToMine'), onPress: () => runAction(saveCopy) }
    : { label: t('common.edit'), onPress: () => openRecipeEditor(recipe.id) };

  return (
    <StackScreen
      title={t(`recipes.category.${recipe.category}`)}
      overline={t(isCurated ? 'recipes.list.curated' : 'recipes.list.mine')}
      actions={
        <IconButton
          icon={Share}
          label={t('recipes.share.action')}
          onPress={() => showShareMenu(services, scaledRecipe)}
        />
      }
      menuItems={isCurated ? [] : userMenuItems}
      footer={
        <>
          <Button fills {...secondaryAction} />
          <Button
            fills
            variant="primary"
            label={t('recipes.detail.startBake')}
            onPress={() => runAction(startBake)}
          />
        </>
      }
    >
      <ScrollBody>
        <RecipeSummaryCard recipe={scaledRecipe} />
        <Section title={t('recipes.detail.ingredients')}>
          <ScaleControls control={control} baseFlourG={recipe.flourG} />
          <IngredientList recipe={scaledRecipe} />
        </Section>
        <TimingSection recipe={recipe} />
        <MethodSection recipe={recipe} />
      </ScrollBody>
    </StackScreen>
  );
}

export function RecipeScreen({ recipeId }: { recipeId: string }): ReactNode {
  const services = useServices();
  // A deleted recipe stays on screen for the length of the back transition.
  const [deletedRecipe, setDeletedRecipe] = useState<Recipe | null>(null);
  const recipe = useRecipe(recipeId) ?? deletedRecipe;
  if (!recipe) return <MissingRecipeScreen />;

  const deleteAndClose = (): void => {
    setDeletedRecipe(recipe);
    deleteRecipeWithUndo(services, recipe);
    navigateBack();
  };

  // The key resets the scale after an edit of the flour weight.
  return <RecipeDetail key={recipe.flourG} recipe={recipe} onDelete={deleteAndClose} />;
}
