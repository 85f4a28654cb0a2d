error.booking_not_completed: You can write a review once your stay is over.
error.review_period_ended: Reviews close 30 days after check-out.
error.already_reviewed: You've already reviewed this stay.
