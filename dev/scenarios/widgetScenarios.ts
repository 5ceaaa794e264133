import type { Scenario } from './scenario';

export const widgetScenarios: Record<string, Scenario> = {};
