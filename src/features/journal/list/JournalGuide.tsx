import Camera from 'lucide-react-native/icons/camera';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Columns from 'lucide-react-native/icons/columns-2';
import type { ReactNode } from 'react';

import { useLocalization } from '@/i18n/localization';
import { FeatureList } from '@/ui/FeatureList';

const TOPICS = [
  { name: 'photos', icon: Camera },
  { name: 'progress', icon: ChartColumn },
  { name: 'compare', icon: Columns },
] as const;

/** Shows a baker who has no entry yet what the journal does. */
export function JournalGuide(): ReactNode {
  const { t } = useLocalization();
  const features = TOPICS.map(({ name, icon }) => ({
    icon,
    title: t(`journal.guide.${name}.title`),
    detail: t(`journal.guide.${name}.detail`),
  }));
  return <FeatureList title={t('journal.guide.title')} tint="positive" features={features} />;
}
