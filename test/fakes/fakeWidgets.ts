import { createPreviewWidgets } from '../../dev/services/previewWidgets';

export function createFakeWidgets() {
  const widgets = createPreviewWidgets();
  jest.spyOn(widgets, 'publish');
  jest.spyOn(widgets, 'requestPin');
  return widgets;
}
