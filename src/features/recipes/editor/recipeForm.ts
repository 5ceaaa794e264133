import type { UseFormReturn } from 'react-hook-form';

import type { RecipeContent } from '@/domain/recipes/recipe';

export interface RecipeFormProps {
  form: UseFormReturn<RecipeContent>;
}
