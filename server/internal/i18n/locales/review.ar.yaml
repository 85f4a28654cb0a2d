error.booking_not_completed: يمكنك كتابة تقييمك بعد انتهاء إقامتك.
error.review_period_ended: تنتهي مهلة التقييم بعد 30 يومًا من المغادرة.
error.already_reviewed: سبق أن قيّمت هذه الإقامة.
