import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { DEFAULT_RECIPE_CONTENT } from '@/domain/recipes/recipe';
import { canCreate, FREE_LIMITS } from '@/domain/tier';
import { requestPro } from '@/features/paywall/requestPro';
import { useLocalization } from '@/i18n/localization';
import { useServices } from '@/services/ServicesProvider';
import { useIsPro } from '@/state/entitlementStore';
import { Banner } from '@/ui/Banner';
import { EmptyState } from '@/ui/EmptyState';
import { BreadIllustration } from '@/ui/illustrations/BreadIllustration';
import { Column } from '@/ui/layout';
import { runAction } from '@/ui/overlay/toast';
import { TabHeader } from '@/ui/screen/TabScreen';

import { JournalGuide } from './JournalGuide';
import { PendingEntries } from './PendingEntries';
import { ProgressCard } from './ProgressCard';
import { startNewEntry } from './startNewEntry';

interface JournalHeaderProps {
  entryCount: number;
  /** Null when the journal is empty. */
  latestBakedAt: number | null;
  onCompare: (() => void) | null;
}

export function JournalHeader({
  entryCount,
  latestBakedAt,
  onCompare,
}: JournalHeaderProps): ReactNode {
  const services = useServices();
  const { t } = useLocalization();
  const isPro = useIsPro();
  const addEntry = (): void => runAction(() => startNewEntry(services));
  const overline =
    isPro || entryCount > FREE_LIMITS.bakeLogs
      ? t('journal.entryCount', { count: entryCount })
      : t('journal.freeCount', { count: entryCount, limit: FREE_LIMITS.bakeLogs });
  return (
    <Column>
      <TabHeader
        title={t('journal.title')}
        overline={overline}
        addAction={{ label: t('journal.logBake'), onPress: addEntry }}
      />
      {latestBakedAt === null ? (
        <EmptyState
          illustration={
            <BreadIllustration appearance={DEFAULT_RECIPE_CONTENT.appearance} size={132} />
          }
          title={t('journal.empty.title')}
          message={t('journal.empty.message')}
          primaryAction={{ label: t('journal.empty.action'), onPress: addEntry }}
        />
      ) : (
        <ProgressCard latestBakedAt={latestBakedAt} onCompare={onCompare} />
      )}
      <PendingEntries />
      {latestBakedAt === null && <JournalGuide />}
      {!canCreate('bakeLogs', entryCount, isPro) && (
        <Banner
          tint="premium"
          icon={Sparkles}
          title={t('journal.limit.title')}
          message={t('journal.limit.message')}
          action={{
            label: t('journal.limit.action'),
            onPress: () => runAction(() => requestPro('bakeLogs')),
          }}
        />
      )}
    </Column>
  );
}
