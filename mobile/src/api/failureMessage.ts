import { i18n } from 'i18n';
import type { FailureCode } from './apiFailure';

/** The text for a failure that its screen has no wording of its own for. */
export function getFailureMessage(code: FailureCode): string {
  if (code === 'no_connection') return i18n.t('errors.noConnection');
  if (code === 'rate_limited') return i18n.t('errors.rateLimited');
  return i18n.t('errors.unexpected');
}
