import type { ReactNode } from 'react';

import type { PreviewServices } from '../devServices';

export function NotificationPanel(_props: { services: PreviewServices }): ReactNode {
  return null;
}
