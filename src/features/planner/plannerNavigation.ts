import { router } from 'expo-router';

export function openPlan(params: { recipeId?: string } = {}): void {
  router.navigate({ pathname: '/plan', params });
}

export function openAvailability(): void {
  router.navigate('/availability');
}
