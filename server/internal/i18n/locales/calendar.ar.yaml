error.dates_unavailable: حُجزت هذه التواريخ للتو
error.dates_booked: في بعض هذه التواريخ حجز قائم. اختر تواريخ بلا حجوزات.
error.dates_already_free: هذه التواريخ متاحة الآن، ويمكنك حجزها.
error.alert_limit: لديك 20 تنبيهًا قائمًا. احذف أحدها لتضيف تنبيهًا جديدًا.
error.seasonal_rate_limit: لهذا المكان 100 سعر موسمي. احذف أحدها لتضيف سعرًا جديدًا.
error.date_in_past: اختر تاريخ اليوم أو ما بعده.
error.date_beyond_horizon: اختر تاريخًا خلال 365 يومًا من اليوم.
error.date_range_reversed: لا يمكن أن يسبق تاريخ النهاية تاريخ البداية.
error.date_range_too_long: اختر مدة لا تزيد على سنة.
error.night_required: يجب أن تكون المغادرة بعد الوصول بليلة على الأقل.
error.single_date_required: اختر يومًا واحدًا لهذا الحجز.
error.stay_type_not_offered: هذا النوع من الحجز غير متاح في هذا المكان.
error.too_late_to_book: فات وقت حجز هذا المكان لليوم. اختر تاريخًا آخر.
error.zero_seasonal_price: أدخل سعرًا أكبر من صفر.
error.day_use_not_enabled: أضف إلى الإعلان سعر الحجز بدون مبيت أولًا.
error.minimum_stay_for_event: تُحجز القاعة ليوم واحد في كل مرة، فلا حد أدنى للإقامة فيها.
error.invalid_contact_number: أدخل رقم هاتف صحيحًا، مثل 92123456.
error.minimum_stay:
  zero: أقل مدة للإقامة في هذه التواريخ {{.Count}} ليلة.
  one: أقل مدة للإقامة في هذه التواريخ ليلة واحدة.
  two: أقل مدة للإقامة في هذه التواريخ ليلتان.
  few: أقل مدة للإقامة في هذه التواريخ {{.Count}} ليالٍ.
  many: أقل مدة للإقامة في هذه التواريخ {{.Count}} ليلة.
  other: أقل مدة للإقامة في هذه التواريخ {{.Count}} ليلة.
error.capacity_exceeded:
  zero: يتسع هذا المكان لـ {{.Count}} ضيف على الأكثر.
  one: يتسع هذا المكان لضيف واحد فقط.
  two: يتسع هذا المكان لضيفين على الأكثر.
  few: يتسع هذا المكان لـ {{.Count}} ضيوف على الأكثر.
  many: يتسع هذا المكان لـ {{.Count}} ضيفًا على الأكثر.
  other: يتسع هذا المكان لـ {{.Count}} ضيف على الأكثر.
