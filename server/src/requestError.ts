import {
  type DoughCheckError,
  type ErrorReason,
  PHOTO_LIMITS,
} from '../../src/domain/doughCheck/contract';

const STATUS_CODES: Record<ErrorReason, number> = {
  invalidRequest: 400,
  invalidField: 400,
  invalidImage: 400,
  invalidDimensions: 400,
  notFound: 404,
  uploadTimeout: 408,
  photoTooLarge: 413,
  tooDark: 422,
  tooBlurred: 422,
  notDough: 422,
  rateLimited: 429,
  internalError: 500,
};

/** A failure whose `reason` and `message` are safe to send to the client. */
export class RequestError extends Error {
  readonly reason: ErrorReason;
  readonly statusCode: number;

  constructor(reason: ErrorReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'RequestError';
    this.reason = reason;
    this.statusCode = STATUS_CODES[reason];
  }

  toResponseBody(): DoughCheckError {
    return { reason: this.reason, message: this.message };
  }
}

export function createPhotoTooLargeError(): RequestError {
  return new RequestError('photoTooLarge', `photo must be at most ${PHOTO_LIMITS.maxBytes} bytes`);
}
