package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/clock"
	"kalitka/server/internal/database"
	"kalitka/server/internal/principal"
	"kalitka/server/internal/ratelimit"
	"kalitka/server/internal/realtime"
	"kalitka/server/internal/register"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"
)

const sessionLifetime = 180 * 24 * time.Hour

// Session is a row that every request checks, so deleting it revokes the token at once.
type Session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ExpiresAt time.Time
}

// IssuedSession is the result of signing up or in.
type IssuedSession struct {
	Token         string
	RegisterMatch bool
}

const principalQuery = `
	SELECT users.id AS user_id, users.email_confirmed, members.id AS member_id, members.association_id, associations.time_zone
	FROM sessions
	JOIN users ON users.id = sessions.user_id
	LEFT JOIN members ON members.user_id = users.id
	LEFT JOIN associations ON associations.id = members.association_id
	WHERE sessions.id = ?`

type principalRow struct {
	UserID         uuid.UUID
	EmailConfirmed bool
	MemberID       uuid.UUID
	AssociationID  uuid.UUID
	TimeZone       string
}

// Authenticate returns the user behind a bearer token. A database failure is never ErrUnauthenticated,
// because the app signs out on it.
func (s *Service) Authenticate(ctx context.Context, token string) (principal.User, error) {
	sessionID, err := s.parseToken(token)
	if err != nil {
		return principal.User{}, apperror.ErrUnauthenticated
	}
	var row principalRow
	err = s.db.WithContext(ctx).Raw(principalQuery, sessionID).Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return principal.User{}, apperror.ErrUnauthenticated
	}
	if err != nil {
		return principal.User{}, fmt.Errorf("load session %s: %w", sessionID, err)
	}
	user := principal.User{
		ID: row.UserID, SessionID: sessionID, EmailConfirmed: row.EmailConfirmed,
		MemberID: row.MemberID, AssociationID: row.AssociationID,
	}
	if user.IsMember() {
		user.Location, err = clock.LoadLocation(row.TimeZone)
	}
	return user, err
}

// GetSessionExpiry returns apperror.ErrUnauthenticated for a revoked session.
func (s *Service) GetSessionExpiry(ctx context.Context, sessionID uuid.UUID) (time.Time, error) {
	var session Session
	err := s.db.WithContext(ctx).Select("expires_at").Where("id = ?", sessionID).Take(&session).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return time.Time{}, apperror.ErrUnauthenticated
	}
	if err != nil {
		return time.Time{}, fmt.Errorf("load expiry of session %s: %w", sessionID, err)
	}
	return session.ExpiresAt, nil
}

// SignOut revokes the user's current session.
func (s *Service) SignOut(ctx context.Context, user principal.User) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Where("id = ?", user.SessionID).Delete(&Session{}).Error; err != nil {
			return fmt.Errorf("delete session %s: %w", user.SessionID, err)
		}
		return realtime.PublishRevocation(tx, []uuid.UUID{user.SessionID})
	})
}

// DeleteExpiredRows removes the sessions, link tokens and rate limit attempts that have expired.
func (s *Service) DeleteExpiredRows(ctx context.Context) error {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	if err := db.Where("expires_at <= ?", now).Delete(&Session{}).Error; err != nil {
		return fmt.Errorf("delete expired sessions: %w", err)
	}
	if err := db.Where("expires_at <= ?", now).Delete(&LinkToken{}).Error; err != nil {
		return fmt.Errorf("delete expired link tokens: %w", err)
	}
	return ratelimit.DeleteExpiredAttempts(db, now)
}

// revokeSessions deletes every session of a locked user, and closes their sockets.
func revokeSessions(tx *gorm.DB, userID uuid.UUID) error {
	var sessionIDs []uuid.UUID
	if err := tx.Raw("DELETE FROM sessions WHERE user_id = ? RETURNING id", userID).Scan(&sessionIDs).Error; err != nil {
		return fmt.Errorf("delete sessions of user %s: %w", userID, err)
	}
	return realtime.PublishRevocation(tx, sessionIDs)
}

func (s *Service) issueSession(ctx context.Context, user User) (IssuedSession, error) {
	session := Session{ID: database.NewID(), UserID: user.ID, ExpiresAt: s.clock.Now().Add(sessionLifetime)}
	var issued IssuedSession
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := lockVerifiedUser(tx, user); err != nil {
			return err
		}
		if issued.RegisterMatch, err = register.LinkUser(tx, user.ID); err != nil {
			return err
		}
		return tx.Create(&session).Error
	})
	if err != nil {
		return IssuedSession{}, fmt.Errorf("create session for user %s: %w", user.ID, err)
	}
	claims := jwt.RegisteredClaims{ID: session.ID.String(), ExpiresAt: jwt.NewNumericDate(session.ExpiresAt)}
	if issued.Token, err = jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.options.JWTSecret); err != nil {
		return IssuedSession{}, fmt.Errorf("sign token for session %s: %w", session.ID, err)
	}
	return issued, nil
}

func (s *Service) parseToken(token string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.options.JWTSecret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.clock.Now))
	if err != nil {
		return uuid.Nil, fmt.Errorf("parse token: %w", err)
	}
	return uuid.Parse(claims.ID)
}
