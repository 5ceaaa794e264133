export type DoughCheckClient = object;
