import type { ReactNode } from 'react';

export function SupportSettings(): ReactNode {
  return null;
}
