import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { listRunningBakes } from '@/db/bakeRepository';
import { bakes } from '@/db/tables/bakes';
import { useDatabaseQuery } from '@/db/useDatabaseQuery';
import { DEFAULT_RECIPE_CONTENT } from '@/domain/recipes/recipe';
import { useNowForBakes } from '@/features/bakes/useBakes';
import { openPlan } from '@/features/planner/plannerNavigation';
import { FirstBakeSuggestions } from '@/features/recipes/FirstBakeSuggestions';
import { ReminderBanner } from '@/features/reminders/ReminderBanner';
import { TodayStarterCard } from '@/features/starters/TodayStarterCard';
import { useLocalization } from '@/i18n/localization';
import { EmptyState } from '@/ui/EmptyState';
import { BreadIllustration } from '@/ui/illustrations/BreadIllustration';
import { JarIllustration } from '@/ui/illustrations/JarIllustration';
import { ScrollBody } from '@/ui/screen/ScrollBody';
import { TabHeader, TabScreen } from '@/ui/screen/TabScreen';

import { RunningBakeCard } from './RunningBakeCard';
import { useDebouncedOrder } from './useDebouncedOrder';

export function TodayScreen(): ReactNode {
  const { t, formatDate } = useLocalization();
  const runningBakes = useDatabaseQuery([bakes], listRunningBakes);
  const now = useNowForBakes(runningBakes);
  const sortedBakes = useDebouncedOrder(runningBakes, now);
  const isEmpty = sortedBakes.length === 0;
  const planAction = { label: t('today.planBake'), onPress: () => openPlan() };
  return (
    <TabScreen>
      <ScrollBody>
        <TabHeader
          title={t('common.tabs.today')}
          overline={formatDate(now, 'weekdayDayMonth')}
          addAction={isEmpty ? undefined : planAction}
        />
        <ReminderBanner />
        {isEmpty && (
          <EmptyState
            illustration={
              <>
                <JarIllustration phase="rising" size={132} />
                <BreadIllustration appearance={DEFAULT_RECIPE_CONTENT.appearance} size={120} />
              </>
            }
            title={t('today.emptyTitle')}
            message={t('today.emptyMessage')}
            primaryAction={planAction}
            secondaryAction={{
              label: t('today.browseRecipes'),
              onPress: () => router.navigate('/recipes'),
            }}
          />
        )}
        {sortedBakes.map((bake, index) => (
          <RunningBakeCard key={bake.id} storedBake={bake} isFeatured={index === 0} />
        ))}
        <TodayStarterCard />
        {isEmpty && <FirstBakeSuggestions />}
      </ScrollBody>
    </TabScreen>
  );
}
