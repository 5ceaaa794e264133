import BookOpen from 'lucide-react-native/icons/book-open';
import Camera from 'lucide-react-native/icons/camera';
import ChartLine from 'lucide-react-native/icons/chart-line';
import FileText from 'lucide-react-native/icons/file-text';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { useLocalization } from '@/i18n/localization';
import { createThemedStyles } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import { Icon, type Glyph } from '@/ui/Icon';
import { JarIcon } from '@/ui/illustrations/JarIcon';
import { Column, Row } from '@/ui/layout';
import { ListCard } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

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
  const styles = useStyles();
  return (
    <Section title={title}>
      <ListCard>
        {listBenefits(firstBenefit).map((benefit) => (
          <Row key={benefit} gap="md" accessible style={styles.row}>
            <View style={styles.iconTile}>
              <Icon icon={ICONS[benefit]} color="premium" />
            </View>
            <Column gap="none" fills>
              <Text isBold>{t(`paywall.benefits.${benefit}.title`)}</Text>
              <Text variant="caption" color="textMuted">
                {t(`paywall.benefits.${benefit}.detail`)}
              </Text>
            </Column>
          </Row>
        ))}
      </ListCard>
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingVertical: spacing.sm },
  iconTile: { padding: 10, borderRadius: radius.field, backgroundColor: colors.premiumTint },
}));
