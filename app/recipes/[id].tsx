import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RecipeScreen } from '@/features/recipes/RecipeScreen';

export default function RecipeRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RecipeScreen key={id} recipeId={id} />;
}
