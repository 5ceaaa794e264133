/** How many records the free tier can hold. Archived starters do not count. */
export const FREE_LIMITS = { recipes: 5, bakeLogs: 10, starters: 1 } as const;

export type LimitedResource = keyof typeof FREE_LIMITS;

/** Features that the free tier does not have at all. */
export const PRO_FEATURES = [
  'doughCheck',
  'advancedCharts',
  'pdfExport',
  'lockScreenWidgets',
  'prioritySupport',
] as const;

export type ProFeature = (typeof PRO_FEATURES)[number];

export class FreeLimitError extends Error {
  readonly resource: LimitedResource;

  constructor(resource: LimitedResource, recordCount: number) {
    super(`The free limit for ${resource} is ${FREE_LIMITS[resource]}, found ${recordCount}`);
    this.name = 'FreeLimitError';
    this.resource = resource;
  }
}

/** `recordCount` is the number stored before the addition. After a lapse it can exceed the limit. */
export function canCreate(resource: LimitedResource, recordCount: number, isPro: boolean): boolean {
  return isPro || recordCount < FREE_LIMITS[resource];
}

/** Repositories call this before an insert, never before an update or a delete. */
export function assertCanCreate(
  resource: LimitedResource,
  recordCount: number,
  isPro: boolean,
): void {
  if (!canCreate(resource, recordCount, isPro)) throw new FreeLimitError(resource, recordCount);
}

interface StarterSummary {
  id: string;
  createdAt: number;
  archived: boolean;
}

/**
 * Returns the one starter that the free tier can write to: `chosenId` while that starter is
 * unarchived, otherwise the oldest unarchived starter. Null when there is none.
 */
export function findFreeStarterId(
  starters: readonly StarterSummary[],
  chosenId: string | null,
): string | null {
  const candidates = starters
    .filter(({ archived }) => !archived)
    .sort((first, second) => first.createdAt - second.createdAt);
  return (candidates.find(({ id }) => id === chosenId) ?? candidates[0])?.id ?? null;
}

/** `freeStarterId` is the result of `findFreeStarterId`. */
export function isStarterWritable(
  starterId: string,
  freeStarterId: string | null,
  isPro: boolean,
): boolean {
  return isPro || starterId === freeStarterId;
}
