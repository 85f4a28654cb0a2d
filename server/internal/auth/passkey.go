package auth

import (
	"context"
	"encoding/base64"
	"fmt"
	"time"

	"github.com/go-webauthn/webauthn/protocol"
	"github.com/go-webauthn/webauthn/webauthn"
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"areesh/server/internal/apperror"
	"areesh/server/internal/config"
	"areesh/server/internal/model"
)

const challengeLifetime = 5 * time.Minute

// ErrPasskeyRefused reports a challenge or an authenticator response that is not valid.
var ErrPasskeyRefused = apperror.New(apperror.Invalid, "passkey_refused")

// Challenge starts a WebAuthn ceremony. The client passes Options to its authenticator.
type Challenge struct {
	ID      uuid.UUID
	Options any
}

// ChallengeResponse finishes a WebAuthn ceremony.
type ChallengeResponse struct {
	ChallengeID uuid.UUID
	// CredentialJSON is the authenticator's PublicKeyCredential.
	CredentialJSON []byte
}

// NewRelyingParty accepts passkeys for domain from the iOS app, and from the
// Android apps that are signed with one of androidFingerprints.
func NewRelyingParty(domain string, androidFingerprints []config.Fingerprint) (*webauthn.WebAuthn, error) {
	androidOrigins := make([]string, len(androidFingerprints))
	for index, fingerprint := range androidFingerprints {
		androidOrigins[index] = "android:apk-key-hash:" + base64.RawURLEncoding.EncodeToString(fingerprint)
	}
	relyingParty, err := webauthn.New(&webauthn.Config{
		RPID:            domain,
		RPDisplayName:   "Areesh",
		RPOrigins:       []string{"https://" + domain},
		RPOpaqueOrigins: androidOrigins,
		AuthenticatorSelection: protocol.AuthenticatorSelection{
			ResidentKey:        protocol.ResidentKeyRequirementRequired,
			RequireResidentKey: protocol.ResidentKeyRequired(),
			UserVerification:   protocol.VerificationRequired,
		},
		// Credential managers add outputs such as credProps without being asked.
		ExtensionsUnsolicitedOutputPolicy: protocol.UnsolicitedOutputPolicyIgnore,
	})
	if err != nil {
		return nil, fmt.Errorf("configure passkeys for PASSKEY_DOMAIN %q: %w", domain, err)
	}
	return relyingParty, nil
}

// ListPasskeys returns a user's passkeys, newest first.
func (s *Service) ListPasskeys(ctx context.Context, userID uuid.UUID) ([]model.Passkey, error) {
	return findPasskeys(s.DB.WithContext(ctx), userID)
}

// DeletePasskey removes one of a user's passkeys.
func (s *Service) DeletePasskey(ctx context.Context, userID, passkeyID uuid.UUID) error {
	result := s.DB.WithContext(ctx).Where("id = ? AND user_id = ?", passkeyID, userID).Delete(&model.Passkey{})
	if result.Error == nil && result.RowsAffected == 0 {
		return apperror.ErrNotFound.WithDetail("user %s has no passkey %s", userID, passkeyID)
	}
	return result.Error
}

func findPasskeys(db *gorm.DB, userID uuid.UUID) ([]model.Passkey, error) {
	var passkeys []model.Passkey
	err := db.Where("user_id = ?", userID).Order("created_at DESC, id DESC").Find(&passkeys).Error
	return passkeys, err
}

// storeChallenge takes a nil userID for a sign-in.
func (s *Service) storeChallenge(ctx context.Context, userID *uuid.UUID, session *webauthn.SessionData) (uuid.UUID, error) {
	challenge := model.PasskeyChallenge{
		ID:          model.NewID(),
		UserID:      userID,
		SessionData: *session,
		ExpiresAt:   s.Clock.Now().Add(challengeLifetime),
	}
	return challenge.ID, s.DB.WithContext(ctx).Create(&challenge).Error
}

// consumeChallenge deletes the challenge, so that a response cannot be replayed.
func (s *Service) consumeChallenge(ctx context.Context, userID *uuid.UUID, challengeID uuid.UUID) (webauthn.SessionData, error) {
	var challenge model.PasskeyChallenge
	result := s.DB.WithContext(ctx).Clauses(clause.Returning{}).
		Where("id = ? AND user_id IS NOT DISTINCT FROM ? AND expires_at > ?", challengeID, userID, s.Clock.Now()).
		Delete(&challenge)
	if result.Error == nil && result.RowsAffected == 0 {
		return webauthn.SessionData{}, ErrPasskeyRefused.WithDetail("challenge %s is unknown, used or expired", challengeID)
	}
	return challenge.SessionData, result.Error
}

// webAuthnUser implements webauthn.User.
type webAuthnUser struct {
	user     model.User
	passkeys []model.Passkey
}

func (u webAuthnUser) WebAuthnID() []byte { return []byte(u.user.AuthID) }

func (u webAuthnUser) WebAuthnName() string { return u.user.Phone }

func (u webAuthnUser) WebAuthnDisplayName() string { return u.user.DisplayName }

func (u webAuthnUser) WebAuthnCredentials() []webauthn.Credential {
	credentials := make([]webauthn.Credential, len(u.passkeys))
	for index, passkey := range u.passkeys {
		credentials[index] = passkey.Credential
	}
	return credentials
}
