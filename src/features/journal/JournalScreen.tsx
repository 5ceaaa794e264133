import { FlashList } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { countBakeLogs, listRecentBakeLogs } from '@/db/bakeLogRepository';
import { bakeLogs } from '@/db/tables/bakeLogs';
import { useDatabaseQuery } from '@/db/useDatabaseQuery';
import { ENTRIES_PER_ROW, groupIntoRows, type JournalRow } from '@/domain/journal/months';
import { spacing } from '@/theme/tokens';
import { Row } from '@/ui/layout';
import { useBodyPadding } from '@/ui/screen/ScrollBody';
import { TabScreen } from '@/ui/screen/TabScreen';

import { openBakeLog } from './journalNavigation';
import { BakeLogTile } from './list/BakeLogTile';
import { JournalHeader } from './list/JournalHeader';
import { MonthHeading } from './list/MonthHeading';
import { SelectionBar } from './list/SelectionBar';

const PAGE_SIZE = 24;

/** A third choice replaces the first. */
function toggleSelection(selectedIds: readonly string[], id: string): string[] {
  return selectedIds.includes(id)
    ? selectedIds.filter((selectedId) => selectedId !== id)
    : [...selectedIds, id].slice(-2);
}

export function JournalScreen(): ReactNode {
  const [limit, setLimit] = useState(PAGE_SIZE);
  // Null unless the baker is choosing entries to compare.
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const entryCount = useDatabaseQuery([bakeLogs], countBakeLogs);
  const entries = useDatabaseQuery([bakeLogs], listRecentBakeLogs, limit);
  const rows = useMemo(() => groupIntoRows(entries), [entries]);

  const endSelection = useCallback(() => setSelectedIds(null), []);
  // Leaving the tab ends the selection, so that it does not intercept Android's back gesture there.
  useFocusEffect(useCallback(() => endSelection, [endSelection]));
  const toggleEntry = useCallback(
    (id: string) => setSelectedIds((ids) => toggleSelection(ids ?? [], id)),
    [],
  );

  function renderRow({ item: row }: { item: JournalRow }): ReactElement {
    if (row.type === 'month') return <MonthHeading monthStartAt={row.monthStartAt} />;
    return (
      <Row gap="md" align="stretch" style={styles.row}>
        {Array.from({ length: ENTRIES_PER_ROW }, (_, index) => row.bakeLogs[index]).map(
          (bakeLog, index) => (
            <View key={index} style={styles.cell}>
              {bakeLog && (
                <BakeLogTile
                  bakeLog={bakeLog}
                  isSelected={selectedIds?.includes(bakeLog.id) ?? null}
                  onPress={selectedIds ? toggleEntry : openBakeLog}
                />
              )}
            </View>
          ),
        )}
      </Row>
    );
  }

  return (
    <TabScreen>
      <FlashList
        data={rows}
        renderItem={renderRow}
        extraData={selectedIds}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        // A new entry goes at the top, where it must push the older ones down.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => {
          if (limit < entryCount) setLimit(limit + PAGE_SIZE);
        }}
        onEndReachedThreshold={1}
        contentContainerStyle={useBodyPadding()}
        ListHeaderComponent={
          <JournalHeader
            entryCount={entryCount}
            latestBakedAt={entries[0]?.bakedAt ?? null}
            onCompare={entryCount >= 2 && !selectedIds ? () => setSelectedIds([]) : null}
          />
        }
      />
      {selectedIds && <SelectionBar selectedIds={selectedIds} onClose={endSelection} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.md },
  cell: { flex: 1, minWidth: 0 },
});
