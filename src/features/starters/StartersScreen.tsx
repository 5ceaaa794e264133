import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';

import type { Starter } from '@/domain/starters/starter';
import { useLocalization } from '@/i18n/localization';
import { useServices } from '@/services/ServicesProvider';
import { EmptyState } from '@/ui/EmptyState';
import { JarIllustration } from '@/ui/illustrations/JarIllustration';
import { ListCard, ListRow } from '@/ui/ListRow';
import { runAction } from '@/ui/overlay/toast';
import { ScrollBody } from '@/ui/screen/ScrollBody';
import { TabHeader, TabScreen } from '@/ui/screen/TabScreen';
import { Section } from '@/ui/Section';

import { FeaturedStarter } from './FeaturedStarter';
import { PhaseGuide } from './PhaseGuide';
import { useStarterEntries } from './starterAccess';
import { beginAddingStarter } from './starterActions';
import { StarterCard } from './StarterCard';
import { openStarter } from './starterNavigation';
import { formatStarterProfile } from './starterText';

function ArchivedSection({ starters }: { starters: Starter[] }): ReactNode {
  const localization = useLocalization();
  return (
    <Section title={localization.t('starters.list.archived')}>
      <ListCard>
        {starters.map((starter) => (
          <ListRow
            key={starter.id}
            icon={Archive}
            title={starter.name}
            subtitle={formatStarterProfile(localization, starter)}
            onPress={() => openStarter(starter.id)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

export function StartersScreen(): ReactNode {
  const services = useServices();
  const { t } = useLocalization();
  const entries = useStarterEntries();
  const activeEntries = entries.filter(({ access }) => access !== 'archived');
  const featuredEntry = activeEntries.find(({ access }) => access === 'writable');
  const otherEntries = activeEntries.filter((entry) => entry !== featuredEntry);
  const archivedStarters = entries.map(({ starter }) => starter).filter(({ archived }) => archived);
  const openNewStarterForm = (): void => runAction(() => beginAddingStarter(services));

  return (
    <TabScreen>
      <ScrollBody>
        <TabHeader
          title={t('common.tabs.starters')}
          overline={
            entries.length === 0
              ? t('starters.list.noStarters')
              : t('starters.list.starterCount', { count: activeEntries.length })
          }
          addAction={{ label: t('starters.list.add'), onPress: openNewStarterForm }}
        />
        {featuredEntry ? (
          <FeaturedStarter starter={featuredEntry.starter} />
        ) : (
          <EmptyState
            illustration={<JarIllustration phase="unfed" size={148} />}
            title={t('starters.list.emptyTitle')}
            message={t('starters.list.emptyMessage')}
            primaryAction={{ label: t('starters.list.addStarter'), onPress: openNewStarterForm }}
          />
        )}
        {entries.length === 0 && <PhaseGuide />}
        {otherEntries.length > 0 && (
          <Section title={t('starters.list.others')}>
            {otherEntries.map((entry) => (
              <StarterCard key={entry.starter.id} {...entry} />
            ))}
          </Section>
        )}
        {archivedStarters.length > 0 && <ArchivedSection starters={archivedStarters} />}
      </ScrollBody>
    </TabScreen>
  );
}
