import { router } from 'expo-router';

/** With neither id, the form starts a new entry without a bake. */
export interface LogBakeTarget {
  bakeId?: string;
  bakeLogId?: string;
}

export function getLogBakePath({ bakeId, bakeLogId }: LogBakeTarget): string {
  if (bakeLogId) return `/log-bake?bakeLogId=${encodeURIComponent(bakeLogId)}`;
  return bakeId ? `/log-bake?bakeId=${encodeURIComponent(bakeId)}` : '/log-bake';
}

export function openLogBake(target: LogBakeTarget = {}): void {
  router.navigate(getLogBakePath(target));
}

export function openBakeLog(id: string): void {
  router.navigate({ pathname: '/journal/[id]', params: { id } });
}

export function openComparison(firstId: string, secondId: string): void {
  router.navigate({ pathname: '/compare', params: { firstId, secondId } });
}
