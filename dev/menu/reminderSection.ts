import { requestReconciliation } from '@/features/reminders/reminderStore';
import type { ReminderPermission } from '@/services/reminders';

import type { PreviewServices } from '../devServices';
import type { DevMenuSection } from './devCommand';

const PERMISSION_LABELS: [ReminderPermission, string][] = [
  ['granted', 'Reminders allowed'],
  ['inexact', 'No exact alarms'],
  ['denied', 'Reminders denied'],
  ['undetermined', 'Not asked yet'],
];

export function createReminderSection({ reminders, clock }: PreviewServices): DevMenuSection {
  const permissionCommands = PERMISSION_LABELS.map(([permission, label]) => ({
    label,
    run() {
      reminders.permission = permission;
      requestReconciliation();
    },
    isSelected: () => reminders.permission === permission,
  }));
  return {
    title: 'Reminders',
    commands: [
      {
        label: 'Jump to the next reminder',
        run: () => clock.setNow(reminders.listPending()[0]?.at ?? clock.getNow()),
      },
      ...permissionCommands,
      {
        label: 'Scheduling fails',
        run() {
          reminders.failure = reminders.failure ? null : new Error('Simulated scheduling failure');
          requestReconciliation();
        },
        isSelected: () => reminders.failure !== null,
      },
    ],
  };
}
