import type { ParseKeys } from 'i18next';

import type { Quantity } from '@/i18n/quantityFormatter';

interface FieldLabel {
  key: ParseKeys;
  quantity?: Quantity;
}

/** What the baker calls each stored field, for CSV headers and for rejections. */
export const FIELD_LABELS = {
  id: { key: 'backup.field.id' },
  starterId: { key: 'common.formula.starter' },
  bakeId: { key: 'backup.field.bakeId' },
  name: { key: 'starters.form.name' },
  flourType: { key: 'starters.feeding.flourType' },
  createdAt: { key: 'backup.field.createdAt' },
  archived: { key: 'starters.list.archived' },
  feedingReminderOn: { key: 'starters.form.reminders' },
  peakReminderOn: { key: 'starters.form.reminders' },
  fedAt: { key: 'starters.feeding.time' },
  seedG: { key: 'common.formula.starter', quantity: 'weight' },
  flourG: { key: 'common.formula.flour', quantity: 'weight' },
  waterG: { key: 'common.formula.water', quantity: 'weight' },
  tempC: { key: 'starters.feeding.temperature', quantity: 'temperature' },
  storage: { key: 'starters.feeding.storage' },
  riseRatio: { key: 'starters.feeding.riseRatio', quantity: 'ratio' },
  hoursToPeak: { key: 'starters.feeding.hoursToPeak', quantity: 'hours' },
  note: { key: 'starters.feeding.note' },
  title: { key: 'recipes.editor.title' },
  description: { key: 'recipes.editor.description' },
  category: { key: 'recipes.editor.category' },
  difficulty: { key: 'recipes.editor.difficulty' },
  appearance: { key: 'recipes.editor.picture' },
  yieldCount: { key: 'recipes.editor.yieldCount' },
  yieldUnit: { key: 'recipes.editor.yieldUnit' },
  flours: { key: 'recipes.editor.flourBlend', quantity: 'percent' },
  hydrationPct: { key: 'common.formula.hydration', quantity: 'percent' },
  starterPct: { key: 'common.formula.starter', quantity: 'percent' },
  saltPct: { key: 'common.formula.salt', quantity: 'percent' },
  extras: { key: 'recipes.editor.extras', quantity: 'weight' },
  autolyseMinutes: { key: 'common.formula.autolyse', quantity: 'minutes' },
  foldSets: { key: 'common.formula.folds' },
  proofMinutes: { key: 'common.formula.proof', quantity: 'minutes' },
  retardHours: { key: 'common.formula.retard', quantity: 'hours' },
  bakeMinutes: { key: 'common.formula.bakeTime', quantity: 'minutes' },
  ovenTempC: { key: 'common.formula.oven', quantity: 'temperature' },
  method: { key: 'recipes.detail.method' },
  updatedAt: { key: 'backup.field.updatedAt' },
  roomTempC: { key: 'journal.roomTemperature', quantity: 'temperature' },
  strength: { key: 'backup.field.strength' },
  predictedBulkMin: { key: 'backup.field.predictedBulk', quantity: 'minutes' },
  startAt: { key: 'backup.field.startAt' },
  targetFinishAt: { key: 'bakes.event.finish' },
  starterFeeding: { key: 'bakes.event.feeding' },
  status: { key: 'backup.field.status' },
  steps: { key: 'bakes.section.steps' },
  bakedAt: { key: 'journal.form.bakedOn' },
  bulkMinutes: { key: 'journal.bulkTime', quantity: 'minutes' },
  photos: { key: 'backup.kinds.photos' },
  crumbRating: { key: 'journal.crumb' },
  crustRating: { key: 'journal.crust' },
  notes: { key: 'journal.notes' },
  photoFileName: { key: 'backup.kinds.photos' },
  result: { key: 'backup.field.result' },
  units: { key: 'settings.units' },
  tempScale: { key: 'settings.tempScale' },
  theme: { key: 'settings.theme' },
  language: { key: 'settings.language' },
} as const satisfies Record<string, FieldLabel>;

export type FieldName = keyof typeof FIELD_LABELS;

export function isFieldName(name: unknown): name is FieldName {
  return typeof name === 'string' && Object.hasOwn(FIELD_LABELS, name);
}

export function findQuantity(field: FieldName): Quantity | undefined {
  const label = FIELD_LABELS[field];
  return 'quantity' in label ? label.quantity : undefined;
}
