import { router } from 'expo-router';

import { getStarterLink } from '@/features/reminders/links';

export function openStarter(starterId: string): void {
  router.navigate(getStarterLink(starterId));
}

/** Without `starterId` the form adds a starter. */
export function openStarterForm(starterId?: string): void {
  router.navigate({ pathname: '/edit-starter', params: starterId ? { starterId } : {} });
}

/** Without `feedingId` the form logs a new feeding. */
export function openFeedingForm(params: { starterId: string; feedingId?: string }): void {
  router.navigate({ pathname: '/log-feeding', params });
}
