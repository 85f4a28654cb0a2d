error.listing_unavailable: Listing unavailable
error.listing_suspended: This listing is suspended. Contact support to restore it.
error.property_has_bookings: A property with bookings can't be deleted. You can unpublish it instead.
error.licence_changed: This isn't the listing's current licence number.
error.outside_oman: Place the pin inside Oman
error.wilayat_mismatch: Choose a wilayat in this governorate
error.price_not_positive: Enter a price above 0, or leave it empty
error.check_out_after_check_in: Check-out can't be later in the day than check-in, when the next guests arrive
error.day_use_ends_too_early: Day use must end after check-in on the same day
error.times_overlap_booking: This time would overlap booking {{.Ref}}. Change it after that stay.
error.type_required: Choose the property type
error.name_required: Add a name in Arabic or English
error.pin_required: Place the pin on the map
error.capacity_required: Add how many guests it takes
error.price_required: Add a weekday price above 0
error.check_in_time_required: Choose the check-in time
error.check_out_time_required: Choose the check-out time
error.day_use_price_required: Add the weekday price for day use
error.day_use_end_time_required: Choose when day use ends
error.too_few_photos: Add at least 3 photos
error.too_many_photos: Use at most 30 photos
error.unknown_media: One of the photos is no longer available. Upload it again.
error.photo_too_large: Photos must be 10 MB or less.
error.unsupported_image: This file isn't a JPEG or PNG photo, or it is damaged.
error.too_many_pixels: Photos must be 25 megapixels or less.
error.price_range_reversed: The highest price can't be below the lowest.
error.position_required: Allow location access to sort by distance.

share.price_per_night: From OMR {{.Price}} per night
share.price_per_event: From OMR {{.Price}} per event
share.capacity:
  one: "{{.Count}} guest"
  other: Up to {{.Count}} guests
share.open_app: Book in the Areesh app
share.browse: Explore places in Areesh
share.app_store: Download on the App Store
share.play_store: Get it on Google Play
share.unavailable: This place isn't listed any more. Open the Areesh app to find others across Oman.
