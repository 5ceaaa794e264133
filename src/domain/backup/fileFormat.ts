export const FORMAT_VERSION = 1;
export const FORMAT_NAMES = { export: 'ovenward-export', recipe: 'ovenward-recipe' } as const;

/** The entries of a backup. */
export const BACKUP_PATHS = { data: 'ovenward.json', photoDirectory: 'photos/' } as const;

export const FILE_LIMITS = {
  /** Applies to a JSON file, and to each entry of a backup. */
  maxEntryBytes: 50_000_000,
  // A zip without the Zip64 extension holds 4 GiB, with its directory, in under 65,535 entries.
  maxBackupBytes: 4_000_000_000,
  maxEntryCount: 65_000,
} as const;
