import { router } from 'expo-router';

interface OpenPlanParams {
  recipeId?: string;
  flourG?: number;
  starterId?: string;
  /** The journal entry to bake again. */
  bakeLogId?: string;
}

export function openPlan(params: OpenPlanParams = {}): void {
  router.navigate({ pathname: '/plan', params: { ...params } });
}

export function openAvailability(): void {
  router.navigate('/availability');
}
