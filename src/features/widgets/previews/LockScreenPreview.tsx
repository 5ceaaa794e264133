import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useLocalization } from '@/i18n/localization';
import type { WidgetEntry } from '@/services/widgets';
import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { Column, Row } from '@/ui/layout';

import {
  calculateProgress,
  formatSystemTimer,
  PreviewSymbol,
  PreviewText,
  Wallpaper,
} from './previewParts';

const RING_SIZE = 64;
const RING_WIDTH = 6;
const RING_RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

function CircularPreview({ entry, tint }: { entry: WidgetEntry; tint: string }): ReactNode {
  const center = RING_SIZE / 2;
  const ring = { cx: center, cy: center, r: RING_RADIUS, stroke: tint, strokeWidth: RING_WIDTH };
  const remainingLength = (1 - calculateProgress(entry)) * RING_LENGTH;
  return (
    <Column align="center" justify="center" style={styles.circular}>
      <View style={styles.ring}>
        <Svg width={RING_SIZE} height={RING_SIZE} fill="none">
          <Circle {...ring} opacity={0.25} />
          <Circle
            {...ring}
            strokeLinecap="round"
            strokeDasharray={[remainingLength, RING_LENGTH]}
          />
        </Svg>
      </View>
      <PreviewText variant="numberSmall" tint={tint}>
        {formatSystemTimer(entry)}
      </PreviewText>
    </Column>
  );
}

/** The inline widget above the clock, and the rectangular and circular ones below it. */
export function LockScreenPreview({ entry }: { entry: WidgetEntry }): ReactNode {
  const { formatCountdown, uses24HourClock } = useLocalization();
  const tint = useTheme().colors.onFill;
  const { content } = entry;
  const clock = new Date(entry.at);
  const hour = uses24HourClock ? clock.getHours() : clock.getHours() % 12 || 12;
  return (
    <Wallpaper color="premium" content={content}>
      <Column gap="none" align="center" style={styles.content}>
        <Row gap="xs">
          <PreviewSymbol symbol={content.symbol} tint={tint} />
          <PreviewText isBold tint={tint}>
            {content.summary}
          </PreviewText>
        </Row>
        <PreviewText variant="numberDisplay" tint={tint}>
          {`${hour}:${String(clock.getMinutes()).padStart(2, '0')}`}
        </PreviewText>
        <Row gap="xl">
          <Column gap="none">
            <Row gap="xs">
              <PreviewSymbol symbol={content.symbol} tint={tint} />
              <PreviewText variant="caption" tint={tint}>
                {content.subject}
              </PreviewText>
            </Row>
            <PreviewText variant="heading" tint={tint}>
              {content.countdown && formatCountdown(content.countdown.endAt - entry.at)}
            </PreviewText>
            <PreviewText variant="caption" tint={tint}>
              {content.countdown?.caption}
            </PreviewText>
          </Column>
          <CircularPreview entry={entry} tint={tint} />
        </Row>
      </Column>
    </Wallpaper>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.sm },
  circular: { width: RING_SIZE, height: RING_SIZE },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
