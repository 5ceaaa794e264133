import type { ReactNode } from 'react';

import { navigateBack } from './navigateBack';
import { ScreenContent, type ScreenContentProps } from './ScreenContent';
import { DialogHost } from '../overlay/DialogHost';
import { SheetPanel } from '../overlay/SheetPanel';

/** The frame of a route under `app/(sheets)`. */
export function SheetScreen({
  title,
  ...content
}: ScreenContentProps & { title: string }): ReactNode {
  return (
    <DialogHost>
      <SheetPanel title={title} onRequestClose={navigateBack} isFullHeight>
        <ScreenContent {...content} />
      </SheetPanel>
    </DialogHost>
  );
}
