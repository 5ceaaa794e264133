import type { ReactNode } from 'react';

import { spacing } from '@/theme/tokens';

import { Column } from './layout';
import { Text } from './Text';

interface SectionProps {
  title: string;
  children?: ReactNode;
}

export function Section({ title, children }: SectionProps): ReactNode {
  return (
    <Column style={{ marginTop: spacing.sm }}>
      <Text role="heading" variant="label" color="textMuted">
        {title}
      </Text>
      {children}
    </Column>
  );
}
