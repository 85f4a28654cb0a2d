import type { BaseQueryFn } from '@reduxjs/toolkit/query/react';
import axios, { type AxiosRequestConfig } from 'axios';

import { i18n } from '@/i18n';
import type { Services } from '@/services/services';
import { connectionLost, sessionExpired } from '@/store/actions';

import { type ApiError, createClientError, toApiError } from './api-error';

const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiRequest extends Pick<
  AxiosRequestConfig,
  'method' | 'timeout' | 'onUploadProgress'
> {
  url: string;
  params?: object;
  body?: unknown;
  /** Defaults to the current session's token. */
  token?: string;
}

// RootState is inferred from the API, so using it here would make the type circular.
function selectToken(state: unknown): string | null {
  return (state as { session: { token: string | null } }).session.token;
}

/** Android reports a timeout as a network error, so only `deadline` distinguishes the two. */
function classifyFailure(cause: unknown, deadline: number): ApiError {
  const error = toApiError(cause);
  return error.code === 'offline' && Date.now() >= deadline ? createClientError('timeout') : error;
}

export const axiosBaseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  { body, token: explicitToken, timeout = REQUEST_TIMEOUT_MS, ...request },
  { dispatch, extra, getState, signal, type },
) => {
  const { services } = extra as { services: Services };
  const token = explicitToken ?? selectToken(getState());
  const deadline = Date.now() + timeout;
  try {
    const response = await axios.request<unknown>({
      baseURL: `${services.apiUrl}/v1`,
      headers: { 'Accept-Language': i18n.language, Authorization: token && `Bearer ${token}` },
      paramsSerializer: { indexes: null },
      timeout,
      data: body,
      signal,
      ...request,
    });
    return { data: response.data ?? null };
  } catch (cause) {
    const error = classifyFailure(cause, deadline);
    if (error.code === 'offline' && !signal.aborted) {
      dispatch(connectionLost());
    }
    const isTokenCurrent = token === selectToken(getState());
    // A signed-out query shows its own prompt. Presenting sign-in would repeat with every poll.
    const isSignedOutQuery = token === null && type === 'query';
    if (error.status === 401 && isTokenCurrent && !isSignedOutQuery) {
      dispatch(sessionExpired());
    }
    return { error };
  }
};
