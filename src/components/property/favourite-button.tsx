import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { showToast } from '@/components/ui/toast';
import { useIsSignedIn } from '@/hooks/use-current-user';
import { useRequireSignIn } from '@/hooks/use-require-sign-in';
import { toApiError, useListFavouriteIdsQuery } from '@/store/api';
import { changeFavourite, selectPendingFavourite } from '@/store/favourites-slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { playImpactHaptic } from '@/utils/haptics';

/** Subscribes to the value of `propertyId` alone, so that a tap re-renders no other button. */
function useIsFavourite(propertyId: string): boolean {
  const isSignedIn = useIsSignedIn();
  const pendingValue = useAppSelector((state) => selectPendingFavourite(state, propertyId));
  const { isSaved } = useListFavouriteIdsQuery(undefined, {
    skip: !isSignedIn,
    selectFromResult: ({ currentData }) => ({
      isSaved: currentData?.propertyIds.includes(propertyId) ?? false,
    }),
  });
  return pendingValue ?? isSaved;
}

interface FavouriteButtonProps {
  propertyId: string;
  variant?: 'overlay' | 'outline';
  size?: 'regular' | 'small';
}

export function FavouriteButton({
  propertyId,
  variant = 'overlay',
  size,
}: FavouriteButtonProps): ReactElement {
  const { t } = useTranslation('search');
  const dispatch = useAppDispatch();
  const requireSignIn = useRequireSignIn();
  const isFavourite = useIsFavourite(propertyId);

  async function toggleFavourite(): Promise<void> {
    playImpactHaptic();
    try {
      await dispatch(changeFavourite({ propertyId, isFavourite: !isFavourite }));
    } catch (error) {
      showToast(toApiError(error).message, 'error');
    }
  }

  return (
    <IconButton
      icon={isFavourite ? 'heartFilled' : 'heart'}
      color={isFavourite ? 'orange' : 'text'}
      label={t(isFavourite ? 'favourites.remove' : 'favourites.add')}
      variant={variant}
      size={size}
      onPress={() => requireSignIn(toggleFavourite)}
    />
  );
}
