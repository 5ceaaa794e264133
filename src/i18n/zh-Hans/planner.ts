import type { Translation } from '../translation';

export const planner: Translation<'planner'> = {};
