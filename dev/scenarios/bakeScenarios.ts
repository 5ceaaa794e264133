import type { Scenario } from './scenario';

export const bakeScenarios: Record<string, Scenario> = {};
