import { type AxiosError, isAxiosError } from 'axios';

import { i18n } from '@/i18n';

import type { ErrorBody } from './generated';

/** `code` is a server error code or a `ClientErrorCode`. `message` is written for the user. */
export interface ApiError extends ErrorBody {
  /** The HTTP status of an error in the server's format. */
  status?: number;
  retryAfterSeconds?: number;
}

type ClientErrorCode = 'offline' | 'timeout' | 'unexpected';

/** A reverse proxy answers with these when it cannot reach the server. */
const GATEWAY_STATUSES = [502, 503, 504];

export function createClientError(code: ClientErrorCode): ApiError {
  return { code, message: i18n.t(code, { ns: 'errors' }) };
}

function hasErrorFormat(value: unknown): value is ApiError {
  return typeof value === 'object' && value !== null && 'code' in value && 'message' in value;
}

function convertAxiosError({ code, response }: AxiosError): ApiError {
  if (!response) {
    return createClientError(code === 'ECONNABORTED' ? 'timeout' : 'offline');
  }
  if (!hasErrorFormat(response.data)) {
    return createClientError(GATEWAY_STATUSES.includes(response.status) ? 'offline' : 'unexpected');
  }
  return {
    ...response.data,
    status: response.status,
    retryAfterSeconds: Number(response.headers['retry-after']) || undefined,
  };
}

/** Converts a caught value, or the `error` of a query or mutation, to an error fit for display. */
export function toApiError(error: unknown): ApiError {
  if (isAxiosError(error)) {
    return convertAxiosError(error);
  }
  // An exception, serialised or not, has a `name`, and its message is not written for users.
  return hasErrorFormat(error) && !('name' in error) ? error : createClientError('unexpected');
}
