import { router } from 'expo-router';

import { getBakeLink } from '@/features/reminders/links';

export function openBake(bakeId: string): void {
  router.navigate(getBakeLink(bakeId));
}

export function replaceWithBake(bakeId: string): void {
  router.replace(getBakeLink(bakeId));
}

/** Closes whatever covers the bake, such as Log bake. On a tab it does nothing. */
export function dismissToBake(bakeId: string): void {
  if (router.canDismiss()) router.dismissTo(getBakeLink(bakeId));
}

export function openFullScreenStep(bakeId: string): void {
  router.navigate({ pathname: '/kitchen/[id]', params: { id: bakeId } });
}
