error.dates_unavailable: These dates were just taken
error.dates_booked: Some of these dates have a booking. Choose dates without one.
error.dates_already_free: These dates are free now, so you can book them.
error.alert_limit: You're already waiting for 20 stays. Remove one alert to add another.
error.seasonal_rate_limit: This property already has 100 seasonal prices. Remove one to add another.
error.date_in_past: Choose today or a later date.
error.date_beyond_horizon: Choose a date within the next 365 days.
error.date_range_reversed: The last date can't be before the first.
error.date_range_too_long: Choose at most one year of dates.
error.night_required: Check-out must be at least one night after check-in.
error.single_date_required: Choose a single date for this booking.
error.stay_type_not_offered: This place doesn't offer that kind of booking.
error.too_late_to_book: It's too late to book this place for today. Choose another date.
error.zero_seasonal_price: Enter a price above 0.
error.day_use_not_enabled: Add a day-use price to the listing first.
error.minimum_stay_for_event: A hall is booked one date at a time, so it has no minimum stay.
error.invalid_contact_number: Enter a phone number, such as 9212 3456.
error.minimum_stay:
  one: These dates need a stay of at least {{.Count}} night.
  other: These dates need a stay of at least {{.Count}} nights.
error.capacity_exceeded:
  one: This place takes {{.Count}} guest only.
  other: This place takes up to {{.Count}} guests.
