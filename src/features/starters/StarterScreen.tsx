import { useIsFocused } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { useLocalization } from '@/i18n/localization';
import { useServices } from '@/services/ServicesProvider';
import { Banner } from '@/ui/Banner';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { JarIllustration } from '@/ui/illustrations/JarIllustration';
import { runAction } from '@/ui/overlay/toast';
import { StackScreen } from '@/ui/screen/StackScreen';

import { ActivityCard } from './chart/ActivityCard';
import { FeedingList } from './feedings/FeedingList';
import { MissingStarterScreen } from './MissingStarterScreen';
import { ScoreBreakdown } from './ScoreBreakdown';
import { useStarterEntries, type StarterEntry } from './starterAccess';
import { selectWritableStarter } from './starterActions';
import { StarterFooter } from './StarterFooter';
import { listStarterMenuItems } from './starterMenu';
import { StarterOverview } from './StarterOverview';
import { formatStarterProfile } from './starterText';
import { StarterWarnings } from './StarterWarnings';
import { useStarterStatus } from './useStarterStatus';

function StarterDetail(entry: StarterEntry): ReactNode {
  const { starter, access } = entry;
  const services = useServices();
  const localization = useLocalization();
  const { t } = localization;
  const { status, now } = useStarterStatus(starter.id);

  const header = (
    <>
      {access === 'readOnly' && (
        <Banner
          tint="premium"
          icon={Lock}
          title={t('starters.badge.readOnly')}
          message={t('starters.manage.readOnlyMessage')}
          action={{
            label: t('starters.manage.makeWritable'),
            onPress: () => runAction(() => selectWritableStarter(services, starter)),
          }}
        />
      )}
      {access === 'archived' ? (
        <EmptyState
          tone="surface"
          illustration={<JarIllustration phase="refrigerated" size={104} />}
          title={t('starters.manage.archivedTitle')}
          message={t('starters.manage.archivedMessage')}
        />
      ) : (
        <>
          <Card tone="highlight">
            <StarterOverview status={status} now={now} titleVariant="title" />
          </Card>
          {status && <ScoreBreakdown health={status.health} />}
          {status && <StarterWarnings warnings={status.warnings} />}
        </>
      )}
      <ActivityCard starterId={starter.id} now={now} />
    </>
  );

  return (
    <StackScreen
      title={starter.name}
      overline={formatStarterProfile(localization, starter)}
      menuItems={listStarterMenuItems(services, localization, entry)}
      footer={<StarterFooter {...entry} status={status} now={now} />}
    >
      <FeedingList
        starterId={starter.id}
        now={now}
        isWritable={access === 'writable'}
        header={header}
      />
    </StackScreen>
  );
}

export function StarterScreen({ starterId }: { starterId: string }): ReactNode {
  const entry = useStarterEntries().find(({ starter }) => starter.id === starterId);
  const isFocused = useIsFocused();
  if (entry) return <StarterDetail {...entry} />;
  // After a deletion the screen is still mounted while it slides away.
  return isFocused ? <MissingStarterScreen /> : null;
}
