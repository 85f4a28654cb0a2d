package auth

import (
	"context"
	"errors"
	"fmt"

	"github.com/go-webauthn/webauthn/protocol"
	"github.com/go-webauthn/webauthn/webauthn"
	"gorm.io/gorm"

	"areesh/server/internal/apperror"
	"areesh/server/internal/database"
	"areesh/server/internal/model"
)

// BeginPasskeySignIn returns a challenge that any user's passkey can answer.
func (s *Service) BeginPasskeySignIn(ctx context.Context) (Challenge, error) {
	assertion, session, err := s.WebAuthn.BeginDiscoverableLogin()
	if err != nil {
		return Challenge{}, fmt.Errorf("begin passkey sign-in: %w", err)
	}
	challengeID, err := s.storeChallenge(ctx, nil, session)
	return Challenge{ID: challengeID, Options: assertion.Response}, err
}

// FinishPasskeySignIn exchanges the authenticator's assertion for a session.
func (s *Service) FinishPasskeySignIn(ctx context.Context, response ChallengeResponse) (SignIn, error) {
	session, err := s.consumeChallenge(ctx, nil, response.ChallengeID)
	if err != nil {
		return SignIn{}, err
	}
	assertion, err := protocol.ParseCredentialRequestResponseBytes(response.CredentialJSON)
	if err != nil {
		return SignIn{}, ErrPasskeyRefused.WithDetail("parse assertion: %v", err)
	}
	return database.Transact(ctx, s.DB, func(tx *gorm.DB) (SignIn, error) {
		user, err := s.verifyAssertion(tx, session, assertion)
		if err != nil {
			return SignIn{}, err
		}
		return s.CreateSession(tx, user)
	})
}

// verifyAssertion returns the passkey's user, and stores its new signature counter and flags.
func (s *Service) verifyAssertion(
	tx *gorm.DB, session webauthn.SessionData, assertion *protocol.ParsedCredentialAssertionData,
) (model.User, error) {
	passkey, err := database.FindOne[model.Passkey](tx.Where("credential_id = ?", assertion.RawID))
	if errors.Is(err, apperror.ErrNotFound) {
		return model.User{}, ErrPasskeyRefused.WithDetail("credential id is unknown")
	}
	if err != nil {
		return model.User{}, err
	}
	user, err := database.LockActiveUser(tx, passkey.UserID)
	if err != nil {
		return model.User{}, err
	}
	getUser := func(_, _ []byte) (webauthn.User, error) {
		return webAuthnUser{user: user, passkeys: []model.Passkey{passkey}}, nil
	}
	_, credential, err := s.WebAuthn.ValidatePasskeyLogin(getUser, session, assertion)
	if err != nil {
		return model.User{}, ErrPasskeyRefused.WithDetail("verify assertion: %v", err)
	}
	if credential.Authenticator.CloneWarning {
		return model.User{}, ErrPasskeyRefused.WithDetail("signature counter of passkey %s did not increase", passkey.ID)
	}
	return user, tx.Model(&passkey).Updates(model.Passkey{Credential: *credential, LastUsedAt: new(s.Clock.Now())}).Error
}
