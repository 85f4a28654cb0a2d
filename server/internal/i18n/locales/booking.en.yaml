error.booking_changed: This booking has just changed. Check the latest details and try again.
error.price_changed: The price has changed. Check the new total before you continue.
error.own_property_booking: You can't book your own property.
error.hold_limit: You have 3 bookings waiting for payment. Pay for or cancel one of them first.
error.guest_at_hold_limit: This guest has other bookings to pay for first. Try again in a few minutes.
error.request_limit: You have 10 requests waiting for an answer. Cancel one to send another.
error.hold_expired: The time to pay has run out. Book again to hold these dates.
error.request_expired: It's too late to accept this request.
error.booking_not_cancellable: This booking can't be cancelled now. Contact support if you need help.
error.booking_in_payout: This booking is already part of a payout, so it can't be cancelled.
error.payment_unavailable: Card payments aren't responding right now. Please try again in a moment.
error.payment_session_finished: That payment page has closed. Please try again.

payment.refusal.card_declined: Your bank declined the card. Try another card or contact your bank.
payment.refusal.insufficient_funds: There isn't enough money on this card. Try another card.
payment.refusal.card_expired: This card has expired. Try another card.
payment.refusal.authentication_failed: Your bank couldn't confirm it was you. Try again with a new code.

payment.return.title: Taking you back to Areesh
payment.return.hint: See your booking and its payment status in the app. You can close this page.
payment.return.reference: Booking reference
payment.return.action: Open Areesh

user.former_guest: Former guest
user.former_owner: Former owner
