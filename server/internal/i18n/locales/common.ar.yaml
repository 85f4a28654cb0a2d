brand.name: عريش
error.internal_error: حدث خلل من جهتنا. حاول مرة أخرى.
error.invalid_input: بعض البيانات تحتاج إلى تصحيح. راجعها وحاول مرة أخرى.
error.unauthenticated: سجّل الدخول للمتابعة.
error.not_found: لم نعثر على ما تبحث عنه.
error.body_too_large: الحجم أكبر من المسموح به.
error.rate_limited: محاولات كثيرة. انتظر قليلًا ثم حاول مرة أخرى.
error.service_unavailable: الخدمة مشغولة الآن. حاول بعد قليل.
error.invalid_cursor: تغيّرت هذه القائمة. حدّثها للمتابعة.
error.required: هذا الحقل مطلوب.
error.invalid_value: هذه القيمة غير صحيحة.
error.too_short:
  zero: اكتب {{.Count}} حرف على الأقل.
  one: اكتب حرفًا واحدًا على الأقل.
  two: اكتب حرفين على الأقل.
  few: اكتب {{.Count}} أحرف على الأقل.
  many: اكتب {{.Count}} حرفًا على الأقل.
  other: اكتب {{.Count}} حرف على الأقل.
error.too_long:
  zero: الحد الأقصى {{.Count}} حرف.
  one: الحد الأقصى حرف واحد.
  two: الحد الأقصى حرفان.
  few: الحد الأقصى {{.Count}} أحرف.
  many: الحد الأقصى {{.Count}} حرفًا.
  other: الحد الأقصى {{.Count}} حرف.
error.below_minimum: الحد الأدنى {{.Limit}}.
error.above_maximum: الحد الأقصى {{.Limit}}.
