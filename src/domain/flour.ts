import { z } from 'zod';

export const flourTypeSchema = z.enum([
  'bread',
  'allPurpose',
  'wholeWheat',
  'rye',
  'wholeRye',
  'spelt',
  'semolina',
  'einkorn',
  'khorasan',
  'buckwheat',
  'corn',
  'barley',
  'other',
]);

export type FlourType = z.infer<typeof flourTypeSchema>;
