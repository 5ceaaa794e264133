import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { findBakeLogByBakeId } from '@/db/bakeLogRepository';
import { bakeLogs } from '@/db/tables/bakeLogs';
import { useDatabaseQuery } from '@/db/useDatabaseQuery';
import type { Bake } from '@/domain/bakes/bake';
import { getBakeFocus } from '@/domain/bakes/bakeFocus';
import { getFinishAt } from '@/domain/bakes/bakeTimes';
import { DoughCheckHistory } from '@/features/dough-check/DoughCheckHistory';
import { openBakeLog, openLogBake } from '@/features/journal/journalNavigation';
import { ReminderBanner } from '@/features/reminders/ReminderBanner';
import { useLocalization } from '@/i18n/localization';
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
      onPress={() => router.navigate('/plan')}
    />
  );
}

function BakeDetail({ storedBake }: { storedBake: Bake }): ReactNode {
  const localization = useLocalization();
  const services = useServices();
  const now = useNowForBakes([storedBake]);
  const { t, formatWeekdayTime } = localization;
  const focus = getBakeFocus(storedBake, now);
  const bake = focus?.bake ?? storedBake;
  const outcome = t(
    bake.status === 'cancelled' ? 'bakes.status.cancelled' : 'bakes.status.finished',
  );
  return (
    <StackScreen
      title={bake.recipe.title}
      overline={
        focus ? t('bakes.status.ready', { time: formatWeekdayTime(getFinishAt(bake)) }) : outcome
      }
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
