package httpapi

import (
	"context"
	"encoding/json"
	"fmt"

	"areesh/server/api"
	"areesh/server/internal/auth"
	"areesh/server/internal/model"
)

func (s *Server) BeginPasskeySignIn(
	ctx context.Context, _ api.BeginPasskeySignInRequestObject,
) (api.BeginPasskeySignInResponseObject, error) {
	challenge, err := s.Auth.BeginPasskeySignIn(ctx)
	if err != nil {
		return nil, err
	}
	body, err := toPasskeyChallenge(challenge)
	return api.BeginPasskeySignIn200JSONResponse(body), err
}

func (s *Server) FinishPasskeySignIn(
	ctx context.Context, request api.FinishPasskeySignInRequestObject,
) (api.FinishPasskeySignInResponseObject, error) {
	response, err := toChallengeResponse(*request.Body)
	if err != nil {
		return nil, err
	}
	signIn, err := s.Auth.FinishPasskeySignIn(ctx, response)
	if err != nil {
		return nil, err
	}
	return api.FinishPasskeySignIn200JSONResponse(toSession(signIn)), nil
}

func (s *Server) BeginPasskeyRegistration(
	ctx context.Context, _ api.BeginPasskeyRegistrationRequestObject,
) (api.BeginPasskeyRegistrationResponseObject, error) {
	challenge, err := s.Auth.BeginPasskeyRegistration(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	body, err := toPasskeyChallenge(challenge)
	return api.BeginPasskeyRegistration200JSONResponse(body), err
}

func (s *Server) FinishPasskeyRegistration(
	ctx context.Context, request api.FinishPasskeyRegistrationRequestObject,
) (api.FinishPasskeyRegistrationResponseObject, error) {
	response, err := toChallengeResponse(*request.Body)
	if err != nil {
		return nil, err
	}
	passkey, err := s.Auth.FinishPasskeyRegistration(ctx, getUserID(ctx), response, dereference(request.Body.Name))
	if err != nil {
		return nil, err
	}
	return api.FinishPasskeyRegistration200JSONResponse(toPasskey(passkey)), nil
}

func (s *Server) ListPasskeys(ctx context.Context, _ api.ListPasskeysRequestObject) (api.ListPasskeysResponseObject, error) {
	passkeys, err := s.Auth.ListPasskeys(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return api.ListPasskeys200JSONResponse{Items: mapSlice(passkeys, toPasskey)}, nil
}

func (s *Server) DeletePasskey(
	ctx context.Context, request api.DeletePasskeyRequestObject,
) (api.DeletePasskeyResponseObject, error) {
	return api.DeletePasskey204Response{}, s.Auth.DeletePasskey(ctx, getUserID(ctx), request.ID)
}

func toPasskey(passkey model.Passkey) api.Passkey {
	return api.Passkey{ID: passkey.ID, Name: passkey.Name, CreatedAt: passkey.CreatedAt, LastUsedAt: passkey.LastUsedAt}
}

// toPasskeyChallenge converts through JSON, because the contract leaves WebAuthn's own objects untyped.
func toPasskeyChallenge(challenge auth.Challenge) (api.PasskeyChallenge, error) {
	optionsJSON, err := json.Marshal(challenge.Options)
	if err != nil {
		return api.PasskeyChallenge{}, fmt.Errorf("encode WebAuthn options: %w", err)
	}
	body := api.PasskeyChallenge{ChallengeID: challenge.ID}
	err = json.Unmarshal(optionsJSON, &body.Options)
	return body, err
}

func toChallengeResponse(body api.PasskeyCredential) (auth.ChallengeResponse, error) {
	credentialJSON, err := json.Marshal(body.Credential)
	return auth.ChallengeResponse{ChallengeID: body.ChallengeID, CredentialJSON: credentialJSON}, err
}
