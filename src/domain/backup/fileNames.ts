import { lightFormat } from 'date-fns/lightFormat';

// 50 code points take at most 200 of the 255 bytes that a file name can have.
const MAX_STEM_LENGTH = 50;

/** Keeps the title readable in any script, without the characters that paths or URIs reserve. */
export function createTitledFileName(title: string, extension: string): string {
  const words = title.replace(/[\u0000-\u001f\s"#%*./:<>?[\\\]^`{|}]+/gu, ' ');
  const stem = [...words.trim()].slice(0, MAX_STEM_LENGTH).join('').trim();
  return `${stem || 'Ovenward'}.${extension}`;
}

/** For example `ovenward-backup-2027-01-09.zip`, with the local date. */
export function createDatedFileName(label: string, now: number, extension: string): string {
  return `ovenward-${label}-${lightFormat(now, 'yyyy-MM-dd')}.${extension}`;
}
