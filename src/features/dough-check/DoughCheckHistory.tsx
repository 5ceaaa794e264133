import type { ReactNode } from 'react';

export function DoughCheckHistory(_props: { bakeId: string }): ReactNode {
  return null;
}
