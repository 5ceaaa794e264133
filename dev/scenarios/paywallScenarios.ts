import type { Scenario } from './scenario';

export const paywallScenarios: Record<string, Scenario> = {};
