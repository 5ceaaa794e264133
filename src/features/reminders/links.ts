export function getBakeLink(bakeId: string): string {
  return `/bakes/${encodeURIComponent(bakeId)}`;
}

export function getStarterLink(starterId: string): string {
  return `/starters/${encodeURIComponent(starterId)}`;
}
