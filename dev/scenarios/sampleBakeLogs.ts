import type { Services } from '@/services/services';

export function addSampleBakeLogs(_services: Services): void {}
