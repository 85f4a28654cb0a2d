brand.name: Areesh
error.internal_error: Something went wrong on our side. Please try again.
error.invalid_input: Some details need correcting. Check them and try again.
error.unauthenticated: Sign in to continue.
error.not_found: We couldn't find what you're looking for.
error.body_too_large: That's too large to send.
error.rate_limited: Too many attempts. Wait a moment and try again.
error.service_unavailable: Areesh is busy right now. Please try again shortly.
error.invalid_cursor: This list has changed. Refresh it to continue.
error.required: This field is required.
error.invalid_value: This value isn't valid.
error.too_short:
  one: Enter at least {{.Count}} character.
  other: Enter at least {{.Count}} characters.
error.too_long:
  one: Use at most {{.Count}} character.
  other: Use at most {{.Count}} characters.
error.below_minimum: The minimum is {{.Limit}}.
error.above_maximum: The maximum is {{.Limit}}.
