import type { ReactNode } from 'react';

export function FirstBakeSuggestions(): ReactNode {
  return null;
}
