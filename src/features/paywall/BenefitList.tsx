import BookOpen from 'lucide-react-native/icons/book-open';
import Camera from 'lucide-react-native/icons/camera';
import ChartLine from 'lucide-react-native/icons/chart-line';
import FileText from 'lucide-react-native/icons/file-text';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { useLocalization } from '@/i18n/localization';
import { FeatureList } from '@/ui/FeatureList';
import type { Glyph } from '@/ui/Icon';
import { JarIcon } from '@/ui/illustrations/JarIcon';

import { PAYWALL_REASONS, type PaywallReason } from './paywallReason';

const ICONS: Record<PaywallReason, Glyph> = {
  recipes: BookOpen,
  bakeLogs: NotebookPen,
  starters: JarIcon,
  doughCheck: Camera,
  advancedCharts: ChartLine,
  pdfExport: FileText,
  lockScreenWidgets: Smartphone,
  prioritySupport: LifeBuoy,
};

function listBenefits(firstBenefit: PaywallReason | null): PaywallReason[] {
  const otherBenefits = PAYWALL_REASONS.filter((benefit) => benefit !== firstBenefit);
  const benefits = firstBenefit ? [firstBenefit, ...otherBenefits] : otherBenefits;
  // The app has Lock Screen widgets on iOS only.
  return benefits.filter((benefit) => benefit !== 'lockScreenWidgets' || Platform.OS !== 'android');
}

interface BenefitListProps {
  title: string;
  firstBenefit: PaywallReason | null;
}

export function BenefitList({ title, firstBenefit }: BenefitListProps): ReactNode {
  const { t } = useLocalization();
  const features = listBenefits(firstBenefit).map((benefit) => ({
    icon: ICONS[benefit],
    title: t(`paywall.benefits.${benefit}.title`),
    detail: t(`paywall.benefits.${benefit}.detail`),
  }));
  return <FeatureList title={title} tint="premium" features={features} />;
}
