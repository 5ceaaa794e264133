import type { WidgetContent } from '../../widgets';

// The 'widget' directive compiles a layout to a string, which the extension evaluates in a runtime
// that holds only @expo/ui. A layout therefore refers to nothing else in its module, and uses no
// spread or array destructuring, for which Babel may emit helpers.

/** Empty in the widget gallery's placeholder, and before the first publication. */
export interface WidgetProps {
  content?: WidgetContent;
  url?: string;
  localeIdentifier?: string;
}

export interface LiveActivityProps {
  content?: WidgetContent;
  /** Replaces `content` at the stale date, because an activity has no timeline. */
  staleContent?: WidgetContent;
  staleHint?: string;
}
