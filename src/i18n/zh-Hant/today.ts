import type { Translation } from '../translation';

export const today: Translation<'today'> = {};
