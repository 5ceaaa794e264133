import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { useLocalization } from '@/i18n/localization';
import { createThemedStyles } from '@/theme/theme';
import { borderWidth, spacing } from '@/theme/tokens';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useHardwareBack } from '@/ui/useHardwareBack';

import { openComparison } from '../journalNavigation';

const PROMPT_KEYS = ['selectTwo', 'selectOne', 'selected'] as const;

interface SelectionBarProps {
  selectedIds: readonly string[];
  onClose: () => void;
}

export function SelectionBar({ selectedIds, onClose }: SelectionBarProps): ReactNode {
  const { t } = useLocalization();
  const styles = useStyles();
  const [firstId, secondId] = selectedIds;

  useHardwareBack(onClose);

  function compareSelection(): void {
    if (firstId === undefined || secondId === undefined) return;
    openComparison(firstId, secondId);
  }

  return (
    <Row gap="md" style={styles.bar}>
      <IconButton icon={X} label={t('common.cancel')} onPress={onClose} />
      <Text aria-live="polite" isBold maxFontSizeMultiplier={1.3} style={styles.prompt}>
        {t(`journal.compare.${PROMPT_KEYS[selectedIds.length] ?? 'selected'}`)}
      </Text>
      <Button
        variant="primary"
        label={t('journal.compare.title')}
        isDisabled={secondId === undefined}
        onPress={compareSelection}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: borderWidth.outline,
    borderColor: colors.outline,
  },
  prompt: { flex: 1 },
}));
