import Check from 'lucide-react-native/icons/check';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { BakeLog } from '@/domain/journal/bakeLog';
import { useLocalization } from '@/i18n/localization';
import { createThemedStyles } from '@/theme/theme';
import { borderWidth, radius, spacing } from '@/theme/tokens';
import { TouchableCard } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { describeRating, StarRating } from '@/ui/StarRating';
import { Text } from '@/ui/Text';
import { useIsNarrow } from '@/ui/useIsNarrow';

import { BakeLogCover } from '../BakeLogCover';

interface BakeLogTileProps {
  bakeLog: BakeLog;
  /** Null unless the baker is choosing entries to compare. */
  isSelected: boolean | null;
  onPress: (bakeLogId: string) => void;
}

export const BakeLogTile = memo(function BakeLogTile({
  bakeLog,
  isSelected,
  onPress,
}: BakeLogTileProps): ReactNode {
  const { t, formatDate } = useLocalization();
  const isNarrow = useIsNarrow();
  const styles = useStyles();
  const { id, title, bakedAt, crumbRating } = bakeLog;
  const date = formatDate(bakedAt, 'dayMonth');
  const crumbLabel = t('journal.crumb');
  return (
    <TouchableCard
      label={`${title}, ${date}, ${describeRating(t, crumbLabel, crumbRating)}`}
      role={isSelected === null ? 'button' : 'checkbox'}
      aria-checked={isSelected ?? undefined}
      haptic={isSelected === null ? 'press' : 'selection'}
      onPress={() => onPress(id)}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <BakeLogCover bakeLog={bakeLog} />
      <Column aria-hidden gap="xs" justify="space-between" style={styles.text}>
        <Text
          variant={isNarrow ? 'caption' : 'body'}
          isBold
          numberOfLines={isNarrow ? 3 : 2}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
        <Row gap="none" justify="space-between" wraps>
          {crumbRating === null ? (
            <Text variant="caption" isBold color="primaryText" maxFontSizeMultiplier={1.4}>
              {t('journal.rating.none')}
            </Text>
          ) : (
            <StarRating label={crumbLabel} rating={crumbRating} size={16} />
          )}
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
            {date}
          </Text>
        </Row>
      </Column>
      {isSelected !== null && (
        <View style={[styles.checkbox, isSelected && styles.checked]}>
          {isSelected && <Icon icon={Check} size={18} color="onHighlight" />}
        </View>
      )}
    </TouchableCard>
  );
});

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  tile: { flexGrow: 1, gap: spacing.sm, padding: spacing.sm },
  selectedTile: {
    borderColor: isDark ? colors.highlight : colors.outline,
    backgroundColor: colors.highlightTint,
  },
  text: { flexGrow: 1, paddingHorizontal: 6, paddingBottom: spacing.xs },
  checkbox: {
    position: 'absolute',
    top: 14,
    right: 14,
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: borderWidth.outline,
    borderColor: colors.ink,
    backgroundColor: colors.onInk,
  },
  checked: { backgroundColor: colors.highlight },
}));
