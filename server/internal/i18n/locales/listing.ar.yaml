error.listing_unavailable: هذا المكان غير متاح
error.listing_suspended: هذا الإعلان موقوف. تواصل مع الدعم لإعادته.
error.property_has_bookings: لا يمكن حذف مكان سبق حجزه، لكن يمكنك إلغاء نشره.
error.licence_changed: هذا ليس رقم الترخيص الحالي للإعلان.
error.outside_oman: ضع الدبوس داخل سلطنة عُمان
error.wilayat_mismatch: اختر ولاية تتبع هذه المحافظة
error.price_not_positive: أدخل سعرًا أكبر من صفر أو اترك الحقل فارغًا
error.check_out_after_check_in: يجب ألا يتأخر وقت الخروج عن وقت دخول الضيوف التالين
error.day_use_ends_too_early: يجب أن ينتهي الحجز بدون مبيت بعد وقت الدخول في اليوم نفسه
error.times_overlap_booking: هذا الوقت يتعارض مع الحجز {{.Ref}}. غيّره بعد انتهاء ذلك الحجز.
error.type_required: اختر نوع المكان
error.name_required: أضف اسمًا بالعربية أو الإنجليزية
error.pin_required: حدّد الموقع على الخريطة
error.capacity_required: حدّد عدد الضيوف الذي يتسع له المكان
error.price_required: أضف سعرًا أكبر من صفر لوسط الأسبوع
error.check_in_time_required: اختر وقت الدخول
error.check_out_time_required: اختر وقت الخروج
error.day_use_price_required: أضف سعر وسط الأسبوع للحجز بدون مبيت
error.day_use_end_time_required: اختر وقت انتهاء الحجز بدون مبيت
error.too_few_photos: أضف 3 صور على الأقل
error.too_many_photos: الحد الأقصى 30 صورة
error.unknown_media: إحدى الصور لم تعد متاحة. ارفعها من جديد.
error.photo_too_large: يجب ألا يزيد حجم الصورة على 10 ميغابايت.
error.unsupported_image: الملف تالف أو ليس صورة بصيغة JPEG أو PNG.
error.too_many_pixels: يجب ألا تزيد دقة الصورة على 25 ميغابكسل.
error.price_range_reversed: يجب ألا يقل أعلى سعر عن أدنى سعر.
error.position_required: اسمح بالوصول إلى موقعك للترتيب حسب الأقرب.

share.price_per_night: من {{.Price}} ر.ع. لليلة
share.price_per_event: من {{.Price}} ر.ع. للمناسبة
share.capacity:
  zero: حتى {{.Count}} ضيف
  one: ضيف واحد
  two: حتى ضيفين
  few: حتى {{.Count}} ضيوف
  many: حتى {{.Count}} ضيفًا
  other: حتى {{.Count}} ضيف
share.open_app: احجز في تطبيق عريش
share.browse: تصفّح الأماكن في عريش
share.app_store: حمّله من App Store
share.play_store: حمّله من Google Play
share.unavailable: لم يعد هذا المكان معروضًا. افتح تطبيق عريش لتجد غيره في أنحاء عُمان.
