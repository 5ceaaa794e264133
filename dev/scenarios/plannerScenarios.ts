import type { Scenario } from './scenario';

export const plannerScenarios: Record<string, Scenario> = {};
