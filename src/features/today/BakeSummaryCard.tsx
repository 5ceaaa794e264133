import type { ReactNode } from 'react';

import type { BakeFocus } from '@/domain/bakes/bakeFocus';
import { BakeButtons } from '@/features/bakes/BakeButtons';
import { formatNextEvents, getFocusTitle, isTaskDue } from '@/features/bakes/focusPresentation';
import { InlineFocusTimer } from '@/features/bakes/FocusTimer';
import { useLocalization } from '@/i18n/localization';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

import { BakeLink } from './BakeLink';

/** A running bake below the featured one. */
export function BakeSummaryCard({ focus, now }: { focus: BakeFocus; now: number }): ReactNode {
  const localization = useLocalization();
  const summary = [
    getFocusTitle(localization, focus),
    formatNextEvents(localization, focus, now, 1),
  ];
  return (
    <Card>
      <BakeLink focus={focus} now={now}>
        <Column gap="none">
          <Row align="baseline" justify="space-between" wraps style={{ rowGap: 0 }}>
            <Text variant="heading">{focus.bake.recipe.title}</Text>
            <InlineFocusTimer focus={focus} />
          </Row>
          <Text color="textMuted">{summary.filter(Boolean).join(' · ')}</Text>
        </Column>
      </BakeLink>
      <BakeButtons
        focus={focus}
        mainVariant={isTaskDue(focus) ? 'primary' : 'outlined'}
        isCompact
      />
    </Card>
  );
}
