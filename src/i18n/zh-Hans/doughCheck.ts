import type { Translation } from '../translation';

export const doughCheck: Translation<'doughCheck'> = {};
