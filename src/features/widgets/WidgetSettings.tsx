import type { ReactNode } from 'react';

export function WidgetSettings(): ReactNode {
  return null;
}
