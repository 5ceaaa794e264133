import type { z } from 'zod';

import type { RecordLocation, Rejection } from '@/domain/backup/rejection';
import type { Localization } from '@/i18n/localization';

import { FIELD_LABELS, findQuantity, isFieldName } from '../fieldLabels';

const MAX_QUOTE_LENGTH = 80;

function describeLocation({ t }: Localization, { kind, index, name }: RecordLocation): string {
  const noun = t(`backup.rejection.record.${kind}`);
  const record =
    index === null ? noun : t('backup.rejection.numbered', { noun, number: index + 1 });
  return name === null ? record : t('backup.rejection.named', { record, name });
}

function describeBound(
  { t, formatQuantity }: Localization,
  issue: z.ZodTooBigIssue | z.ZodTooSmallIssue,
): string {
  const isTooBig = issue.code === 'too_big';
  const bound = Number(isTooBig ? issue.maximum : issue.minimum);
  if (issue.type !== 'number') {
    if (!isTooBig) return t('backup.rejection.problem.empty');
    const problem = issue.type === 'string' ? 'tooLong' : 'tooMany';
    return t(`backup.rejection.problem.${problem}`, { limit: bound });
  }
  // The bound of a timestamp or of a step's duration means nothing to a baker.
  const key = String(issue.path.at(-1));
  if (!issue.inclusive || key.endsWith('At') || key === 'durationMin') {
    return t('backup.rejection.problem.invalid');
  }
  const field = issue.path.find(isFieldName);
  const limit = formatQuantity((field && findQuantity(field)) ?? 'count', bound);
  return t(`backup.rejection.problem.${isTooBig ? 'tooHigh' : 'tooLow'}`, { limit });
}

function describeProblem(localization: Localization, issue: z.ZodIssue): string {
  const { t } = localization;
  if (issue.code === 'too_big' || issue.code === 'too_small') {
    return describeBound(localization, issue);
  }
  if (issue.code === 'invalid_type') {
    if (issue.received === 'undefined' || issue.received === 'null') {
      return t('backup.rejection.problem.missing');
    }
    if (issue.expected === 'number' || issue.expected === 'integer') {
      return t(`backup.rejection.problem.${issue.expected}`);
    }
  }
  if (issue.code === 'invalid_enum_value') {
    const value = String(issue.received).slice(0, MAX_QUOTE_LENGTH);
    return t('backup.rejection.problem.unknownValue', { value });
  }
  const isBlendSum = issue.code === 'custom' && issue.path.at(-1) === 'flours';
  return t(`backup.rejection.problem.${isBlendSum ? 'blendSum' : 'invalid'}`);
}

/** "Recipe 2 (“Rye”): Hydration can be at most 100%." */
export function describeRejection(localization: Localization, rejection: Rejection): string {
  const { t } = localization;
  switch (rejection.reason) {
    case 'invalidField': {
      const { issue, location } = rejection;
      const record = describeLocation(localization, location);
      if (issue.path.length === 0) return t('backup.rejection.invalidRecord', { record });
      const fieldName = issue.path.find(isFieldName);
      const field = fieldName ? t(FIELD_LABELS[fieldName].key) : issue.path.join('.');
      const problem = describeProblem(localization, issue);
      return t('backup.rejection.invalidField', { record, field, problem });
    }
    case 'duplicateId':
    case 'missingStarter':
    case 'missingBake':
      return t(`backup.rejection.${rejection.reason}`, {
        record: describeLocation(localization, rejection.location),
      });
    case 'unexpectedPath':
      return t('backup.rejection.unexpectedPath', {
        path: rejection.path.slice(0, MAX_QUOTE_LENGTH),
      });
    case 'invalidSection':
      return t('backup.rejection.invalidSection', { section: rejection.key });
    default:
      return t(`backup.rejection.${rejection.reason}`);
  }
}
