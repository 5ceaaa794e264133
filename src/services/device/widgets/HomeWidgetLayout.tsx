import { HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  background,
  containerBackground,
  environment,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  padding,
  progressViewStyle,
  textCase,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';

import type { WidgetProps } from './iosLayoutProps';

/** The small and medium Home Screen widgets. See iosLayoutProps.ts for what a layout may use. */
export function HomeWidgetLayout(props: WidgetProps, context: WidgetEnvironment): JSX.Element {
  'widget';
  const content = props.content;
  // The fallback is the app icon's yellow with the theme's ink.
  const palette = content
    ? content.palettes[context.colorScheme === 'dark' ? 'dark' : 'light']
    : { fill: '#FFC650', text: '#261812', accent: '#261812' };
  // iOS 16 has neither content margins nor a container background.
  const isBeforeIos17 = context.widgetContentMargins === undefined;
  const rootModifiers = [
    frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: content ? 'leading' : 'center' }),
    foregroundStyle(palette.text),
    environment('locale', props.localeIdentifier ?? 'en'),
  ].concat(
    isBeforeIos17
      ? [padding({ all: 16 }), background(palette.fill)]
      : [containerBackground(palette.fill, 'widget')],
    props.url ? [widgetURL(props.url)] : [],
  );

  const styleText = (size: number, maxLines: number): ReturnType<typeof font>[] => [
    font({ size, weight: 'bold', design: 'rounded' }),
    monospacedDigit(),
    lineLimit(maxLines),
    minimumScaleFactor(0.6),
  ];

  if (!content) {
    return (
      <VStack spacing={6} modifiers={rootModifiers}>
        <Image systemName="timer" size={28} />
        <Text modifiers={styleText(17, 1)}>Ovenward</Text>
      </VStack>
    );
  }

  const countdown = content.countdown;
  const hasRows = context.widgetFamily === 'systemMedium' && content.rows.length > 0;
  const columnFrame = frame({ maxWidth: Infinity, alignment: 'leading' });

  return (
    <HStack spacing={16} modifiers={rootModifiers}>
      <VStack alignment="leading" spacing={2} modifiers={[columnFrame]}>
        <HStack spacing={4}>
          <Text modifiers={styleText(11, 1).concat([textCase('uppercase')])}>
            {content.subject}
          </Text>
          <Spacer minLength={0} />
          <Image systemName={content.symbol} size={14} color={palette.accent} />
        </HStack>
        <Text modifiers={styleText(17, 2)}>{content.title}</Text>
        <Spacer minLength={0} />
        {countdown ? (
          // The relative style has units, so the countdown does not read as a clock time.
          <Text
            date={new Date(countdown.endAt)}
            dateStyle="relative"
            modifiers={styleText(26, 1)}
          />
        ) : (
          <Text modifiers={styleText(30, 1)}>{content.value}</Text>
        )}
        <Text modifiers={styleText(12, 1)}>
          {countdown ? countdown.caption : content.valueCaption}
        </Text>
        {countdown && (
          <ProgressView
            timerInterval={{ lower: new Date(countdown.startAt), upper: new Date(countdown.endAt) }}
            countsDown={false}
            modifiers={[progressViewStyle('linear'), labelsHidden(), tint(palette.accent)]}
          />
        )}
      </VStack>
      {hasRows && (
        <VStack alignment="leading" spacing={8} modifiers={[columnFrame]}>
          {content.rows.map((row) => (
            <VStack key={row.label} alignment="leading" spacing={0}>
              <Text modifiers={styleText(15, 1)}>{row.time}</Text>
              <Text modifiers={[font({ size: 12, design: 'rounded' }), lineLimit(1)]}>
                {row.label}
              </Text>
            </VStack>
          ))}
        </VStack>
      )}
    </HStack>
  );
}
