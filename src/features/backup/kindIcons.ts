import BookOpen from 'lucide-react-native/icons/book-open';
import Camera from 'lucide-react-native/icons/camera';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Timer from 'lucide-react-native/icons/timer';
import Wheat from 'lucide-react-native/icons/wheat';

import type { RecordKind } from '@/domain/backup/records';
import type { Glyph } from '@/ui/Icon';
import { JarIcon } from '@/ui/illustrations/JarIcon';

export const KIND_ICONS: Record<RecordKind, Glyph> = {
  starters: JarIcon,
  feedings: Wheat,
  recipes: BookOpen,
  bakes: Timer,
  bakeLogs: NotebookPen,
  doughChecks: Camera,
};
