/** The SF Symbols that the iOS layouts draw. All exist in iOS 16.4. */
export type WidgetSymbol =
  'timer' | 'bell.fill' | 'snowflake' | 'flame.fill' | 'leaf.fill' | 'plus' | 'lock.fill';

/** Hexadecimal colours. */
export interface WidgetPalette {
  fill: string;
  text: string;
  accent: string;
}

/**
 * Translated and formatted, because an iOS layout runs without the app's code. iOS stores it in
 * UserDefaults, so no field may hold null or undefined.
 */
export interface WidgetContent {
  /** The bake or the starter: "Country loaf". */
  subject: string;
  /** "Bulk fermentation" */
  title: string;
  /** The large text where no countdown runs: "15:40", "Now", "92". It can be empty. */
  value: string;
  /** What `value` is: "Fold 3 of 4", "since 19:10", "health score". */
  valueCaption: string;
  /** The whole state in one line: "Fold 3 of 4 · 15:40". */
  summary: string;
  /** Instants are epoch milliseconds. The caption reads "until fold 3 of 4". */
  countdown?: { startAt: number; endAt: number; caption: string };
  /** What follows, for a wide layout. */
  rows: { label: string; time: string }[];
  symbol: WidgetSymbol;
  palettes: { light: WidgetPalette; dark: WidgetPalette };
  /** The route that a tap opens. */
  link: string;
  /** Whether the live countdown shows it. */
  isLive: boolean;
}

export interface WidgetEntry {
  /** The entry holds from this instant until the next entry's. */
  at: number;
  content: WidgetContent;
}

/** In ascending order, starting now. */
export type WidgetTimeline = [WidgetEntry, ...WidgetEntry[]];

export interface WidgetPublication {
  timeline: WidgetTimeline;
  /** What the Lock Screen widgets show in place of the timeline. Null for a Pro baker. */
  lockedContent: WidgetContent | null;
  isLiveCountdownOn: boolean;
  /** The language of the timers that the system formats: "en", "zh-Hans" or "zh-Hant". */
  language: string;
  /** The name under which Android's settings list the live countdown. */
  channelName: string;
  /** Shown by a Live Activity that the app has not updated in time. */
  staleHint: string;
}

export interface PublicationResult {
  /** True when the system's settings forbid a live countdown that is due to show. */
  isLiveCountdownBlocked: boolean;
}

export interface Widgets {
  /** Only iOS has Lock Screen widgets, and only Android can add a widget from the app. */
  platform: 'ios' | 'android';
  /** Replaces what the widgets and the live countdown show. Calls must not overlap. */
  publish: (publication: WidgetPublication) => Promise<PublicationResult>;
  /** Android has no timeline, and asks for a new publication when an entry may have ended. */
  onRefreshRequest: (listener: () => Promise<void>) => () => void;
  /** Shows the launcher's prompt to add the widget. False when there is no such prompt. */
  requestPin: () => Promise<boolean>;
}

/** The native widgets' names. plugins/withWidgets.ts declares them. */
export const HOME_WIDGET_NAME = 'HomeWidget';
export const LOCK_SCREEN_WIDGET_NAME = 'LockScreenWidget';
