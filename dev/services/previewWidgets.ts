import type { Widgets } from '@/services/widgets';

export type PreviewWidgets = Widgets;

export function createPreviewWidgets(): PreviewWidgets {
  return {};
}
