import { useState, type ReactNode } from 'react';
import type { FieldErrors } from 'react-hook-form';

import { findUserRecipe } from '@/db/recipeRepository';
import {
  DEFAULT_RECIPE_CONTENT,
  RECIPE_RANGES,
  recipeContentSchema,
  type Recipe,
  type RecipeContent,
} from '@/domain/recipes/recipe';
import { useLocalization } from '@/i18n/localization';
import { useServices } from '@/services/ServicesProvider';
import { Button } from '@/ui/Button';
import { TextField } from '@/ui/form/TextField';
import { useSchemaForm } from '@/ui/form/useSchemaForm';
import { useSheetForm } from '@/ui/form/useSheetForm';
import { showToast } from '@/ui/overlay/toast';
import { ScrollBody } from '@/ui/screen/ScrollBody';
import { SheetScreen } from '@/ui/screen/SheetScreen';
import { Section } from '@/ui/Section';

import { MissingRecipeScreen } from '../MissingRecipeScreen';
import { saveUserRecipe } from '../recipeActions';
import { BasicFields, YieldFields } from './BasicFields';
import { ExtraFields } from './ExtraFields';
import { FlourBlendFields } from './FlourBlendFields';
import { DoughFields, LiveWeights, ProcessFields } from './FormulaFields';

function RecipeForm({ recipe }: { recipe: Recipe | null }): ReactNode {
  const { t } = useLocalization();
  const services = useServices();
  const [recipeId] = useState(() => recipe?.id ?? services.createId());
  const form = useSchemaForm(
    recipeContentSchema,
    recipe ?? { ...DEFAULT_RECIPE_CONTENT, title: '' },
  );
  const { submit } = useSheetForm(form, saveContent, { onInvalid: reportErrors });

  async function saveContent(content: RecipeContent): Promise<boolean> {
    const isSaved = await saveUserRecipe(services, recipeId, content);
    if (isSaved) showToast({ message: t('recipes.toast.saved') });
    return isSaved;
  }

  function reportErrors(errors: FieldErrors<RecipeContent>): void {
    // A wrong total belongs to no input, so the form would not scroll to it.
    if (errors.flours) form.setFocus('flours.0.pct');
    showToast({ tone: 'error', message: t('recipes.editor.invalid') });
  }

  return (
    <SheetScreen
      title={t(recipe ? 'recipes.editor.editTitle' : 'recipes.editor.newTitle')}
      footer={<Button fills variant="primary" label={t('recipes.editor.save')} onPress={submit} />}
    >
      <ScrollBody>
        <BasicFields form={form} />
        <DoughFields form={form} />
        <FlourBlendFields form={form} />
        <ExtraFields form={form} />
        <LiveWeights form={form} />
        <ProcessFields form={form} />
        <YieldFields form={form} />
        <Section title={t('recipes.detail.method')}>
          <TextField
            control={form.control}
            name="method"
            label={t('recipes.editor.methodLabel')}
            placeholder={t('recipes.editor.methodPlaceholder')}
            lengthRange={RECIPE_RANGES.methodLength}
            multiline
          />
        </Section>
      </ScrollBody>
    </SheetScreen>
  );
}

/** Creates a recipe when `recipeId` is null. Curated recipes cannot be edited. */
export function RecipeEditorScreen({ recipeId }: { recipeId: string | null }): ReactNode {
  const { database } = useServices();
  const [recipe] = useState(() => (recipeId === null ? null : findUserRecipe(database, recipeId)));
  return recipeId !== null && !recipe ? <MissingRecipeScreen /> : <RecipeForm recipe={recipe} />;
}
