package httpapi

import (
	"context"

	"areesh/server/api"
	"areesh/server/internal/auth"
	"areesh/server/internal/model"
)

func (s *Server) RequestOtp(ctx context.Context, request api.RequestOtpRequestObject) (api.RequestOtpResponseObject, error) {
	return api.RequestOtp204Response{}, s.Auth.RequestCode(ctx, request.Body.Phone, getLocale(ctx))
}

func (s *Server) VerifyOtp(ctx context.Context, request api.VerifyOtpRequestObject) (api.VerifyOtpResponseObject, error) {
	signIn, err := s.Auth.VerifyCode(ctx, request.Body.Phone, request.Body.Code, getLocale(ctx))
	if err != nil {
		return nil, err
	}
	return api.VerifyOtp200JSONResponse(toSession(signIn)), nil
}

func (s *Server) LogOut(ctx context.Context, _ api.LogOutRequestObject) (api.LogOutResponseObject, error) {
	return api.LogOut204Response{}, s.Auth.SignOut(ctx, getSession(ctx))
}

func (s *Server) GetMe(ctx context.Context, _ api.GetMeRequestObject) (api.GetMeResponseObject, error) {
	user, err := s.Auth.GetUser(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return api.GetMe200JSONResponse(toUser(user)), nil
}

func (s *Server) UpdateMe(ctx context.Context, request api.UpdateMeRequestObject) (api.UpdateMeResponseObject, error) {
	user, err := s.Auth.UpdateProfile(ctx, getUserID(ctx), auth.ProfileUpdate{
		DisplayName: request.Body.DisplayName,
		Locale:      (*model.Locale)(request.Body.Locale),
	})
	if err != nil {
		return nil, err
	}
	return api.UpdateMe200JSONResponse(toUser(user)), nil
}

func toSession(signIn auth.SignIn) api.Session {
	return api.Session{Token: signIn.Token, User: toUser(signIn.User)}
}

func toUser(user model.User) api.User {
	return api.User{
		ID:          user.ID,
		DisplayName: user.DisplayName,
		Phone:       user.Phone,
		Locale:      api.Locale(user.Locale),
		IsOwner:     user.IsOwner,
		CreatedAt:   user.CreatedAt,
	}
}
