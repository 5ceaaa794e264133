import { PHOTO_FIELD_NAME } from '../../src/domain/doughCheck/contract';

export const BASELINE_FIELDS = { flourG: 500, hydrationPct: 75, roomTempC: 24 };

export type FieldOverrides = Record<string, string | number | boolean | undefined>;

/** Builds a request body from the baseline fields. An `undefined` override removes its field. */
export function createForm(photo: Buffer | null, overrides: FieldOverrides = {}): FormData {
  const form = new FormData();
  if (photo !== null) {
    form.append(PHOTO_FIELD_NAME, new Blob([new Uint8Array(photo)]), 'dough.jpg');
  }
  const fields: FieldOverrides = { ...BASELINE_FIELDS, ...overrides };
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) form.append(name, String(value));
  }
  return form;
}
