package httpapi

import (
	"context"

	"agaseke/server/internal/auth"
	"agaseke/server/internal/user"
)

func (h *handlers) RequestCode(ctx context.Context, request RequestCodeRequestObject) (RequestCodeResponseObject, error) {
	body := request.Body
	if err := h.Auth.RequestCode(ctx, body.Phone, auth.Purpose(body.Purpose), user.Language(body.Language)); err != nil {
		return nil, err
	}
	return RequestCode200JSONResponse{
		ResendAfterSeconds: int(auth.CodeResendDelay.Seconds()),
		ExpiresInSeconds:   int(auth.CodeLifetime.Seconds()),
	}, nil
}

func (h *handlers) VerifyCode(ctx context.Context, request VerifyCodeRequestObject) (VerifyCodeResponseObject, error) {
	body := request.Body
	verification, err := h.Auth.VerifyCode(ctx, body.Phone, auth.Purpose(body.Purpose), body.Code)
	if err != nil {
		return nil, err
	}
	return VerifyCode200JSONResponse{VerificationToken: verification.Token, HasAccount: verification.HasAccount}, nil
}

func (h *handlers) CreateUser(ctx context.Context, request CreateUserRequestObject) (CreateUserResponseObject, error) {
	body := request.Body
	session, err := h.Auth.SignUp(ctx, body.VerificationToken, auth.Registration{
		FullName:   body.FullName,
		NationalID: body.NationalID,
		PIN:        body.Pin,
		Language:   user.Language(body.Language),
		Device:     auth.DeviceDescription(body.Device),
	})
	if err != nil {
		return nil, err
	}
	return CreateUser201JSONResponse(convertSession(session)), nil
}

func (h *handlers) CreateSession(ctx context.Context, request CreateSessionRequestObject) (CreateSessionResponseObject, error) {
	body := request.Body
	session, err := h.Auth.SignIn(ctx, auth.SignInRequest{
		Phone:             body.Phone,
		Credential:        parseCredential(body.Credential),
		DeviceToken:       body.DeviceToken,
		VerificationToken: body.VerificationToken,
		Device:            auth.DeviceDescription(body.Device),
	})
	if err != nil {
		return nil, err
	}
	return CreateSession201JSONResponse(convertSession(session)), nil
}

func (h *handlers) DeleteSession(ctx context.Context, _ DeleteSessionRequestObject) (DeleteSessionResponseObject, error) {
	if err := h.Auth.SignOut(ctx, getPrincipal(ctx)); err != nil {
		return nil, err
	}
	return DeleteSession204Response{}, nil
}

func (h *handlers) UnlockSession(ctx context.Context, request UnlockSessionRequestObject) (UnlockSessionResponseObject, error) {
	if err := h.Auth.VerifyCredential(ctx, getPrincipal(ctx), parseCredential(*request.Body)); err != nil {
		return nil, err
	}
	return UnlockSession204Response{}, nil
}

func (h *handlers) ResetPin(ctx context.Context, request ResetPinRequestObject) (ResetPinResponseObject, error) {
	body := request.Body
	deviceToken, err := h.Auth.ResetPIN(ctx, auth.PINResetRequest{
		VerificationToken: body.VerificationToken,
		NationalID:        body.NationalID,
		NewPIN:            body.NewPin,
		DeviceToken:       body.DeviceToken,
		Device:            auth.DeviceDescription(body.Device),
	})
	if err != nil {
		return nil, err
	}
	return ResetPin200JSONResponse{DeviceToken: deviceToken}, nil
}

func convertSession(session auth.Session) Session {
	return Session{SessionToken: session.SessionToken, DeviceToken: session.DeviceToken, User: convertUser(session.User)}
}
