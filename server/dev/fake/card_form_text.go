package fake

type cardFormText struct {
	Language, Direction                string
	AmountPrefix, AmountSuffix         string
	Title, Merchant, TestMode          string
	AmountDue, Booking                 string
	CardNumber, Expiry, SecurityCode   string
	UnknownCard, Pay, Return           string
	TestCards, TestCardsHint           string
	Authorised, Refused                string
	InsufficientFunds, Expired         string
	PaidTitle, ClosedTitle, ClosedHint string
}

var cardFormTextByLocale = map[string]cardFormText{
	"en": {
		Language:          "en",
		Direction:         "ltr",
		AmountPrefix:      "OMR ",
		Title:             "Secure payment",
		Merchant:          "Areesh",
		TestMode:          "Test mode",
		AmountDue:         "Total",
		Booking:           "Booking",
		CardNumber:        "Card number",
		Expiry:            "Expiry date",
		SecurityCode:      "Security code",
		UnknownCard:       "Enter one of the test cards below.",
		Pay:               "Pay",
		Return:            "Back to Areesh",
		TestCards:         "Test cards",
		TestCardsHint:     "Tap one to use it. Nothing is really charged.",
		Authorised:        "Accepted",
		Refused:           "Declined",
		InsufficientFunds: "No funds",
		Expired:           "Expired",
		PaidTitle:         "This booking is paid",
		ClosedTitle:       "This payment page has closed",
		ClosedHint:        "Your card was not charged. Go back to Areesh to try again.",
	},
	"ar": {
		Language:          "ar",
		Direction:         "rtl",
		AmountSuffix:      " ر.ع.",
		Title:             "دفع آمن",
		Merchant:          "عريش",
		TestMode:          "وضع التجربة",
		AmountDue:         "الإجمالي",
		Booking:           "الحجز",
		CardNumber:        "رقم البطاقة",
		Expiry:            "تاريخ الانتهاء",
		SecurityCode:      "رمز الأمان",
		UnknownCard:       "أدخل إحدى بطاقات التجربة أدناه.",
		Pay:               "ادفع",
		Return:            "العودة إلى عريش",
		TestCards:         "بطاقات التجربة",
		TestCardsHint:     "اختر بطاقة لتعبئة النموذج. لن يُخصم أي مبلغ حقيقي.",
		Authorised:        "مقبولة",
		Refused:           "مرفوضة",
		InsufficientFunds: "بلا رصيد",
		Expired:           "منتهية",
		PaidTitle:         "هذا الحجز مدفوع",
		ClosedTitle:       "أُغلقت صفحة الدفع",
		ClosedHint:        "لم يُخصم من بطاقتك أي مبلغ. عُد إلى عريش وحاول من جديد.",
	},
}
