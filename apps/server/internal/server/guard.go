package server

import (
	"context"
	"strings"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/i18n"
	"kalitka/server/internal/principal"

	"github.com/labstack/echo/v5"
)

// guardRoutes denies by default: it authenticates and then validates every request before its handler.
func guardRoutes(options RouterOptions) echo.MiddlewareFunc {
	operations, shapes := buildOperations(), newShapeChecker()
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			request := c.Request()
			operation, isPermitted := operations[request.Method+" "+c.Path()]
			if !isPermitted {
				if c.RouteInfo().Name == echo.MethodNotAllowedRouteName {
					return echo.ErrMethodNotAllowed
				}
				return apperror.ErrNotFound
			}
			ctx := i18n.WithAcceptLanguage(request.Context(), request.Header.Get("Accept-Language"))
			ctx, err := authenticate(ctx, options, operation.access, getBearerToken(c))
			if err != nil {
				return err
			}
			c.SetRequest(request.WithContext(ctx))
			return shapes.checkAndServe(c, operation, next)
		}
	}
}

func authenticate(ctx context.Context, options RouterOptions, access accessLevel, token string) (context.Context, error) {
	if access == accessPublic {
		return ctx, nil
	}
	if access == accessAssociation {
		association, err := options.AuthenticateAssociation(ctx, token)
		return principal.WithAssociation(ctx, association), err
	}
	user, err := options.AuthenticateUser(ctx, token)
	if err == nil && access == accessMember && !user.IsMember() {
		err = apperror.ErrMembersOnly
	}
	return principal.WithUser(ctx, user), err
}

func getBearerToken(c *echo.Context) string {
	scheme, token, _ := strings.Cut(c.Request().Header.Get(echo.HeaderAuthorization), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return strings.TrimSpace(token)
}
