import { bakes } from '@/db/tables/bakes';
import { feedings } from '@/db/tables/feedings';
import { starters } from '@/db/tables/starters';
import { applyReminderEvent } from '@/features/reminders/applyReminderEvent';
import { createReminderReconciler } from '@/features/reminders/reminderReconciler';
import { useReminderStore } from '@/features/reminders/reminderStore';
import { createWidgetPublisher } from '@/features/widgets/widgetPublisher';
import type { Services } from '@/services/services';
import { useEntitlementStore } from '@/state/entitlementStore';
import { useSettingsStore } from '@/state/settingsStore';

const SOURCE_TABLES = [bakes, starters, feedings];

let latestRun = Promise.resolve();

/** Resolves when every change so far has reached the system. It never rejects. */
export function waitForReconciliation(): Promise<void> {
  return latestRun;
}

/**
 * Derives the reminders, the widgets and the live countdown from the database: at launch, on
 * foreground and after each change. Returns the unsubscriber.
 */
export function startReconciliation(services: Services): () => void {
  const { clock, database, reminders, system, widgets } = services;
  const reminderReconciler = createReminderReconciler(services);
  const widgetPublisher = createWidgetPublisher(services);
  let revision = database.getRevision(SOURCE_TABLES);
  let isRunQueued = false;
  let isStopped = false;

  // Runs never overlap, and all the requests made during one run share the next.
  function requestRun(): void {
    if (isRunQueued) return;
    isRunQueued = true;
    latestRun = latestRun.then(async () => {
      isRunQueued = false;
      if (isStopped) return;
      await reminderReconciler.reconcile();
      await widgetPublisher.publish();
    });
  }

  function requestFullRun(): void {
    reminderReconciler.invalidate();
    requestRun();
  }

  const unsubscribers = [
    database.subscribe(() => {
      const previousRevision = revision;
      revision = database.getRevision(SOURCE_TABLES);
      if (revision !== previousRevision) requestRun();
    }),
    useSettingsStore.subscribe(requestRun),
    useEntitlementStore.subscribe(requestRun),
    useReminderStore.subscribe((state, previousState) => {
      if (state.requestCount !== previousState.requestCount) requestFullRun();
    }),
    system.onForeground(requestFullRun),
    // The Live Activity and the Android widget have no timeline of their own.
    clock.subscribe(() => {
      if (widgetPublisher.hasEntryEnded()) requestRun();
    }),
    widgets.onRefreshRequest(() => {
      requestRun();
      return waitForReconciliation();
    }),
    reminders.onEvent((event) => {
      applyReminderEvent(services, event);
      // A delivery frees a slot under the pending limit.
      requestRun();
      return waitForReconciliation();
    }),
  ];

  requestRun();
  return () => {
    isStopped = true;
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
}
