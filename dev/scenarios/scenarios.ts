import { backupScenarios } from './backupScenarios';
import { bakeScenarios } from './bakeScenarios';
import { doughCheckScenarios } from './doughCheckScenarios';
import { historyScenarios } from './historyScenarios';
import { journalScenarios } from './journalScenarios';
import { paywallScenarios } from './paywallScenarios';
import { plannerScenarios } from './plannerScenarios';
import { recipeScenarios } from './recipeScenarios';
import { reminderScenarios } from './reminderScenarios';
import { addSampleData } from './sampleData';
import type { Scenario } from './scenario';
import { starterScenarios } from './starterScenarios';
import { widgetScenarios } from './widgetScenarios';

export const scenarios: Record<string, Scenario> = {
  empty: () => undefined,
  sample: addSampleData,
  // A schema version that this build does not support fails the start-up.
  'database-error': ({ database }) => void database.orm.run('PRAGMA user_version = 999'),
  ...backupScenarios,
  ...bakeScenarios,
  ...doughCheckScenarios,
  ...historyScenarios,
  ...journalScenarios,
  ...paywallScenarios,
  ...plannerScenarios,
  ...recipeScenarios,
  ...reminderScenarios,
  ...starterScenarios,
  ...widgetScenarios,
};
