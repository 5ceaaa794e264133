import type { ReactNode } from 'react';

export function RecipesScreen(): ReactNode {
  return null;
}
