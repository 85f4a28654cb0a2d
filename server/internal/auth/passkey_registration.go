package auth

import (
	"cmp"
	"context"
	"fmt"

	"github.com/go-webauthn/webauthn/protocol"
	"github.com/go-webauthn/webauthn/webauthn"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/apperror"
	"areesh/server/internal/database"
	"areesh/server/internal/i18n"
	"areesh/server/internal/model"
	"areesh/server/internal/normalize"
)

const maxPasskeyCount = 10

// Errors of passkey registration.
var (
	ErrPasskeyExists   = apperror.New(apperror.Conflict, "passkey_exists")
	ErrTooManyPasskeys = apperror.New(apperror.Conflict, "too_many_passkeys")
)

// BeginPasskeyRegistration returns the challenge for a new passkey of a user.
func (s *Service) BeginPasskeyRegistration(ctx context.Context, userID uuid.UUID) (Challenge, error) {
	registrant, err := lockRegistrant(s.DB.WithContext(ctx), userID)
	if err != nil {
		return Challenge{}, err
	}
	existing := webauthn.Credentials(registrant.WebAuthnCredentials()).CredentialDescriptors()
	creation, session, err := s.WebAuthn.BeginRegistration(registrant, webauthn.WithExclusions(existing))
	if err != nil {
		return Challenge{}, fmt.Errorf("begin passkey registration: %w", err)
	}
	challengeID, err := s.storeChallenge(ctx, &userID, session)
	return Challenge{ID: challengeID, Options: creation.Response}, err
}

// FinishPasskeyRegistration verifies the authenticator's attestation and stores the passkey.
func (s *Service) FinishPasskeyRegistration(
	ctx context.Context, userID uuid.UUID, response ChallengeResponse, name string,
) (model.Passkey, error) {
	session, err := s.consumeChallenge(ctx, &userID, response.ChallengeID)
	if err != nil {
		return model.Passkey{}, err
	}
	attestation, err := protocol.ParseCredentialCreationResponseBytes(response.CredentialJSON)
	if err != nil {
		return model.Passkey{}, ErrPasskeyRefused.WithDetail("parse attestation: %v", err)
	}
	return database.Transact(ctx, s.DB, func(tx *gorm.DB) (model.Passkey, error) {
		registrant, err := lockRegistrant(tx, userID)
		if err != nil {
			return model.Passkey{}, err
		}
		credential, err := s.WebAuthn.CreateCredential(registrant, session, attestation)
		if err != nil {
			return model.Passkey{}, ErrPasskeyRefused.WithDetail("verify attestation: %v", err)
		}
		passkey := model.Passkey{
			ID:           model.NewID(),
			UserID:       userID,
			Name:         cmp.Or(normalize.Line(name), i18n.Translate(registrant.user.Locale, "passkey.default_name", nil)),
			CredentialID: credential.ID,
			Credential:   *credential,
		}
		err = tx.Create(&passkey).Error
		if database.IsUniqueViolation(err, "passkeys_credential_id_key") {
			return model.Passkey{}, ErrPasskeyExists
		}
		return passkey, err
	})
}

// lockRegistrant returns a user who may add another passkey.
func lockRegistrant(tx *gorm.DB, userID uuid.UUID) (webAuthnUser, error) {
	user, err := database.LockActiveUser(tx, userID)
	if err != nil {
		return webAuthnUser{}, err
	}
	passkeys, err := findPasskeys(tx, userID)
	if len(passkeys) >= maxPasskeyCount {
		return webAuthnUser{}, ErrTooManyPasskeys.WithParams(apperror.Params{"Limit": maxPasskeyCount})
	}
	return webAuthnUser{user: user, passkeys: passkeys}, err
}
