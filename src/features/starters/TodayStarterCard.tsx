import type { ReactNode } from 'react';

export function TodayStarterCard(): ReactNode {
  return null;
}
