import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { updateSettings } from '@/db/settingsRepository';
import { feedings } from '@/db/tables/feedings';
import { starters } from '@/db/tables/starters';
import { storedValues } from '@/db/tables/storedValues';
import { useDatabaseQuery } from '@/db/useDatabaseQuery';
import { HOUR_MS } from '@/domain/time';
import { requestPro } from '@/features/paywall/requestPro';
import { requestReconciliation } from '@/features/reminders/reminderStore';
import { useLocalization } from '@/i18n/localization';
import { useServices } from '@/services/ServicesProvider';
import { useNow } from '@/services/useClock';
import type { WidgetEntry } from '@/services/widgets';
import { useIsPro } from '@/state/entitlementStore';
import { useSetting } from '@/state/settingsStore';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { ListCard, SwitchRow } from '@/ui/ListRow';
import { MethodList } from '@/ui/MethodList';
import { runAction, showToast } from '@/ui/overlay/toast';
import { ScrollBody } from '@/ui/screen/ScrollBody';
import { StackScreen } from '@/ui/screen/StackScreen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { HomeScreenPreview } from './previews/HomeScreenPreview';
import { LiveCountdownPreview } from './previews/LiveCountdownPreview';
import { LockScreenPreview } from './previews/LockScreenPreview';
import { buildWidgetExamples, type WidgetExamples } from './widgetExamples';
import { findWidgetStarter, useWidgetStore } from './widgetPublisher';
import { getWidgetState } from './widgetTimeline';

function HomeScreenSection({
  examples,
  now,
}: {
  examples: WidgetExamples;
  now: number;
}): ReactNode {
  const { widgets } = useServices();
  const localization = useLocalization();
  const { t } = localization;
  const starter = useDatabaseQuery([starters, feedings, storedValues], findWidgetStarter);
  const idleSource = { bakes: [], starter };
  const idleEntry = { at: now, content: getWidgetState(localization, idleSource, now).content };

  async function addWidget(): Promise<void> {
    if (await widgets.requestPin()) return;
    showToast({ tone: 'error', message: t('widgets.home.addManually') });
  }

  return (
    <Section title={t('widgets.home.title')}>
      <HomeScreenPreview examples={examples} idleEntry={idleEntry} />
      <Text color="textMuted">{t('widgets.home.message')}</Text>
      <MethodList method={t(`widgets.home.steps.${widgets.platform}`)} />
      {widgets.platform === 'android' && (
        <Button
          variant="primary"
          icon={Plus}
          label={t('widgets.home.add')}
          onPress={() => runAction(addWidget)}
        />
      )}
    </Section>
  );
}

function LiveCountdownSection({ entry }: { entry: WidgetEntry }): ReactNode {
  const { database, system, widgets } = useServices();
  const { t } = useLocalization();
  const isOn = useSetting('liveCountdownOn');
  const isBlocked = useWidgetStore(({ problem }) => problem === 'blocked');
  return (
    <Section title={t('widgets.liveCountdown.title')}>
      <LiveCountdownPreview entry={entry} />
      <ListCard>
        <SwitchRow
          title={t('widgets.liveCountdown.switch')}
          subtitle={t(`widgets.liveCountdown.hint.${widgets.platform}`)}
          isOn={isOn}
          onChange={(liveCountdownOn) =>
            runAction(() => updateSettings(database, { liveCountdownOn }))
          }
        />
      </ListCard>
      {isOn && isBlocked && (
        <Banner
          title={t('widgets.liveCountdown.blockedTitle')}
          message={t(`widgets.liveCountdown.blocked.${widgets.platform}`)}
          action={{
            label: t('widgets.liveCountdown.openSettings'),
            onPress: () => runAction(system.openAppSettings),
          }}
        />
      )}
    </Section>
  );
}

function LockScreenSection({ entry }: { entry: WidgetEntry }): ReactNode {
  const { t } = useLocalization();
  const isPro = useIsPro();
  return (
    <Section title={t('widgets.lockScreen.title')}>
      <LockScreenPreview entry={entry} />
      <Text color="textMuted">{t('widgets.lockScreen.message')}</Text>
      {isPro ? (
        <MethodList method={t('widgets.lockScreen.steps')} />
      ) : (
        <Button
          variant="premium"
          icon={Lock}
          label={t('widgets.locked.title')}
          onPress={() => runAction(() => requestPro('lockScreenWidgets'))}
        />
      )}
    </Section>
  );
}

export function WidgetsScreen(): ReactNode {
  const { widgets } = useServices();
  const localization = useLocalization();
  const { t } = localization;
  const now = useNow(HOUR_MS);
  const examples = buildWidgetExamples(localization, now);
  const hasFailed = useWidgetStore(({ problem }) => problem === 'failed');
  return (
    <StackScreen title={t('widgets.title')} overline={t('common.settings')}>
      <ScrollBody>
        {hasFailed && (
          <Banner
            tint="warning"
            title={t('widgets.failed.title')}
            message={t('widgets.failed.message')}
            action={{ label: t('common.tryAgain'), onPress: requestReconciliation }}
          />
        )}
        <LiveCountdownSection entry={examples.waiting} />
        <HomeScreenSection examples={examples} now={now} />
        {widgets.platform === 'ios' && <LockScreenSection entry={examples.waiting} />}
      </ScrollBody>
    </StackScreen>
  );
}
