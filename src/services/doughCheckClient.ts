import type {
  DoughCheckFields,
  DoughCheckResponse,
  RetakeReason,
} from '@/domain/doughCheck/contract';
import type { Language } from '@/domain/settings';

interface DoughCheckRequest {
  photo: Blob;
  fields: DoughCheckFields;
  language: Language;
}

export type DoughCheckOutcome =
  { status: 'analyzed'; result: DoughCheckResponse } | { status: 'rejected'; reason: RetakeReason };

export interface DoughCheckClient {
  /** Rejects on a network failure, on any other error response, and when `signal` aborts. */
  analyzePhoto: (request: DoughCheckRequest, signal: AbortSignal) => Promise<DoughCheckOutcome>;
}
