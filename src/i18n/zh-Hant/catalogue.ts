import { backup } from './backup';
import { bakes } from './bakes';
import { common } from './common';
import { doughCheck } from './doughCheck';
import { journal } from './journal';
import { legal } from './legal';
import { paywall } from './paywall';
import { pdf } from './pdf';
import { planner } from './planner';
import { recipes } from './recipes';
import { reminders } from './reminders';
import { settings } from './settings';
import { starters } from './starters';
import { today } from './today';
import { widgets } from './widgets';

export const zhHant = {
  backup,
  bakes,
  common,
  doughCheck,
  journal,
  legal,
  paywall,
  pdf,
  planner,
  recipes,
  reminders,
  settings,
  starters,
  today,
  widgets,
};
