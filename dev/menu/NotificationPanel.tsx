import { useLocalization } from '@/i18n/localization';
import type { ReminderEvent } from '@/services/reminders';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/layout';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import type { ReactNode } from 'react';

import type { PreviewServices } from '../devServices';
import type { ScheduledReminder } from '../services/memoryReminders';

const MAX_VISIBLE_COUNT = 3;

/** Stands in for the phone's notification centre. */
export function NotificationPanel({ services }: { services: PreviewServices }): ReactNode {
  const { reminders } = services;
  const { formatWeekdayTime } = useLocalization();
  const deliveredReminders = reminders.useDeliveredReminders();

  function dismissReminder(reminder: ScheduledReminder): void {
    const remainingReminders = deliveredReminders.filter((other) => other !== reminder);
    reminders.useDeliveredReminders.setState(remainingReminders, true);
  }

  function respondToReminder(type: ReminderEvent['type'], reminder: ScheduledReminder): void {
    dismissReminder(reminder);
    void reminders.emit(type, reminder);
  }

  return (
    <Section title="Notifications">
      {deliveredReminders.length === 0 && (
        <Text color="textMuted">A reminder appears here when it fires.</Text>
      )}
      {deliveredReminders.slice(0, MAX_VISIBLE_COUNT).map((reminder) => (
        <Card key={reminder.notificationId} role="group" aria-label={reminder.title}>
          <Column gap="none">
            <Text variant="label" color="textMuted">
              {formatWeekdayTime(reminder.at)}
            </Text>
            <Text isBold>{reminder.title}</Text>
            <Text>{reminder.body}</Text>
          </Column>
          <Row wraps>
            <Button label="Open" isCompact onPress={() => respondToReminder('open', reminder)} />
            {reminder.actions.map(({ id, label }) => (
              <Button
                key={id}
                label={label}
                isCompact
                onPress={() => respondToReminder(id, reminder)}
              />
            ))}
            <Button
              label="Dismiss"
              variant="plain"
              isCompact
              onPress={() => dismissReminder(reminder)}
            />
          </Row>
        </Card>
      ))}
    </Section>
  );
}
