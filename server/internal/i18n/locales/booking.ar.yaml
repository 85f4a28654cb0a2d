error.booking_changed: تغيّر هذا الحجز للتو. راجع آخر التفاصيل ثم حاول مرة أخرى.
error.price_changed: تغيّر السعر. راجع الإجمالي الجديد قبل المتابعة.
error.own_property_booking: لا يمكنك حجز مكانك.
error.hold_limit: لديك 3 حجوزات بانتظار الدفع. ادفع أحدها أو ألغِه أولًا.
error.guest_at_hold_limit: لدى هذا الضيف حجوزات أخرى بانتظار الدفع. حاول بعد دقائق.
error.request_limit: لديك 10 طلبات بانتظار الرد. ألغِ أحدها لترسل طلبًا جديدًا.
error.hold_expired: انتهت مهلة الدفع. احجز من جديد للاحتفاظ بهذه التواريخ.
error.request_expired: فات وقت قبول هذا الطلب.
error.booking_not_cancellable: لا يمكن إلغاء هذا الحجز الآن. تواصل مع الدعم إن احتجت إلى مساعدة.
error.booking_in_payout: أُدرج هذا الحجز في دفعة للمالك، فلا يمكن إلغاؤه.
error.payment_unavailable: خدمة الدفع بالبطاقة لا تستجيب الآن. حاول بعد قليل.
error.payment_session_finished: أُغلقت صفحة الدفع. حاول مرة أخرى.

payment.refusal.card_declined: رفض البنك البطاقة. جرّب بطاقة أخرى أو تواصل مع بنكك.
payment.refusal.insufficient_funds: رصيد البطاقة لا يكفي. جرّب بطاقة أخرى.
payment.refusal.card_expired: انتهت صلاحية هذه البطاقة. جرّب بطاقة أخرى.
payment.refusal.authentication_failed: تعذّر على البنك التحقق من هويتك. حاول مرة أخرى برمز جديد.

payment.return.title: نعيدك إلى عريش
payment.return.hint: تجد حجزك وحالة الدفع في التطبيق. يمكنك إغلاق هذه الصفحة.
payment.return.reference: رقم الحجز
payment.return.action: افتح عريش

user.former_guest: ضيف سابق
user.former_owner: مالك سابق
