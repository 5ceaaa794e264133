import type { Widgets } from '@/services/widgets';

export function createFakeWidgets(): Widgets {
  return {};
}
