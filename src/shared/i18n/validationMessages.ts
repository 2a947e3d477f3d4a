import {isNil} from 'es-toolkit';
import type {z} from 'zod';

import {findTranslation, i18n} from './i18n';

function getMinimumMessage({origin, minimum, inclusive}: z.core.$ZodIssueTooSmall): string {
  const count = Number(minimum);
  if (origin === 'string') {
    return count === 1 ? i18n.t('validation.required') : i18n.t('validation.minLength', {count});
  }
  if (origin === 'array') {
    return i18n.t('validation.minItems', {count});
  }
  return i18n.t(inclusive ? 'validation.minValue' : 'validation.greaterThan', {count});
}

function getMaximumMessage({origin, maximum, inclusive}: z.core.$ZodIssueTooBig): string {
  const count = Number(maximum);
  if (origin === 'string') {
    return i18n.t('validation.maxLength', {count});
  }
  if (origin === 'array') {
    return i18n.t('validation.maxItems', {count});
  }
  return i18n.t(inclusive ? 'validation.maxValue' : 'validation.lessThan', {count});
}

function getFormatMessage({format}: z.core.$ZodIssueInvalidStringFormat): string {
  if (format === 'email') {
    return i18n.t('validation.invalidEmail');
  }
  return i18n.t(format === 'url' ? 'validation.invalidUrl' : 'validation.invalid');
}

function getStandardMessage(issue: z.core.$ZodIssue): string {
  if (issue.code === 'invalid_value') {
    return i18n.t('validation.requiredChoice');
  }
  if (isNil(issue.input) || issue.input === '') {
    return i18n.t('validation.required');
  }
  switch (issue.code) {
    case 'too_small':
      return getMinimumMessage(issue);
    case 'too_big':
      return getMaximumMessage(issue);
    case 'invalid_format':
      return getFormatMessage(issue);
    case 'invalid_type':
      return i18n.t(issue.expected === 'int' ? 'validation.invalidInteger' : 'validation.invalid');
    default:
      return i18n.t('validation.invalid');
  }
}

/**
 * Returns the text for an issue parsed with reportInput. A schema's custom message may be a
 * validation key, an ErrorCode or a full catalog key; it is interpolated with the issue's params.
 */
export function getValidationMessage(issue: z.core.$ZodIssue): string {
  const params = issue.code === 'custom' ? issue.params : undefined;
  return (
    findTranslation(`validation.${issue.message}`, params) ??
    findTranslation(`errors.${issue.message}`, params) ??
    findTranslation(issue.message, params) ??
    getStandardMessage(issue)
  );
}
