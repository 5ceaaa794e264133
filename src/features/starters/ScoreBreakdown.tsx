import type { ReactNode } from 'react';

import { MAX_POINTS, SCORE_PARTS, type HealthScore } from '@/domain/starters/healthScore';
import { getLocalization, useLocalization } from '@/i18n/localization';
import { Column, Row } from '@/ui/layout';
import { showDialog } from '@/ui/overlay/dialog';
import { StatTile } from '@/ui/StatTile';
import { Text } from '@/ui/Text';

export function ScoreBreakdown({ health }: { health: HealthScore }): ReactNode {
  const { t } = useLocalization();
  const hasRise = health.averageRiseRatio !== null;
  return (
    <>
      <Row align="stretch" wraps>
        {SCORE_PARTS.map((part) => (
          <StatTile
            key={part}
            label={t(`starters.score.${part}`)}
            // Without a rise ratio the timing is not scored.
            value={part === 'timing' && !hasRise ? '–' : String(Math.round(health.points[part]))}
            suffix={t('starters.score.outOf', { max: MAX_POINTS[part] })}
          />
        ))}
      </Row>
      {health.isEstimate && (
        <Text variant="caption" color="textMuted">
          {t(hasRise ? 'starters.score.withoutTiming' : 'starters.score.withoutRise')}
        </Text>
      )}
    </>
  );
}

export function showScoreHelp(): Promise<unknown> {
  const { t } = getLocalization();
  return showDialog(t('starters.score.helpTitle'), () => (
    <>
      {SCORE_PARTS.map((part) => (
        <Column key={part} gap="none">
          <Text variant="heading">{t(`starters.score.${part}`)}</Text>
          <Text color="textMuted">{t(`starters.score.help.${part}`)}</Text>
        </Column>
      ))}
      <Text>{t('starters.score.helpStrength')}</Text>
    </>
  ));
}
