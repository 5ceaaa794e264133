import type { Scenario } from './scenario';

export const starterScenarios: Record<string, Scenario> = {};
