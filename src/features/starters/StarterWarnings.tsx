import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import type { StarterWarning } from '@/domain/starters/starterStatus';
import { useLocalization } from '@/i18n/localization';
import { Banner } from '@/ui/Banner';

import { describeWarning } from './starterText';

export function StarterWarnings({ warnings }: { warnings: readonly StarterWarning[] }): ReactNode {
  const localization = useLocalization();
  return warnings.map((warning) => (
    <Banner
      key={warning}
      tint="warning"
      icon={TriangleAlert}
      {...describeWarning(localization, warning)}
    />
  ));
}
