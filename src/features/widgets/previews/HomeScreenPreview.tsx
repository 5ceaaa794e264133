import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalization } from '@/i18n/localization';
import { useServices } from '@/services/ServicesProvider';
import type { WidgetEntry } from '@/services/widgets';
import { radius, spacing } from '@/theme/tokens';
import { Column, Row } from '@/ui/layout';

import type { WidgetExamples } from '../widgetExamples';
import { PreviewProgress, PreviewSymbol, PreviewText, usePalette, Wallpaper } from './previewParts';

function WidgetPreview({ entry, isWide }: { entry: WidgetEntry; isWide: boolean }): ReactNode {
  const { formatCountdown } = useLocalization();
  const { content } = entry;
  const { fill, text, accent } = usePalette(content);
  // Android draws a widget as a bitmap, which shows the clock time in place of a countdown.
  const isIos = useServices().widgets.platform === 'ios';
  const countdown = isIos ? content.countdown : undefined;
  return (
    <Row
      gap="md"
      align="stretch"
      fills={!isWide}
      style={[styles.widget, { backgroundColor: fill }]}
    >
      <Column gap="sm" justify="space-between" style={styles.mainColumn}>
        <Column gap="none">
          <Row gap="xs" justify="space-between">
            <PreviewText variant="label" tint={text}>
              {content.subject}
            </PreviewText>
            {isIos && <PreviewSymbol symbol={content.symbol} tint={accent} />}
          </Row>
          <PreviewText variant="button" numberOfLines={2} tint={text}>
            {content.title}
          </PreviewText>
        </Column>
        <Column gap="none">
          <PreviewText variant="title" tint={text}>
            {countdown ? formatCountdown(countdown.endAt - entry.at) : content.value}
          </PreviewText>
          <PreviewText variant="caption" isBold tint={text}>
            {countdown ? countdown.caption : content.valueCaption}
          </PreviewText>
          {countdown && <PreviewProgress entry={entry} />}
        </Column>
      </Column>
      {isWide && (
        <Column gap="xs" justify="space-between" fills>
          {content.rows.map(({ label, time }) => (
            <Column key={label} gap="none">
              <PreviewText variant="numberSmall" tint={text}>
                {time}
              </PreviewText>
              <PreviewText variant="caption" tint={text}>
                {label}
              </PreviewText>
            </Column>
          ))}
        </Column>
      )}
    </Row>
  );
}

interface HomeScreenPreviewProps {
  examples: WidgetExamples;
  /** What this baker's widget shows between bakes. */
  idleEntry: WidgetEntry;
}

export function HomeScreenPreview({ examples, idleEntry }: HomeScreenPreviewProps): ReactNode {
  return (
    <Wallpaper color="inset" content={examples.waiting.content}>
      <WidgetPreview entry={examples.waiting} isWide />
      <Row gap="md" align="stretch">
        <WidgetPreview entry={examples.due} isWide={false} />
        <WidgetPreview entry={idleEntry} isWide={false} />
      </Row>
    </Wallpaper>
  );
}

const styles = StyleSheet.create({
  widget: { minHeight: 148, padding: spacing.md + 2, borderRadius: radius.inset + 2 },
  mainColumn: { flex: 1.9, minWidth: 0 },
});
