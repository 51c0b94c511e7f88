package auth

import (
	"context"
	"errors"
	"net/http"
	"strings"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/i18n"

	"github.com/labstack/echo/v5"
)

const formBodyLimit = 8 << 10

// PageHandlers serves the HTML pages that mailed links open. A GET never consumes a token, because
// mail scanners follow links.
type PageHandlers struct {
	Service *Service
	// ClassifyError is the server's mapping from errors to HTTP.
	ClassifyError func(error) (int, *apperror.Error)
}

// formAction is what a form's POST does for the user of a valid token.
type formAction func(ctx context.Context, user User, token, password string) error

// ShowResetForm handles GET /reset-password.
func (h PageHandlers) ShowResetForm(c *echo.Context) error {
	return h.showForm(c, passwordReset)
}

// SubmitResetForm handles POST /reset-password.
func (h PageHandlers) SubmitResetForm(c *echo.Context) error {
	return h.submitForm(c, passwordReset, h.Service.resetPassword, "password_reset_done")
}

// ShowConfirmationForm handles GET /confirm-email.
func (h PageHandlers) ShowConfirmationForm(c *echo.Context) error {
	return h.showForm(c, emailConfirmation)
}

// SubmitConfirmationForm handles POST /confirm-email.
func (h PageHandlers) SubmitConfirmationForm(c *echo.Context) error {
	return h.submitForm(c, emailConfirmation, h.Service.confirmEmail, "email_confirmation_done")
}

// SubmitResetRequest handles POST /request-reset, the confirmation page's way out for an owner who
// does not know the account's password.
func (h PageHandlers) SubmitResetRequest(c *echo.Context) error {
	requestReset := func(ctx context.Context, user User, _, _ string) error {
		return h.Service.RequestPasswordReset(ctx, user.Email)
	}
	return h.submitForm(c, emailConfirmation, requestReset, "password_reset_requested")
}

func (h PageHandlers) showForm(c *echo.Context, link linkType) error {
	form, _, err := h.loadForm(c, link, c.QueryParam("token"))
	if err != nil {
		return h.renderFailure(c, form, err)
	}
	return renderPage(c, http.StatusOK, form)
}

func (h PageHandlers) submitForm(c *echo.Context, link linkType, action formAction, resultName string) error {
	request := c.Request()
	request.Body = http.MaxBytesReader(c.Response(), request.Body, formBodyLimit)
	// An oversized or malformed body has no token, and so gets the page of an invalid link.
	form, user, err := h.loadForm(c, link, request.PostFormValue("token"))
	if err == nil {
		err = action(request.Context(), user, form.Token, request.PostFormValue("password"))
	}
	if err != nil {
		return h.renderFailure(c, form, err)
	}
	return renderPage(c, http.StatusOK, page{Name: resultName, Locale: form.Locale, IsSuccess: true})
}

// loadForm returns the form in the language of the mail, or in the browser's if the user is unknown.
func (h PageHandlers) loadForm(c *echo.Context, link linkType, token string) (page, User, error) {
	ctx := c.Request().Context()
	form := page{Name: link.purpose, Locale: i18n.GetLocale(ctx), Token: strings.TrimSpace(token)}
	user, err := h.Service.findLinkUser(ctx, link, form.Token)
	if err == nil {
		form.Locale, form.Email = user.Locale, user.Email
	}
	return form, user, err
}

// renderFailure returns err after the page is written, so that the request log records it.
func (h PageHandlers) renderFailure(c *echo.Context, form page, err error) error {
	status, clientError := h.ClassifyError(err)
	if errors.Is(err, errLinkInvalid) {
		return errors.Join(err, renderPage(c, status, page{Name: form.Name + "_invalid", Locale: form.Locale}))
	}
	form.Error = i18n.Translate(form.Locale, clientError.Code, clientError.Params)
	return errors.Join(err, renderPage(c, status, form))
}
