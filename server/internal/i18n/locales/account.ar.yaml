legal.privacy: سياسة الخصوصية
legal.terms: شروط الحجز
legal.account_deletion: حذف حسابك
error.deletion_blocked: "لديك حجوزات مؤكدة لم تنتهِ بعد: {{.Refs}}. يمكنك حذف حسابك بعد انتهائها أو إلغائها."
error.bank_account_required: لك مستحقات لم نحوّلها بعد. أضف بياناتك البنكية أولًا لنحوّلها إليك.
