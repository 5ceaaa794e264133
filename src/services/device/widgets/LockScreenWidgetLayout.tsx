import {
  AccessoryWidgetBackground,
  HStack,
  Image,
  Label,
  ProgressView,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  containerBackground,
  environment,
  font,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  progressViewStyle,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';

import type { WidgetProps } from './iosLayoutProps';

/** The three accessory families, which the system tints. See iosLayoutProps.ts for what a layout may use. */
export function LockScreenWidgetLayout(
  props: WidgetProps,
  context: WidgetEnvironment,
): JSX.Element {
  'widget';
  const content = props.content;
  const countdown = content?.countdown;
  const symbol = content ? content.symbol : 'timer';
  const rootModifiers = [
    containerBackground('clear', 'widget'),
    environment('locale', props.localeIdentifier ?? 'en'),
  ].concat(props.url ? [widgetURL(props.url)] : []);

  const styleText = (size: number, weight: 'bold' | 'medium'): ReturnType<typeof font>[] => [
    font({ size, weight, design: 'rounded' }),
    lineLimit(1),
    minimumScaleFactor(0.6),
  ];

  if (context.widgetFamily === 'accessoryInline') {
    const title = content ? content.summary : 'Ovenward';
    return <Label title={title} systemImage={symbol} modifiers={rootModifiers} />;
  }

  if (context.widgetFamily === 'accessoryCircular') {
    // A circular timer draws the remaining time inside its ring.
    return countdown ? (
      <ProgressView
        timerInterval={{ lower: new Date(countdown.startAt), upper: new Date(countdown.endAt) }}
        countsDown
        modifiers={[progressViewStyle('circular')].concat(rootModifiers)}
      />
    ) : (
      <ZStack modifiers={rootModifiers}>
        <AccessoryWidgetBackground />
        <VStack spacing={1} modifiers={[padding({ all: 6 })]}>
          <Image systemName={symbol} size={content?.value ? 15 : 24} />
          {content?.value ? <Text modifiers={styleText(14, 'bold')}>{content.value}</Text> : null}
        </VStack>
      </ZStack>
    );
  }

  return (
    <VStack
      alignment="leading"
      spacing={0}
      modifiers={[frame({ maxWidth: Infinity, alignment: 'leading' })].concat(rootModifiers)}
    >
      <HStack spacing={4}>
        <Image systemName={symbol} size={12} />
        <Text modifiers={styleText(14, 'medium')}>{content ? content.subject : 'Ovenward'}</Text>
      </HStack>
      {countdown ? (
        <Text
          date={new Date(countdown.endAt)}
          dateStyle="relative"
          modifiers={styleText(18, 'bold')}
        />
      ) : (
        <Text modifiers={styleText(18, 'bold')}>{content?.title}</Text>
      )}
      {content && (
        <Text modifiers={styleText(14, 'medium')}>
          {countdown ? countdown.caption : `${content.value} ${content.valueCaption}`.trim()}
        </Text>
      )}
    </VStack>
  );
}
