import { PHOTO_LIMITS } from '../../../src/domain/doughCheck/contract';
import { createPhotoTooLargeError, RequestError } from '../requestError';

/** The largest photo plus the fields and multipart headers. */
const MAX_BODY_BYTES = PHOTO_LIMITS.maxBytes + 64 * 1024;
/** The decoded pixels of even a small upload take about this much. */
const MIN_RESERVATION_BYTES = 4 * 1024 * 1024;

/** Runs `task` with a reservation for its request's body, or throws a `RequestError`. */
export type RunWithinBudget = <T>(
  contentLength: string | undefined,
  task: () => Promise<T>,
) => Promise<T>;

export function createMemoryBudget(budgetBytes: number): RunWithinBudget {
  let reservedBytes = 0;
  return async (contentLength, task) => {
    // A chunked body declares no length.
    const bodyBytes = Number(contentLength ?? MAX_BODY_BYTES);
    if (bodyBytes > MAX_BODY_BYTES) throw createPhotoTooLargeError();
    const reservationBytes = Math.max(bodyBytes, MIN_RESERVATION_BYTES);
    if (reservedBytes + reservationBytes > budgetBytes) {
      throw new RequestError('rateLimited', 'too many requests are in progress');
    }
    reservedBytes += reservationBytes;
    try {
      return await task();
    } finally {
      reservedBytes -= reservationBytes;
    }
  };
}
