import {
  type CombinedState,
  createApi,
  type EndpointDefinitions,
} from '@reduxjs/toolkit/query/react';
import { REHYDRATE } from 'redux-persist';

import { axiosBaseQuery } from './base-query';

/** A screen that mounts shows older data at once and refetches it in the background. */
const FRESH_DATA_SECONDS = 5;

export type ApiState = CombinedState<EndpointDefinitions, never, 'api'>;

export const baseApi = createApi({
  baseQuery: axiosBaseQuery,
  refetchOnMountOrArgChange: FRESH_DATA_SECONDS,
  // The default waits for every running request, so a photo upload would delay all refetches.
  invalidationBehavior: 'immediately',
  extractRehydrationInfo(action, { reducerPath }) {
    const hasStoredCache =
      action.type === REHYDRATE && action.key === reducerPath && action.payload;
    return hasStoredCache ? { ...(action.payload as ApiState), mutations: {} } : undefined;
  },
  endpoints: () => ({}),
});
