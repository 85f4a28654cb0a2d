import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { api } from './api';
import type { AppThunk } from './create-store';

interface FavouriteChange {
  propertyId: string;
  isFavourite: boolean;
}

/**
 * The optimistic value of each favourite that is being saved, by property id. It is kept outside
 * the query cache, where a concurrent refetch would overwrite it.
 */
const initialState: Partial<Record<string, boolean>> = {};

export const favouritesSlice = createSlice({
  name: 'favourites',
  initialState,
  reducers: {
    changeRequested: (state, { payload }: PayloadAction<FavouriteChange>) => {
      state[payload.propertyId] = payload.isFavourite;
    },
    changeSettled: (state, { payload: propertyId }: PayloadAction<string>) => {
      delete state[propertyId];
    },
  },
  selectors: {
    selectPendingFavourite: (state, propertyId: string) => state[propertyId],
  },
});

const { changeRequested, changeSettled } = favouritesSlice.actions;
export const { selectPendingFavourite } = favouritesSlice.selectors;

/** Sends the pending value of `propertyId`, and repeats if it changed during the request. */
function savePendingFavourite(propertyId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const isFavourite = selectPendingFavourite(getState(), propertyId);
    const { addFavourite, removeFavourite, listFavouriteIds } = api.endpoints;
    await dispatch(
      (isFavourite ? addFavourite : removeFavourite).initiate({ id: propertyId }),
    ).unwrap();

    // Just after sign-in the ids are still loading, and a cache entry without data cannot be updated.
    await dispatch(listFavouriteIds.initiate(undefined, { subscribe: false, forceRefetch: false }));
    dispatch(
      api.util.updateQueryData('listFavouriteIds', undefined, (favourites) => {
        const otherIds = favourites.propertyIds.filter((id) => id !== propertyId);
        favourites.propertyIds = isFavourite ? [...otherIds, propertyId] : otherIds;
      }),
    );

    if (selectPendingFavourite(getState(), propertyId) === !isFavourite) {
      await dispatch(savePendingFavourite(propertyId));
    }
  };
}

/**
 * Applies `change` at once, and rolls it back and rejects if saving fails. Requests for one property
 * are sequential, so that the server applies rapid taps in order.
 */
export function changeFavourite(change: FavouriteChange): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const isSaving = selectPendingFavourite(getState(), change.propertyId) !== undefined;
    dispatch(changeRequested(change));
    if (isSaving) {
      return;
    }
    try {
      await dispatch(savePendingFavourite(change.propertyId));
    } finally {
      dispatch(changeSettled(change.propertyId));
    }
  };
}
