import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RecipeEditorScreen } from '@/features/recipes/editor/RecipeEditorScreen';

export default function EditRecipeRoute(): ReactNode {
  const { recipeId } = useLocalSearchParams<{ recipeId?: string }>();
  return <RecipeEditorScreen key={recipeId} recipeId={recipeId ?? null} />;
}
