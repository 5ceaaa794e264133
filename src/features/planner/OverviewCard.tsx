import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import type { Plan } from '@/domain/planner/resolvePlan';
import { calculateTotalMinutes } from '@/domain/schedule/schedule';
import { useLocalization } from '@/i18n/localization';
import { spacing } from '@/theme/tokens';
import { TouchableCard } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

import { OverviewStrip } from './OverviewStrip';
import { openAvailability } from './plannerNavigation';
import { formatConflictStatus } from './planText';

export function OverviewCard({ plan }: { plan: Plan }): ReactNode {
  const localization = useLocalization();
  const { t, formatDuration } = localization;
  const status = formatConflictStatus(localization, plan);
  const duration = formatDuration(calculateTotalMinutes(plan.request.input));
  const hasConflict = plan.conflicts.length > 0;
  const color = hasConflict ? 'danger' : 'secondaryText';
  return (
    <TouchableCard
      label={t('planner.overview.summary', { duration, status })}
      accessibilityHint={t('planner.overview.editHint')}
      onPress={openAvailability}
      style={{ gap: 6, paddingVertical: spacing.md }}
    >
      <OverviewStrip plan={plan} />
      <Row gap="xs">
        <Icon icon={hasConflict ? TriangleAlert : Check} size={16} color={color} />
        <Text variant="caption" isBold color={color} style={{ flex: 1 }}>
          {status}
        </Text>
        <Icon icon={Pencil} size={16} color="textMuted" />
      </Row>
    </TouchableCard>
  );
}
