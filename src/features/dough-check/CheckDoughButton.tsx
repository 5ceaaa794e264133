import type { ReactNode } from 'react';

export function CheckDoughButton(_props: { bakeId: string }): ReactNode {
  return null;
}
