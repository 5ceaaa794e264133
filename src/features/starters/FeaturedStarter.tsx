import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { canRecordPeak } from '@/domain/starters/feedingRules';
import type { Starter } from '@/domain/starters/starter';
import { openPlan } from '@/features/planner/plannerNavigation';
import { useLocalization } from '@/i18n/localization';
import { spacing } from '@/theme/tokens';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import { FeedingCycleCard } from './FeedingCycleCard';
import { FeedButton, RecordPeakButton } from './feedings/FeedingButtons';
import { PhaseGuide } from './PhaseGuide';
import { ReadinessBadge } from './ReadinessBadge';
import { openStarter } from './starterNavigation';
import { StarterOverview } from './StarterOverview';
import { formatStarterLabel, formatStarterProfile } from './starterText';
import { StarterWarnings } from './StarterWarnings';
import { useStarterStatus } from './useStarterStatus';

/** The first writable starter on the Starters tab. */
export function FeaturedStarter({ starter }: { starter: Starter }): ReactNode {
  const localization = useLocalization();
  const { status, now } = useStarterStatus(starter.id);
  const isPeakRecordable = status !== null && canRecordPeak(status.lastFeeding, now);
  return (
    <>
      <Card tone="highlight">
        <Touchable
          label={formatStarterLabel(localization, { starter, access: 'writable' }, status, now)}
          onPress={() => openStarter(starter.id)}
          style={{ gap: spacing.sm }}
        >
          <Row>
            <Column gap="none" fills>
              <Text variant="label">{formatStarterProfile(localization, starter)}</Text>
              <Row wraps style={{ rowGap: 0 }}>
                <Text variant="title">{starter.name}</Text>
                <ReadinessBadge isReady={status?.isReady ?? false} />
              </Row>
            </Column>
            <Icon icon={ChevronRight} size={24} />
          </Row>
          <StarterOverview status={status} now={now} titleVariant="heading" />
        </Touchable>
        <Row>
          {isPeakRecordable && (
            <RecordPeakButton variant="paper" feedingId={status.lastFeeding.id} />
          )}
          {!isPeakRecordable && status?.isReady && (
            <Button
              variant="paper"
              label={localization.t('planner.title')}
              onPress={() => openPlan({ starterId: starter.id })}
              fills
            />
          )}
          <FeedButton starter={starter} variant="ink" fills />
        </Row>
      </Card>
      {status && <StarterWarnings warnings={status.warnings.slice(0, 1)} />}
      {status ? <FeedingCycleCard status={status} now={now} /> : <PhaseGuide />}
    </>
  );
}
