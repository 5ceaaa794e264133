import { z } from 'zod';

import {
  DOUGH_CHECK_PATH,
  doughCheckResponseSchema,
  PHOTO_FIELD_NAME,
  retakeReasonSchema,
} from '@/domain/doughCheck/contract';

import type { DoughCheckClient } from './doughCheckClient';

const PHOTO_REJECTED_STATUS = 422;

const rejectionSchema = z.object({ reason: retakeReasonSchema });

export function createHttpDoughCheckClient(serverUrl: string): DoughCheckClient {
  return {
    async analyzePhoto({ photo, fields, language }, signal) {
      const body = new FormData();
      for (const [name, value] of Object.entries(fields)) {
        if (value !== undefined) body.append(name, String(value));
      }
      body.append(PHOTO_FIELD_NAME, photo);

      const headers = { 'Accept-Language': language };
      const response = await fetch(serverUrl + DOUGH_CHECK_PATH, {
        method: 'POST',
        body,
        headers,
        signal,
      });
      if (response.status === PHOTO_REJECTED_STATUS) {
        return { status: 'rejected', reason: rejectionSchema.parse(await response.json()).reason };
      }
      if (!response.ok) {
        throw new Error(`POST ${DOUGH_CHECK_PATH} returned status ${response.status}`);
      }
      return { status: 'analyzed', result: doughCheckResponseSchema.parse(await response.json()) };
    },
  };
}
