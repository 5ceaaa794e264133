import type { ReactNode } from 'react';

import { Card } from '@/ui/Card';
import { JarIllustration } from '@/ui/illustrations/JarIllustration';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

interface ProCardProps {
  title: string;
  message: string;
  children?: ReactNode;
}

/** The featured card of the paywall and of Settings. */
export function ProCard({ title, message, children }: ProCardProps): ReactNode {
  return (
    <Card tone="premium">
      <Column gap="sm">
        <Row>
          <Column fills>
            <Text role="heading" variant="title">
              {title}
            </Text>
          </Column>
          <JarIllustration phase="atPeak" size={72} />
        </Row>
        <Text>{message}</Text>
      </Column>
      {children}
    </Card>
  );
}
