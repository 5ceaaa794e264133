import { router } from 'expo-router';

export function openBake(bakeId: string): void {
  router.navigate(`/bakes/${bakeId}`);
}

export function openFullScreenStep(bakeId: string): void {
  router.navigate(`/kitchen/${bakeId}`);
}

export function openBakeLogForm(bakeId: string): void {
  router.navigate({ pathname: '/log-bake', params: { bakeId } });
}
