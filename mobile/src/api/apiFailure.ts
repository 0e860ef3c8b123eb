import { isAxiosError } from 'axios';

import type { ApiError, ErrorCode } from 'types/domain';

/** `no_connection` covers an unreachable server and a timeout. */
export type FailureCode = ErrorCode | 'no_connection';

/** A failed request, without the request itself, which holds tokens and coordinates. */
export interface ApiFailure {
  code: FailureCode;
  /** The HTTP status, or null without a response. */
  status: number | null;
  details?: ApiError['details'];
}

const GATEWAY_STATUSES = [502, 503, 504];

export function createApiFailure(error: unknown): ApiFailure {
  if (!isAxiosError<Partial<ApiError> | undefined>(error)) {
    return { code: 'internal_error', status: null };
  }
  if (!error.response) return { code: 'no_connection', status: null };

  const { status, data } = error.response;
  if (data?.code) return { code: data.code, status, details: data.details };
  const isUnreachable = GATEWAY_STATUSES.includes(status);
  return { code: isUnreachable ? 'no_connection' : 'internal_error', status };
}

export function isApiFailure(error: unknown): error is ApiFailure {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    'status' in error
  );
}

/** Reads the code of whatever an RTK Query `unwrap()` rejected with. */
export function getFailureCode(error: unknown): FailureCode {
  return isApiFailure(error) ? error.code : 'internal_error';
}
