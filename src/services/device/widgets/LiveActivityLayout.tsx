import { HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  progressViewStyle,
  textCase,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout as Slots } from 'expo-widgets';
import type { JSX } from 'react';

import type { LiveActivityProps } from './iosLayoutProps';

/** The Lock Screen banner and the Dynamic Island. See iosLayoutProps.ts for what a layout may use. */
export function LiveActivityLayout(
  props: LiveActivityProps,
  context: LiveActivityEnvironment,
): Slots {
  'widget';
  const content = (context.isStale && props.staleContent) || props.content;
  if (!content) {
    const icon = <Image systemName="timer" size={16} />;
    const banner = (
      <HStack spacing={8} modifiers={[padding({ all: 16 })]}>
        {icon}
        <Text>Ovenward</Text>
      </HStack>
    );
    return { banner, compactLeading: icon, minimal: icon };
  }

  const countdown = content.countdown;
  const interval = countdown && {
    lower: new Date(countdown.startAt),
    upper: new Date(countdown.endAt),
  };
  const palette = content.palettes[context.colorScheme === 'dark' ? 'dark' : 'light'];
  // The Dynamic Island is always black, and the dark theme's fills are the bright ones.
  const islandColor = content.palettes.dark.fill;
  const nextRow = content.rows[0];
  const footnote = context.isStale
    ? props.staleHint
    : nextRow && `${nextRow.label} · ${nextRow.time}`;

  const styleText = (size: number): ReturnType<typeof font>[] => [
    font({ size, weight: 'bold', design: 'rounded' }),
    monospacedDigit(),
    lineLimit(1),
    minimumScaleFactor(0.6),
  ];

  const renderIcon = (size: number): JSX.Element => (
    <Image systemName={content.symbol} size={size} color={islandColor} />
  );

  // A timer takes all the width that it is offered, so it needs a frame.
  const renderValue = (size: number, width: number, color: string): JSX.Element => {
    const modifiers = styleText(size).concat([
      foregroundStyle(color),
      multilineTextAlignment('trailing'),
      frame({ width, alignment: 'trailing' }),
    ]);
    return interval ? (
      <Text timerInterval={interval} countsDown modifiers={modifiers} />
    ) : (
      <Text modifiers={modifiers}>{content.value}</Text>
    );
  };

  const heading = (
    <VStack alignment="leading" spacing={2}>
      <Text modifiers={styleText(11).concat([textCase('uppercase')])}>{content.subject}</Text>
      <Text modifiers={styleText(19)}>{content.title}</Text>
    </VStack>
  );

  const renderFooter = (color: string): JSX.Element => (
    <VStack alignment="leading" spacing={6}>
      {interval && (
        <ProgressView
          timerInterval={interval}
          countsDown={false}
          modifiers={[progressViewStyle('linear'), labelsHidden(), tint(color)]}
        />
      )}
      <HStack spacing={8}>
        <Text modifiers={[font({ size: 13, design: 'rounded' }), lineLimit(1)]}>{footnote}</Text>
        <Spacer minLength={0} />
        <Text modifiers={styleText(13)}>
          {countdown ? countdown.caption : content.valueCaption}
        </Text>
      </HStack>
    </VStack>
  );

  return {
    banner: (
      <VStack
        spacing={8}
        modifiers={[
          padding({ all: 16 }),
          foregroundStyle(palette.text),
          activityBackgroundTint(palette.fill),
        ]}
      >
        <HStack spacing={8}>
          {heading}
          <Spacer minLength={0} />
          {renderValue(34, 140, palette.text)}
        </HStack>
        {renderFooter(palette.accent)}
      </VStack>
    ),
    bannerSmall: (
      <HStack spacing={6} modifiers={[padding({ all: 10 })]}>
        {heading}
        <Spacer minLength={0} />
        {renderValue(18, 64, islandColor)}
      </HStack>
    ),
    compactLeading: renderIcon(15),
    compactTrailing: renderValue(15, 52, islandColor),
    minimal: renderIcon(15),
    expandedLeading: <VStack modifiers={[padding({ all: 6 })]}>{renderIcon(28)}</VStack>,
    expandedTrailing: renderValue(28, 100, islandColor),
    expandedBottom: (
      <VStack alignment="leading" spacing={6} modifiers={[padding({ horizontal: 6 })]}>
        {heading}
        {renderFooter(islandColor)}
      </VStack>
    ),
  };
}
