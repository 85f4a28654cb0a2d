package notification

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"areesh/server/internal/model"
	"areesh/server/test/fixture"
)

func buildNotification(template Template) model.Notification {
	return model.Notification{
		Template: template.name,
		Target:   model.NotificationTarget{StartDate: new(fixture.ParseDate("2027-04-15"))},
		Params: model.NotificationParams{
			PropertyNames: map[model.Locale]string{model.LocaleArabic: "النخيل", model.LocaleEnglish: "Sea & <Sand>"},
		},
	}
}

func TestEveryTemplateRendersInBothLanguages(t *testing.T) {
	t.Parallel()
	templates := []Template{
		BookingApproved, BookingDeclined, BookingConfirmed, HoldExpired, RequestExpired, BookingCancelled,
		RefundIssued, LatePaymentRefunded, DatesAvailable, ArrivalReminder, ReviewPrompt,
		BookingRequested, BookingConfirmedForOwner, RequestExpiredForOwner, BookingCancelledForOwner,
		ArrivalReminderForOwner, PayoutScheduled, PayoutPaid, PayoutFailed, MessageReceived, SupportReply,
	}
	for _, template := range templates {
		for _, locale := range []model.Locale{model.LocaleArabic, model.LocaleEnglish} {
			title, body := RenderText(locale, buildNotification(template))

			assert.NotRegexp(t, `notification\.|<no value>`, title+body, "template %s in %s", template.name, locale)
		}
	}
}

func TestTextNamesThePropertyAndTheDateInTheLocale(t *testing.T) {
	t.Parallel()
	expectedBodies := map[model.Locale]string{
		model.LocaleArabic:  "أُلغي حجزك في «النخيل» ليوم 15 أبريل.",
		model.LocaleEnglish: "Your booking at Sea & <Sand> on 15 April was cancelled.",
	}
	for locale, expected := range expectedBodies {
		_, actual := RenderText(locale, buildNotification(BookingCancelled))

		assert.Equal(t, expected, actual)
	}
}
