import { createSlice } from '@reduxjs/toolkit';

import { connectionLost } from './actions';
import { api } from './api';

/** A smaller change of the clock offset is network jitter, and would only cause re-renders. */
const CLOCK_TOLERANCE_MS = 1000;

/** Any request can report a lost connection. Only `GET /time` reports that it is back. */
export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOnline: true, clockOffsetMs: 0 },
  reducers: {},
  extraReducers: (builder) => {
    builder.addCase(connectionLost, (state) => {
      state.isOnline = false;
    });
    builder.addMatcher(api.endpoints.getServerTime.matchRejected, (state, { payload: error }) => {
      if (error?.code === 'timeout') {
        state.isOnline = false;
      }
    });
    builder.addMatcher(api.endpoints.getServerTime.matchFulfilled, (state, { payload, meta }) => {
      state.isOnline = true;
      const clockOffsetMs = Date.parse(payload.now) - meta.fulfilledTimeStamp;
      if (Math.abs(clockOffsetMs - state.clockOffsetMs) > CLOCK_TOLERANCE_MS) {
        state.clockOffsetMs = clockOffsetMs;
      }
    });
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectClockOffsetMs: (state) => state.clockOffsetMs,
  },
});

export const { selectClockOffsetMs, selectIsOnline } = connectionSlice.selectors;
