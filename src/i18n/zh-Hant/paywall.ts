import type { Translation } from '../translation';

export const paywall: Translation<'paywall'> = {};
