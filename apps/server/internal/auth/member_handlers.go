package auth

import (
	"context"

	"kalitka/server/internal/i18n"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/principal"
)

// MemberHandlers serves the member API's /auth and /me operations.
type MemberHandlers struct{ Service *Service }

// SignUp handles POST /auth/signup.
func (h MemberHandlers) SignUp(ctx context.Context, request memberapi.SignUpRequestObject) (memberapi.SignUpResponseObject, error) {
	session, err := h.Service.SignUp(ctx, request.Body.Email, request.Body.Password, i18n.GetLocale(ctx))
	return memberapi.SignUp201JSONResponse{Token: session.Token, RegisterMatch: session.RegisterMatch}, err
}

// SignIn handles POST /auth/signin.
func (h MemberHandlers) SignIn(ctx context.Context, request memberapi.SignInRequestObject) (memberapi.SignInResponseObject, error) {
	session, err := h.Service.SignIn(ctx, request.Body.Email, request.Body.Password)
	return memberapi.SignIn200JSONResponse{Token: session.Token, RegisterMatch: session.RegisterMatch}, err
}

// SignOut handles POST /auth/signout.
func (h MemberHandlers) SignOut(ctx context.Context, _ memberapi.SignOutRequestObject) (memberapi.SignOutResponseObject, error) {
	return memberapi.SignOut204Response{}, h.Service.SignOut(ctx, principal.GetUser(ctx))
}

// GetAccount handles GET /me.
func (h MemberHandlers) GetAccount(ctx context.Context, _ memberapi.GetAccountRequestObject) (memberapi.GetAccountResponseObject, error) {
	account, err := h.Service.GetAccount(ctx, principal.GetUser(ctx))
	return memberapi.GetAccount200JSONResponse(account), err
}

// UpdateAccount handles PATCH /me.
func (h MemberHandlers) UpdateAccount(ctx context.Context, request memberapi.UpdateAccountRequestObject) (memberapi.UpdateAccountResponseObject, error) {
	account, err := h.Service.UpdateAccount(ctx, principal.GetUser(ctx), *request.Body)
	return memberapi.UpdateAccount200JSONResponse(account), err
}

// DeleteAccount handles DELETE /me.
func (h MemberHandlers) DeleteAccount(ctx context.Context, request memberapi.DeleteAccountRequestObject) (memberapi.DeleteAccountResponseObject, error) {
	return memberapi.DeleteAccount204Response{}, h.Service.DeleteAccount(ctx, principal.GetUser(ctx).ID, request.Body.Password)
}

// RequestPasswordReset handles POST /auth/reset.
func (h MemberHandlers) RequestPasswordReset(ctx context.Context, request memberapi.RequestPasswordResetRequestObject) (memberapi.RequestPasswordResetResponseObject, error) {
	return memberapi.RequestPasswordReset202Response{}, h.Service.RequestPasswordReset(ctx, request.Body.Email)
}

// ResendConfirmation handles POST /auth/confirmation.
func (h MemberHandlers) ResendConfirmation(ctx context.Context, _ memberapi.ResendConfirmationRequestObject) (memberapi.ResendConfirmationResponseObject, error) {
	return memberapi.ResendConfirmation202Response{}, h.Service.ResendConfirmation(ctx, principal.GetUser(ctx).ID)
}
