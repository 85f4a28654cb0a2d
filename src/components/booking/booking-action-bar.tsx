import type { ReactElement } from 'react';

import { ActionBar } from '@/components/ui/action-bar';
import type { Booking, BookingAction } from '@/store/api';

import { BookAgainButton } from './book-again-button';
import { NextStepButton } from './next-step-button';
import { RequestActionBar } from './request-action-bar';

const BAR_ACTIONS: BookingAction[] = ['decline', 'pay', 'review', 'book_again'];

export function hasBarAction(booking: Booking): boolean {
  return booking.allowedActions.some((action) => BAR_ACTIONS.includes(action));
}

/** The booking's next step, out of the actions that the server allows. */
export function BookingActionBar({ booking }: { booking: Booking }): ReactElement {
  if (booking.allowedActions.includes('decline')) {
    return <RequestActionBar booking={booking} />;
  }
  return (
    <ActionBar>
      {booking.allowedActions.includes('book_again') ? (
        <BookAgainButton booking={booking} />
      ) : (
        <NextStepButton booking={booking} />
      )}
    </ActionBar>
  );
}
