import type { Scenario } from './scenario';

export const doughCheckScenarios: Record<string, Scenario> = {};
