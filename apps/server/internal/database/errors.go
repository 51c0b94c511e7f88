package database

import (
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

const (
	foreignKeyViolation      = "23503"
	connectionExceptionClass = "08"
	serverShutdownClass      = "57P"
)

// GetReferencingTable returns the table whose foreign key caused err, if one did.
func GetReferencingTable(err error) (string, bool) {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	if !ok || postgresError.Code != foreignKeyViolation {
		return "", false
	}
	return postgresError.TableName, true
}

// IsUnavailable reports whether err means a lost connection rather than a failed statement.
func IsUnavailable(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return strings.HasPrefix(postgresError.Code, connectionExceptionClass) ||
			strings.HasPrefix(postgresError.Code, serverShutdownClass)
	}
	_, isNetworkError := errors.AsType[net.Error](err)
	return isNetworkError || pgconn.SafeToRetry(err) ||
		errors.Is(err, driver.ErrBadConn) || errors.Is(err, io.ErrUnexpectedEOF)
}
