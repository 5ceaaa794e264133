import type { ReactNode } from 'react';

import { findBakeLogByBakeId } from '@/db/bakeLogRepository';
import { bakeLogs } from '@/db/tables/bakeLogs';
import { useDatabaseQuery } from '@/db/useDatabaseQuery';
import type { Bake } from '@/domain/bakes/bake';
import { getBakeFocus, type BakeFocus } from '@/domain/bakes/bakeFocus';
import { getFinishAt } from '@/domain/bakes/bakeTimes';
import { DoughCheckHistory } from '@/features/doughCheck/DoughCheckHistory';
import { openBakeLog, openLogBake } from '@/features/journal/journalNavigation';
import { openPlan } from '@/features/planner/plannerNavigation';
import { ReminderBanner } from '@/features/reminders/ReminderBanner';
import { useLocalization, type Localization } from '@/i18n/localization';
import { useServices } from '@/services/ServicesProvider';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { MissingItemScreen } from '@/ui/screen/MissingItemScreen';
import { ScrollBody } from '@/ui/screen/ScrollBody';
import { StackScreen } from '@/ui/screen/StackScreen';

import { BakeButtons } from './BakeButtons';
import { listBakeMenuItems, listOutcomeMenuItems } from './bakeMenu';
import { BakeOutcomeCard } from './BakeOutcomeCard';
import { BakeSections } from './BakeSections';
import { BakeStatusCard } from './BakeStatusCard';
import { RetardOffer } from './RetardOffer';
import { useNowForBakes, useStoredBake } from './useBakes';

function OutcomeButton({ bake }: { bake: Bake }): ReactNode {
  const { t } = useLocalization();
  const bakeLog = useDatabaseQuery([bakeLogs], findBakeLogByBakeId, bake.id);
  if (bakeLog) {
    return <Button label={t('bakes.action.openLog')} onPress={() => openBakeLog(bakeLog.id)} />;
  }
  if (bake.status === 'done') {
    return (
      <Button
        variant="primary"
        label={t('bakes.action.log')}
        onPress={() => openLogBake({ bakeId: bake.id })}
      />
    );
  }
  return (
    <Button
      variant="primary"
      label={t('bakes.action.plan')}
      onPress={() => openPlan({ recipeId: bake.recipeId ?? undefined })}
    />
  );
}

function describeStatus(
  { t, formatUpcomingTime }: Localization,
  bake: Bake,
  focus: BakeFocus | null,
  now: number,
): string {
  if (!focus) return t(bake.status === 'done' ? 'bakes.status.finished' : 'bakes.status.cancelled');
  // The planned finish time no longer holds, and the next one depends on the baker.
  if (focus.status === 'overdue' && focus.event.type === 'stepStart')
    return t('bakes.status.behindSchedule');
  return t('bakes.status.ready', { time: formatUpcomingTime(getFinishAt(bake), now) });
}

function BakeDetail({ storedBake }: { storedBake: Bake }): ReactNode {
  const localization = useLocalization();
  const services = useServices();
  const now = useNowForBakes([storedBake]);
  const focus = getBakeFocus(storedBake, now);
  const bake = focus?.bake ?? storedBake;
  return (
    <StackScreen
      title={bake.recipe.title}
      overline={describeStatus(localization, bake, focus, now)}
      menuItems={
        focus
          ? listBakeMenuItems(services, localization, focus)
          : listOutcomeMenuItems(services, localization, bake)
      }
      footer={
        <Column fills>
          {focus ? (
            <BakeButtons focus={focus} mainVariant="primary" />
          ) : (
            <OutcomeButton bake={bake} />
          )}
        </Column>
      }
    >
      <ScrollBody>
        {focus ? <BakeStatusCard focus={focus} /> : <BakeOutcomeCard bake={bake} now={now} />}
        {focus && <ReminderBanner />}
        <RetardOffer bake={bake} />
        <BakeSections bake={bake} now={now} />
        <DoughCheckHistory bakeId={bake.id} />
      </ScrollBody>
    </StackScreen>
  );
}

export function BakeScreen({ bakeId }: { bakeId: string }): ReactNode {
  const { t } = useLocalization();
  const storedBake = useStoredBake(bakeId);
  if (!storedBake)
    return (
      <MissingItemScreen title={t('bakes.missing.title')} message={t('bakes.missing.message')} />
    );
  return <BakeDetail storedBake={storedBake} />;
}
