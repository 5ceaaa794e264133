import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { Feeding } from '@/domain/starters/feeding';
import { useLocalization } from '@/i18n/localization';
import { useServices } from '@/services/ServicesProvider';
import { createThemedStyles } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import { Badge } from '@/ui/Badge';
import { Card, TouchableCard } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { runAction } from '@/ui/overlay/toast';
import { Text } from '@/ui/Text';

import { confirmAndDeleteFeeding } from './feedingActions';
import { openFeedingForm } from '../starterNavigation';
import { formatFeedingConditions } from '../starterText';

interface FeedingRowProps {
  feeding: Feeding;
  now: number;
  isWritable: boolean;
}

function useFeedingSummary(feeding: Feeding, now: number): { label: string; content: ReactNode } {
  const localization = useLocalization();
  const { t, formatDayTime, formatDuration, formatQuantity, formatTimeAgo } = localization;
  const { riseRatio, hoursToPeak, note } = feeding;
  const time = formatDayTime(feeding.fedAt, now);
  const conditions = formatFeedingConditions(localization, feeding);
  const rise = riseRatio === null ? null : formatQuantity('ratio', riseRatio);
  const peak =
    hoursToPeak === null
      ? null
      : t('starters.feeding.peakedIn', { duration: formatDuration(hoursToPeak * 60) });
  return {
    label: [time, conditions, rise, peak, note].filter(Boolean).join(', '),
    content: (
      <Column gap="none">
        <Row justify="space-between" wraps>
          <Text isBold>{time}</Text>
          {rise === null ? (
            <Badge label={formatTimeAgo(feeding.fedAt, now)} />
          ) : (
            <Badge label={rise} tint="positive" />
          )}
        </Row>
        <Row justify="space-between" wraps style={{ rowGap: 0 }}>
          {[conditions, peak].filter(Boolean).map((detail) => (
            <Text key={detail} variant="caption" color="textMuted">
              {detail}
            </Text>
          ))}
        </Row>
        {note !== '' && <Text style={{ marginTop: spacing.xs }}>{note}</Text>}
      </Column>
    ),
  };
}

/** A tap edits the feeding. A swipe to the left, or the accessibility action, deletes it. */
export function FeedingRow({ feeding, now, isWritable }: FeedingRowProps): ReactNode {
  const services = useServices();
  const { t } = useLocalization();
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  const isSwiped = useRef(false);
  const { label, content } = useFeedingSummary(feeding, now);

  if (!isWritable) {
    return (
      <Card accessible aria-label={label} style={styles.card}>
        {content}
      </Card>
    );
  }

  function openForm(): void {
    // The row moves with the pointer, so the release that ends a swipe can also count as a press.
    if (!isSwiped.current) openFeedingForm({ starterId: feeding.starterId, feedingId: feeding.id });
  }

  function closeRow(): void {
    isSwiped.current = false;
    swipeable.current?.close();
  }

  function requestDeletion(): void {
    runAction(() => confirmAndDeleteFeeding(services, feeding).finally(closeRow));
  }

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
      onSwipeableClose={() => (isSwiped.current = false)}
      onSwipeableWillOpen={requestDeletion}
      renderRightActions={() => (
        <View aria-hidden style={styles.deleteAction}>
          <Icon icon={Trash} color="onFill" />
        </View>
      )}
    >
      <View style={styles.backing}>
        <TouchableCard
          label={label}
          accessibilityActions={[{ name: 'delete', label: t('starters.feeding.delete') }]}
          onAccessibilityAction={requestDeletion}
          onPress={openForm}
          style={styles.card}
        >
          {content}
        </TouchableCard>
      </View>
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { paddingVertical: spacing.md, borderRadius: radius.inset },
  // A pressed card is translucent, and the delete action must not show through it.
  backing: { borderRadius: radius.inset, backgroundColor: colors.background },
  deleteAction: {
    width: 72,
    marginLeft: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.inset,
    backgroundColor: colors.danger,
  },
}));
