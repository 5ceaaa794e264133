import { createURL } from 'expo-linking';
import type { JSX } from 'react';
import {
  FlexWidget,
  TextWidget,
  type HexColor,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import type { WidgetContent, WidgetPalette } from '../../widgets';

// The library calls components as plain functions and draws the result to a bitmap: no hooks, no
// fragments, no null components, and nothing that ticks.

const MIN_WIDTH_WITH_ROWS_DP = 250;
const MIN_HEIGHT_FOR_TWO_LINES_DP = 150;

// A weighted child of a LinearLayout needs a zero size to share the space equally.
const COLUMN_STYLE = { flex: 1, width: 0, height: 'match_parent' } as const;
const ROOT_STYLE = { width: 'match_parent', height: 'match_parent', borderRadius: 24 } as const;

function parseHexColor(color: string): HexColor {
  return `#${color.slice(1)}`;
}

interface LineProps {
  text: string;
  palette: WidgetPalette;
  fontSize: number;
  fontWeight?: 'normal' | 'bold';
  maxLines?: number;
}

function Line({
  text,
  palette,
  fontSize,
  fontWeight = 'bold',
  maxLines = 1,
}: LineProps): JSX.Element {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      // The launcher fixes the widget's size, so larger text would be clipped.
      allowFontScaling={false}
      style={{ color: parseHexColor(palette.text), fontSize, fontWeight }}
    />
  );
}

function renderContent(
  content: WidgetContent,
  palette: WidgetPalette,
  { width, height }: WidgetInfo,
): JSX.Element {
  const hasRows = width >= MIN_WIDTH_WITH_ROWS_DP && content.rows.length > 0;
  const isTall = height >= MIN_HEIGHT_FOR_TWO_LINES_DP;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: createURL(content.link) }}
      accessibilityLabel={`${content.subject}, ${content.summary}`}
      style={{
        ...ROOT_STYLE,
        flexDirection: 'row',
        flexGap: 16,
        padding: 14,
        backgroundColor: parseHexColor(palette.fill),
      }}
    >
      <FlexWidget style={{ ...COLUMN_STYLE, justifyContent: 'space-between' }}>
        <FlexWidget>
          <Line text={content.subject.toUpperCase()} palette={palette} fontSize={11} />
          <Line text={content.title} palette={palette} fontSize={17} maxLines={isTall ? 2 : 1} />
        </FlexWidget>
        <FlexWidget>
          <Line text={content.value} palette={palette} fontSize={isTall ? 26 : 20} />
          <Line text={content.valueCaption} palette={palette} fontSize={12} />
        </FlexWidget>
      </FlexWidget>
      {hasRows && (
        <FlexWidget style={{ ...COLUMN_STYLE, justifyContent: 'center', flexGap: 6 }}>
          {content.rows.slice(0, isTall ? 3 : 2).map(({ label, time }) => (
            <FlexWidget key={label}>
              <Line text={time} palette={palette} fontSize={15} />
              <Line text={label} palette={palette} fontSize={12} fontWeight="normal" />
            </FlexWidget>
          ))}
        </FlexWidget>
      )}
    </FlexWidget>
  );
}

export function renderAndroidWidget(
  content: WidgetContent,
  info: WidgetInfo,
): WidgetRepresentation {
  return {
    light: renderContent(content, content.palettes.light, info),
    dark: renderContent(content, content.palettes.dark, info),
  };
}

/** For a widget that has no content, because the database did not open. In the app icon's colours. */
export function renderEmptyAndroidWidget(): WidgetRepresentation {
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      style={{
        ...ROOT_STYLE,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: '#FFC650',
      }}
    >
      <TextWidget text="Ovenward" style={{ color: '#261812', fontSize: 17, fontWeight: 'bold' }} />
    </FlexWidget>
  );
}
