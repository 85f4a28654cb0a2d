payout.bank_account_changed: ستُحوَّل مستحقاتك إلى الحساب البنكي المنتهي بـ {{.Suffix}}. إن لم تطلب ذلك فتواصل مع الدعم فورًا.
error.invalid_iban: راجع الآيبان رقمًا رقمًا. الآيبان العُماني يبدأ بـ OM ويتكوّن من 23 خانة.
error.no_payouts_to_batch: لا توجد تحويلات بانتظار إضافتها إلى دفعة.
error.payout_not_in_batch: أضف هذا التحويل إلى دفعة أولًا.
error.payout_status_final: سُجّلت نتيجة هذا التحويل من قبل.
