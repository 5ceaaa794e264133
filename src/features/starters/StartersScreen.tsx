import type { ReactNode } from 'react';

export function StartersScreen(): ReactNode {
  return null;
}
