import type { ReactNode } from 'react';

import { Card } from './Card';
import { Row } from './layout';
import { Text } from './Text';

interface StatTileProps {
  label: string;
  value: string;
  /** Follows the value in smaller type: "/ 50". */
  suffix?: string;
}

/** A labelled figure. Tiles in a wrapping row share its width. */
export function StatTile({ label, value, suffix }: StatTileProps): ReactNode {
  return (
    <Card accessible tone="inset" style={{ flexGrow: 1, flexBasis: 84, gap: 0 }}>
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
      <Row gap="xs" align="baseline" wraps>
        <Text variant="number" maxFontSizeMultiplier={1.3}>
          {value}
        </Text>
        {suffix !== undefined && (
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
            {suffix}
          </Text>
        )}
      </Row>
    </Card>
  );
}
