import { api } from './api';
import type { AppThunk } from './create-store';

export const DATA_EXPORT_FILE_NAME = 'areesh-data.json';

/** Downloads the user's data and offers it in the share sheet. Rejects with an `ApiError`. */
export function shareDataExport(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const data = await dispatch(
      api.endpoints.exportMyData.initiate(undefined, { subscribe: false, forceRefetch: true }),
    ).unwrap();
    await services.shareSheet.shareJsonFile(DATA_EXPORT_FILE_NAME, JSON.stringify(data, null, 2));
  };
}
