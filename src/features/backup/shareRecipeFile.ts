import { strToU8 } from 'fflate';

import { createTitledFileName } from '@/domain/backup/fileNames';
import { serializeRecipeFile } from '@/domain/backup/recipeFile';
import type { Recipe } from '@/domain/recipes/recipe';
import type { Services } from '@/services/services';

export async function shareRecipeFile({ files, sharing }: Services, recipe: Recipe): Promise<void> {
  const file = await files.writeOutputFile(createTitledFileName(recipe.title, 'json'), (append) =>
    append(strToU8(serializeRecipeFile(recipe))),
  );
  await sharing.shareFile(file);
}
