import { router } from 'expo-router';

export function openBake(bakeId: string): void {
  router.navigate(`/bakes/${bakeId}`);
}

export function openFullScreenStep(bakeId: string): void {
  router.navigate(`/kitchen/${bakeId}`);
}
