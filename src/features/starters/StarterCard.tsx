import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { HealthScore } from '@/domain/starters/healthScore';
import { useLocalization } from '@/i18n/localization';
import { spacing } from '@/theme/tokens';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { IllustrationTile, type TileColor } from '@/ui/illustrations/Illustration';
import type { JarPhase } from '@/ui/illustrations/JarFace';
import { JarIllustration } from '@/ui/illustrations/JarIllustration';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import { FeedButton } from './feedings/FeedingButtons';
import { ReadinessBadge } from './ReadinessBadge';
import type { StarterEntry } from './starterAccess';
import { openStarter } from './starterNavigation';
import { describeWarning, formatPhaseSummary, formatStarterLabel } from './starterText';
import { useStarterStatus } from './useStarterStatus';

const TILE_COLORS: Record<JarPhase, TileColor> = {
  unfed: 'yellowTile',
  rising: 'yellowTile',
  atPeak: 'greenTile',
  pastPeak: 'yellowTile',
  feedingOverdue: 'orangeTile',
  refrigerated: 'purpleTile',
};

export function JarTile({ phase }: { phase: JarPhase }): ReactNode {
  return (
    <IllustrationTile color={TILE_COLORS[phase]} style={styles.tile}>
      <JarIllustration phase={phase} size={68} />
    </IllustrationTile>
  );
}

function InlineScore({ health }: { health: HealthScore }): ReactNode {
  const { t } = useLocalization();
  return (
    <Row gap="xs" align="baseline">
      <Text variant="number">{health.score}</Text>
      <Text variant="caption" color="textMuted">
        {health.isEstimate ? t('starters.score.estimate') : t('starters.score.outOf', { max: 100 })}
      </Text>
    </Row>
  );
}

/** An unarchived starter at a glance, with the one-tap Feed when it is writable. */
export function StarterCard({ starter, access }: StarterEntry): ReactNode {
  const localization = useLocalization();
  const { status, now } = useStarterStatus(starter.id);
  const isOverdue = status?.phase === 'feedingOverdue';
  // The phase line already says that a feeding is overdue.
  const warning = status?.warnings.find((candidate) => candidate !== 'feedingOverdue');
  const isWritable = access === 'writable';
  return (
    <Card style={styles.card}>
      <Touchable
        label={formatStarterLabel(localization, { starter, access }, status, now)}
        onPress={() => openStarter(starter.id)}
        style={styles.link}
      >
        <JarTile phase={status?.phase ?? 'unfed'} />
        <Column gap="none" fills>
          <Text variant="heading" numberOfLines={2}>
            {starter.name}
          </Text>
          <Text
            variant="caption"
            isBold={isOverdue}
            color={isOverdue ? 'primaryText' : 'textMuted'}
          >
            {formatPhaseSummary(localization, status, now)}
          </Text>
          <Row wraps style={styles.scoreRow}>
            {status && <InlineScore health={status.health} />}
            {isWritable ? (
              <ReadinessBadge isReady={status?.isReady ?? false} />
            ) : (
              <Badge label={localization.t('starters.badge.readOnly')} tint="premium" icon={Lock} />
            )}
          </Row>
          {warning && (
            <Row gap="xs">
              <Icon icon={TriangleAlert} size={14} color="primaryText" />
              <Text variant="caption" isBold color="primaryText">
                {describeWarning(localization, warning).title}
              </Text>
            </Row>
          )}
        </Column>
      </Touchable>
      {isWritable && (
        <FeedButton starter={starter} variant={isOverdue ? 'highlight' : 'outlined'} isCompact />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.md,
  },
  link: { flexGrow: 1, flexBasis: 170, flexDirection: 'row', alignItems: 'center', gap: 10 },
  tile: { width: 60, height: 76 },
  scoreRow: { rowGap: 0, marginVertical: 2 },
});
