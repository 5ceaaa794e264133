import type { ReactNode } from 'react';

export function PlannerSettings(): ReactNode {
  return null;
}
