import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { BakeFocus } from '@/domain/bakes/bakeFocus';
import { isTaskStep } from '@/domain/bakes/stepKinds';
import { MINUTE_MS } from '@/domain/time';
import { joinDurationParts, type DurationPart } from '@/i18n/durationFormatter';
import { useLocalization, type Localization } from '@/i18n/localization';
import { useServices } from '@/services/ServicesProvider';
import { useClockSelector } from '@/services/useClock';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

import { isTaskDue } from './focusPresentation';
import { getCountdownCaption } from './stepTitles';

interface TimerReading {
  /** The reading as one phrase: "18 min 42 s", "2 h overdue", "Now". */
  text: string;
  /** The duration within `text`. Empty for a task that is due and not late. */
  parts: DurationPart[];
  /** The words of `text` before and after the duration. Their order depends on the language. */
  prefix?: string;
  suffix?: string;
}

function readTimer(localization: Localization, focus: BakeFocus, now: number): TimerReading {
  const { t, formatCountdown, getCountdownParts } = localization;
  const { event, status } = focus;
  if (!isTaskDue(focus)) {
    return { text: formatCountdown(event.at - now), parts: getCountdownParts(event.at - now) };
  }
  const lateMs = Math.floor((now - event.at) / MINUTE_MS) * MINUTE_MS;
  const isTaskUnderWay =
    status === 'due' && event.type === 'stepStart' && isTaskStep(event.step.kind);
  if (lateMs <= 0 || isTaskUnderWay) return { text: t('bakes.status.now'), parts: [] };
  const parts = getCountdownParts(lateMs).filter(({ value }) => value > 0);
  const duration = joinDurationParts(parts);
  const text = t(status === 'overdue' ? 'bakes.status.overdueBy' : 'bakes.status.lateBy', {
    duration,
  });
  const [prefix, suffix] = text.split(duration).map((words) => words.trim());
  return { text, parts, prefix, suffix };
}

/** Re-renders when the displayed text changes: each second within the last hour, else each minute. */
function useTimerReading(focus: BakeFocus): TimerReading {
  const localization = useLocalization();
  useClockSelector((now) => readTimer(localization, focus, now).text);
  return readTimer(localization, focus, useServices().clock.getNow());
}

const SIZES = {
  large: { value: 'numberDisplay', word: 'displayLarge', unit: 'heading', caption: 'bodyLarge' },
  medium: { value: 'numberLarge', word: 'display', unit: 'button', caption: 'body' },
} as const;

interface FocusTimerProps {
  focus: BakeFocus;
  size: keyof typeof SIZES;
  align?: 'flex-start' | 'center';
}

/** The countdown to the next event, or how late the due task is. */
export function FocusTimer({ focus, size, align = 'flex-start' }: FocusTimerProps): ReactNode {
  const localization = useLocalization();
  const { text, parts, prefix, suffix } = useTimerReading(focus);
  const variants = SIZES[size];
  const isEnglish = localization.language === 'en';
  const caption = isTaskDue(focus)
    ? null
    : getCountdownCaption(localization, focus.bake, focus.event);
  const label = (isEnglish ? [text, caption] : [caption, text]).filter(Boolean).join(' ');
  const unitProps = { variant: variants.unit, maxFontSizeMultiplier: 1 };
  return (
    <Column
      accessible
      role="timer"
      aria-label={label}
      gap="none"
      align={align}
      // Chinese names the event before the time that remains.
      style={!isEnglish && styles.captionFirst}
    >
      <Row align="baseline" justify={align} wraps style={styles.reading}>
        {parts.length === 0 && (
          <Text variant={variants.word} maxFontSizeMultiplier={1}>
            {text}
          </Text>
        )}
        {prefix ? <Text {...unitProps}>{prefix}</Text> : null}
        {parts.map(({ value, unit }) => (
          <Row key={unit} gap="xs" align="baseline">
            <Text variant={variants.value} maxFontSizeMultiplier={1}>
              {value}
            </Text>
            <Text {...unitProps}>{unit}</Text>
          </Row>
        ))}
        {suffix ? <Text {...unitProps}>{suffix}</Text> : null}
      </Row>
      {caption !== null && (
        <Text variant={variants.caption} isBold maxFontSizeMultiplier={1.5}>
          {caption}
        </Text>
      )}
    </Column>
  );
}

/** `FocusTimer` as one short line, for a card that is not filled. */
export function InlineFocusTimer({ focus }: { focus: BakeFocus }): ReactNode {
  return (
    <Text
      role="timer"
      variant="number"
      maxFontSizeMultiplier={1.3}
      color={isTaskDue(focus) ? 'primaryText' : 'secondaryText'}
    >
      {useTimerReading(focus).text}
    </Text>
  );
}

const styles = StyleSheet.create({
  captionFirst: { flexDirection: 'column-reverse' },
  reading: { rowGap: 0 },
});
