import type { ReactNode } from 'react';

import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Column, Row } from './layout';
import { Text } from './Text';

type EmptyStateAction = Pick<ButtonProps, 'label' | 'onPress' | 'icon'>;

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  primaryAction?: EmptyStateAction;
  secondaryAction?: EmptyStateAction;
  /** Use `surface` when the screen already has a featured card. */
  tone?: 'highlight' | 'surface';
}

export function EmptyState({
  illustration,
  title,
  message,
  primaryAction,
  secondaryAction,
  tone = 'highlight',
}: EmptyStateProps): ReactNode {
  return (
    <Card tone={tone}>
      <Row gap="none" align="flex-end" justify="center">
        {illustration}
      </Row>
      <Column gap="sm">
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text align="center">{message}</Text>
      </Column>
      {primaryAction && (
        <Button variant={tone === 'highlight' ? 'ink' : 'primary'} {...primaryAction} />
      )}
      {secondaryAction && (
        <Button variant={tone === 'highlight' ? 'paper' : 'outlined'} {...secondaryAction} />
      )}
    </Card>
  );
}
