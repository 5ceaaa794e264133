import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';

import { clamp } from '@/domain/math';
import type { StarterStatus } from '@/domain/starters/starterStatus';
import { useLocalization } from '@/i18n/localization';
import { createThemedStyles } from '@/theme/theme';
import { borderWidth, radius, spacing } from '@/theme/tokens';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

/** The span from the last feeding to the next, with the peak and the current time marked. */
export function FeedingCycleCard({
  status,
  now,
}: {
  status: StarterStatus;
  now: number;
}): ReactNode {
  const { t, formatDay, formatTime, formatQuantity } = useLocalization();
  const styles = useStyles();
  const { lastFeeding, readyFrom, readyUntil, peakAt, feedingDueAt } = status;
  const hasPeak = lastFeeding.storage === 'room';
  const milestones = [
    { label: t('starters.cycle.fed'), at: lastFeeding.fedAt },
    ...(hasPeak ? [{ label: t('starters.cycle.peak'), at: peakAt }] : []),
    {
      label: t(now > feedingDueAt ? 'starters.cycle.overdue' : 'starters.cycle.due'),
      at: feedingDueAt,
    },
  ];

  function getOffset(instant: number, fromAt = lastFeeding.fedAt): DimensionValue {
    const fraction = Math.abs(instant - fromAt) / (feedingDueAt - lastFeeding.fedAt);
    return `${100 * clamp(fraction, { min: 0, max: 1 })}%`;
  }

  return (
    <Card>
      <View aria-hidden style={styles.track}>
        <View style={[styles.segment, styles.elapsed, { width: getOffset(now) }]} />
        {hasPeak && readyUntil < feedingDueAt && (
          <View
            style={[
              styles.segment,
              styles.peak,
              { left: getOffset(readyFrom), width: getOffset(readyUntil, readyFrom) },
            ]}
          />
        )}
        <View style={[styles.marker, { left: getOffset(now) }]} />
      </View>
      <Row align="flex-start" justify="space-between" wraps>
        {milestones.map(({ label, at }) => (
          <Column key={label} accessible gap="none">
            <Text
              variant="caption"
              isBold
              color={at === peakAt ? 'secondaryText' : 'textMuted'}
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </Text>
            <Text variant="numberSmall" maxFontSizeMultiplier={1.3}>
              {formatTime(at)}
            </Text>
            <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
              {formatDay(at, now)}
            </Text>
          </Column>
        ))}
      </Row>
      <Text variant="caption" color="textMuted" style={styles.hint}>
        {t(hasPeak ? 'starters.feeding.repeatHint' : 'starters.feeding.repeatFridgeHint', {
          seed: formatQuantity('weight', lastFeeding.seedG),
          flour: formatQuantity('weight', lastFeeding.flourG),
          water: formatQuantity('weight', lastFeeding.waterG),
        })}
      </Text>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 12,
    justifyContent: 'center',
    marginVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.divider,
  },
  segment: { position: 'absolute', height: '100%', borderRadius: radius.pill },
  elapsed: { backgroundColor: colors.highlight },
  peak: { backgroundColor: colors.secondary },
  marker: {
    position: 'absolute',
    width: 8,
    height: 26,
    marginLeft: -4,
    borderRadius: radius.pill,
    borderWidth: borderWidth.outline,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
  hint: {
    paddingTop: spacing.md,
    borderTopWidth: borderWidth.divider,
    borderColor: colors.divider,
  },
}));
