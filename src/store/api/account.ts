import { api } from './cache-rules';

export const accountApi = api
  .injectEndpoints({
    endpoints: (build) => ({
      /** Unlike `logOut`, works after the session has left the store. */
      revokeToken: build.mutation<unknown, string>({
        query: (token) => ({ url: '/auth/logout', method: 'POST', token }),
      }),
    }),
  })
  .enhanceEndpoints({
    endpoints: {
      exportMyData: { keepUnusedDataFor: 0 },
      updateNotificationSettings: {
        // A refetch would overwrite a later change that is still being saved.
        invalidatesTags: [],
        onQueryStarted({ notificationSettings }, { dispatch, queryFulfilled }) {
          const optimisticUpdate = dispatch(
            api.util.updateQueryData(
              'getNotificationSettings',
              undefined,
              () => notificationSettings,
            ),
          );
          queryFulfilled.catch(optimisticUpdate.undo);
        },
      },
    },
  });

export const { useUpdateNotificationSettingsMutation } = accountApi;
