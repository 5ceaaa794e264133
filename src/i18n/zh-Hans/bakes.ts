import type { Translation } from '../translation';

export const bakes: Translation<'bakes'> = {};
