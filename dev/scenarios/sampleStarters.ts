import type { Services } from '@/services/services';

export function addSampleStarters(_services: Services): void {}
