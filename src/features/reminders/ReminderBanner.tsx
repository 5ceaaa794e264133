import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';

import { useLocalization } from '@/i18n/localization';
import { useServices } from '@/services/ServicesProvider';
import { useSetting } from '@/state/settingsStore';
import { Banner } from '@/ui/Banner';
import { runAction } from '@/ui/overlay/toast';

import { requestMissingPermission } from './reminderPermission';
import { requestReconciliation, useReminderStore } from './reminderStore';

const PROBLEM_STYLES = {
  denied: { icon: BellOff, tint: 'warning' },
  failed: { icon: BellOff, tint: 'warning' },
  inexact: { icon: AlarmClock, tint: 'notice' },
  undetermined: { icon: Bell, tint: 'notice' },
} as const;

type ReminderProblem = keyof typeof PROBLEM_STYLES;

function useReminderProblem(): ReminderProblem | null {
  const isEnabled = useSetting('notificationsOn');
  return useReminderStore(({ permission, hasUpcomingReminders, hasSchedulingFailed }) => {
    if (isEnabled && permission === 'denied') return 'denied';
    if (hasSchedulingFailed) return 'failed';
    return hasUpcomingReminders && permission !== 'granted' ? permission : null;
  });
}

/** Says why reminders will not arrive on time, and leads to the remedy. Empty when they will. */
export function ReminderBanner(): ReactNode {
  const services = useServices();
  const { t } = useLocalization();
  const problem = useReminderProblem();
  if (problem === null) return null;
  const resolveProblem =
    problem === 'failed' ? requestReconciliation : () => requestMissingPermission(services);
  return (
    <Banner
      {...PROBLEM_STYLES[problem]}
      title={t(`reminders.banner.${problem}.title`)}
      message={t(`reminders.banner.${problem}.message`)}
      action={{
        label: t(`reminders.banner.${problem}.action`),
        onPress: () => runAction(resolveProblem),
      }}
    />
  );
}
