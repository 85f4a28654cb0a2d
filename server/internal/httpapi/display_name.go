package httpapi

import (
	"context"

	"areesh/server/internal/i18n"
	"areesh/server/internal/model"
)

// getGuestName returns the guest's name, or "Former guest" if their account is deleted.
func getGuestName(ctx context.Context, guest model.User) string {
	return getDisplayName(ctx, guest, "user.former_guest")
}

// getOwnerName returns the owner's name, or "Former owner" if their account is deleted.
func getOwnerName(ctx context.Context, owner model.User) string {
	return getDisplayName(ctx, owner, "user.former_owner")
}

func getDisplayName(ctx context.Context, user model.User, deletedMessageID string) string {
	if user.DeletedAt != nil {
		return i18n.Translate(getLocale(ctx), deletedMessageID, nil)
	}
	return user.DisplayName
}
