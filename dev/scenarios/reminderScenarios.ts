import type { Scenario } from './scenario';

export const reminderScenarios: Record<string, Scenario> = {};
