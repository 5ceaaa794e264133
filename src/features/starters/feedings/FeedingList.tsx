import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { listRecentFeedings } from '@/db/feedingRepository';
import { feedings } from '@/db/tables/feedings';
import { useDatabaseQuery } from '@/db/useDatabaseQuery';
import { useLocalization } from '@/i18n/localization';
import { spacing } from '@/theme/tokens';
import { Column } from '@/ui/layout';
import { useBodyPadding } from '@/ui/screen/ScrollBody';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { useIsFirstRender } from '@/ui/useIsFirstRender';

import { FeedingRow } from './FeedingRow';

const INITIAL_ROW_LIMIT = 30;

interface FeedingListProps {
  starterId: string;
  now: number;
  isWritable: boolean;
  /** Scrolls with the list, above its title. */
  header: ReactNode;
}

/** A starter's feedings, newest first. The number of rows read doubles at the end of the list. */
export function FeedingList({ starterId, now, isWritable, header }: FeedingListProps): ReactNode {
  const { t } = useLocalization();
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_LIMIT);
  const rows = useDatabaseQuery([feedings], listRecentFeedings, starterId, rowLimit);
  // The header fills the screen, but the list would render a screenful of rows below it.
  const isFirstRender = useIsFirstRender();
  return (
    <FlashList
      data={isFirstRender ? null : rows}
      keyExtractor={({ id }) => id}
      renderItem={({ item }): ReactElement => (
        <View style={styles.row}>
          {/* The key keeps a recycled cell from inheriting another row's swipe offset. */}
          <FeedingRow key={item.id} feeding={item} now={now} isWritable={isWritable} />
        </View>
      )}
      ListHeaderComponent={
        <Column>
          {header}
          <Section title={t('starters.feeding.listTitle')} />
        </Column>
      }
      ListEmptyComponent={
        rows.length === 0 ? (
          <Text color="textMuted" style={styles.row}>
            {t('starters.feeding.listEmpty')}
          </Text>
        ) : null
      }
      onEndReached={() => {
        if (!isFirstRender && rows.length === rowLimit) setRowLimit(2 * rowLimit);
      }}
      // Anchoring to the first row would scroll the header away when a feeding is added above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={useBodyPadding()}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingTop: spacing.sm } });
