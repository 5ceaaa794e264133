import type { Scenario } from './scenario';

export const backupScenarios: Record<string, Scenario> = {};
