import { describeFindings } from './assessment/findings';
import { listNextSteps } from './assessment/nextSteps';
import { calculatePhotoLikelihoods, findRetakeReason } from './assessment/photoModel';
import { assessReadiness } from './assessment/readiness';
import { en, type Messages } from './messages/en';
import { zhHans } from './messages/zhHans';
import { zhHant } from './messages/zhHant';
import { measurePhoto } from './photo/measurePhoto';
import { RequestError } from './requestError';
import type {
  DoughCheckFields,
  DoughCheckResponse,
  RetakeReason,
} from '../../src/domain/doughCheck/contract';
import type { Language } from '../../src/domain/settings';

const MESSAGES: Record<Language, Messages> = { en, 'zh-Hans': zhHans, 'zh-Hant': zhHant };

const RETAKE_ERROR_MESSAGES: Record<RetakeReason, string> = {
  tooDark: 'photo lightness is below the minimum inside the framing guide',
  tooBlurred: 'photo sharpness is below the minimum',
  notDough: 'photo shows no dough inside the framing guide',
};

/** Throws a `RequestError` for a photo that cannot be decoded or should be retaken. */
export async function checkDough(
  photo: Buffer,
  fields: DoughCheckFields,
  language: Language,
): Promise<DoughCheckResponse> {
  const measurements = await measurePhoto(photo);
  const retakeReason = findRetakeReason(measurements.quality);
  if (retakeReason !== null) {
    throw new RequestError(retakeReason, RETAKE_ERROR_MESSAGES[retakeReason]);
  }
  const { verdict, confidence } = assessReadiness(fields, calculatePhotoLikelihoods(measurements));
  const messages = MESSAGES[language];
  return {
    verdict,
    confidence,
    findings: describeFindings(measurements, fields.hydrationPct, messages),
    nextSteps: listNextSteps(verdict, fields, messages),
  };
}
