package seed

import (
	"context"
	"crypto/rand"

	"areesh/server/internal/model"
	"areesh/server/internal/payout"
)

const sampleIBAN = "OM810180000001299123456"

func (s *seeder) createAccounts(ctx context.Context) (err error) {
	if s.guests, err = s.createUsers(ctx, s.data.Users.Guests); err != nil {
		return err
	}
	if s.owners, err = s.createUsers(ctx, s.data.Users.Owners); err != nil {
		return err
	}
	for _, owner := range s.owners {
		input := payout.BankAccountInput{IBAN: sampleIBAN, HolderName: owner.DisplayName}
		if _, err := s.app.Payouts.SaveBankAccount(ctx, owner.ID, input); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) createUsers(ctx context.Context, samples []sampleUser) ([]model.User, error) {
	users := make([]model.User, len(samples))
	for index, sample := range samples {
		users[index] = model.User{
			ID:          model.NewID(),
			AuthID:      rand.Text(),
			DisplayName: sample.DisplayName,
			Phone:       sample.Phone,
			Locale:      sample.Locale,
		}
	}
	return users, s.app.DB.WithContext(ctx).Create(&users).Error
}
