import { router } from 'expo-router';

export function openAvailability(): void {
  router.navigate('/availability');
}
