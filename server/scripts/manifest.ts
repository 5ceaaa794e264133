import { readFile } from 'node:fs/promises';
import path from 'node:path';

import Papa from 'papaparse';
import { z } from 'zod';

import { verdictSchema } from '../../src/domain/doughCheck/contract';

const manifestRowSchema = z.object({
  file: z.string().min(1),
  series_id: z.string().min(1),
  subject: z.enum(['dough', 'not_dough']),
  label: z.enum([...verdictSchema.options, 'unknown']),
});

export type ManifestRow = z.infer<typeof manifestRowSchema>;

export async function readManifest(directory: string): Promise<ManifestRow[]> {
  const text = await readFile(path.join(directory, 'manifest.csv'), 'utf8');
  const { data } = Papa.parse(text, { header: true, skipEmptyLines: true });
  return z.array(manifestRowSchema).min(1).parse(data);
}
