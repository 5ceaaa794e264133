import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';

import {
  type DoughCheckFields,
  PHOTO_FIELD_NAME,
  PHOTO_LIMITS,
} from '../../../src/domain/doughCheck/contract';
import { createPhotoTooLargeError, RequestError } from '../requestError';
import { parseFields } from './parseFields';

const MAX_FIELD_BYTES = 64;
const MULTIPART_LIMITS = {
  fileSize: PHOTO_LIMITS.maxBytes,
  files: 1,
  fields: 16,
  fieldSize: MAX_FIELD_BYTES,
};

export interface Upload {
  photo: Buffer;
  fields: DoughCheckFields;
}

/** Rejects at the size limit. `toBuffer` alone would first read the rest of an oversized file. */
function readPhoto(part: MultipartFile): Promise<Buffer> {
  const error = createPhotoTooLargeError();
  return new Promise((resolve, reject) => {
    part.file.once('limit', () => reject(error));
    part.toBuffer().then(resolve, (cause: Error) => reject(part.file.truncated ? error : cause));
  });
}

async function readParts(request: FastifyRequest): Promise<Upload> {
  const values = new Map<string, unknown>();
  let photo: Buffer | undefined;
  for await (const part of request.parts({ limits: MULTIPART_LIMITS })) {
    const name = part.fieldname;
    if (part.type === 'file') {
      if (name !== PHOTO_FIELD_NAME) {
        throw new RequestError('invalidField', `${name}: only ${PHOTO_FIELD_NAME} may be a file`);
      }
      photo = await readPhoto(part);
    } else if (name === PHOTO_FIELD_NAME) {
      throw new RequestError('invalidField', `${name}: must be a file part`);
    } else if (values.has(name) || part.valueTruncated) {
      throw new RequestError(
        'invalidField',
        `${name}: must occur once and have at most ${MAX_FIELD_BYTES} bytes`,
      );
    } else {
      values.set(name, part.value);
    }
  }
  if (photo === undefined) {
    throw new RequestError('invalidField', `${PHOTO_FIELD_NAME}: Required`);
  }
  return { photo, fields: parseFields(values) };
}

/** Reads the multipart body into memory. Every failure is a `RequestError`. */
export async function readUpload(request: FastifyRequest, timeoutMs: number): Promise<Upload> {
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(new RequestError('uploadTimeout', `upload did not finish within ${timeoutMs} ms`));
    }, timeoutMs);
  });
  try {
    return await Promise.race([readParts(request), timeout]);
  } catch (cause) {
    if (cause instanceof RequestError) throw cause;
    throw new RequestError(
      'invalidRequest',
      `body must be complete multipart/form-data with 1 file and at most ${MULTIPART_LIMITS.fields} fields`,
      { cause },
    );
  } finally {
    clearTimeout(timer);
  }
}
