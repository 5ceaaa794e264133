import type { Scenario } from './scenario';

export const recipeScenarios: Record<string, Scenario> = {};
