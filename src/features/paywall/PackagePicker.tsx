import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { calculateYearlySavingPct } from '@/domain/pricing';
import { useLocalization } from '@/i18n/localization';
import type { BillingPackage } from '@/services/billing';
import { createThemedStyles } from '@/theme/theme';
import { borderWidth, radius, spacing } from '@/theme/tokens';
import { Badge } from '@/ui/Badge';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

interface PackagePickerProps {
  packages: BillingPackage[];
  selectedId: string;
  isDisabled: boolean;
  onSelect: (packageId: string) => void;
}

function findSavingPct(packages: BillingPackage[]): number | null {
  const monthly = packages.find(({ period }) => period === 'monthly');
  const yearly = packages.find(({ period }) => period === 'yearly');
  if (!monthly || !yearly) return null;
  return calculateYearlySavingPct(monthly.priceMicros, yearly.priceMicros);
}

export function PackagePicker({
  packages,
  selectedId,
  isDisabled,
  onSelect,
}: PackagePickerProps): ReactNode {
  const { t } = useLocalization();
  const styles = useStyles();
  const savingPct = findSavingPct(packages);

  function renderOption({ id, period, priceText }: BillingPackage): ReactNode {
    const isSelected = id === selectedId;
    const title = t(`paywall.packages.${period}.title`);
    const periodText = t(`paywall.packages.${period}.period`);
    const savingText =
      period === 'yearly' && savingPct !== null ? t('paywall.saving', { savingPct }) : null;
    return (
      <Touchable
        key={id}
        role="radio"
        label={[title, `${priceText} ${periodText}`, savingText].filter(Boolean).join(', ')}
        aria-checked={isSelected}
        haptic="selection"
        disabled={isDisabled}
        onPress={() => onSelect(id)}
        style={[styles.option, isSelected && styles.selected]}
      >
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          size={24}
          color={isSelected ? 'premium' : 'border'}
        />
        <Row fills wraps gap="sm">
          <Text variant="heading">{title}</Text>
          {savingText !== null && <Badge label={savingText} tint="positive" />}
        </Row>
        <Column gap="none" align="flex-end" style={styles.price}>
          <Text variant="number" maxFontSizeMultiplier={1.5}>
            {priceText}
          </Text>
          <Text variant="caption" color="textMuted">
            {periodText}
          </Text>
        </Column>
      </Touchable>
    );
  }

  return (
    <Column gap="sm" role="radiogroup" aria-label={t('paywall.packagesLabel')}>
      {packages.map(renderOption)}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.inset,
    borderWidth: borderWidth.outline,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.premium, backgroundColor: colors.premiumTint },
  price: { maxWidth: '50%' },
}));
