import type { Services } from '@/services/services';

export function addSampleBakes(_services: Services): void {}
