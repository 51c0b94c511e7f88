package fake

import (
	"context"
	"time"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/associations"
	"kalitka/server/internal/auth"
	"kalitka/server/internal/convert"
	"kalitka/server/internal/emailaddress"
	"kalitka/server/internal/i18n"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/principal"

	"github.com/google/uuid"
)

func (s *store) authenticate(_ context.Context, token string) (principal.User, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	sessionID, err := uuid.Parse(token)
	user := s.sessions[sessionID]
	if err != nil || user == nil {
		return principal.User{}, apperror.ErrUnauthenticated
	}
	caller := principal.User{ID: user.ID, SessionID: sessionID, EmailConfirmed: user.EmailConfirmed}
	if member := user.member; member != nil {
		caller.MemberID, caller.AssociationID, caller.Location = member.ID, member.association.ID, member.association.location
	}
	return caller, nil
}

// addUser links the new user to the register entry with that e-mail, if there is one.
func (s *store) addUser(email, password string, locale i18n.Locale) *user {
	added := &user{User: auth.NewUser(email, password, locale, time.Now()), creations: map[uuid.UUID]creation{}}
	for _, association := range s.associations {
		for _, member := range association.members {
			if *member.Email == email {
				added.member = member
			}
		}
	}
	s.usersByEmail[email], s.usersByID[added.ID] = added, added
	return added
}

func (s *store) startSession(user *user) memberapi.Session {
	sessionID := uuid.New()
	s.sessions[sessionID] = user
	return memberapi.Session{Token: sessionID.String(), RegisterMatch: user.member != nil}
}

func (s *store) revokeSession(sessionID uuid.UUID) {
	delete(s.sessions, sessionID)
	s.hub.CloseSessions([]uuid.UUID{sessionID})
}

func (u *user) buildAccount() memberapi.Account {
	if u.member == nil {
		return auth.BuildAccount(u.User, nil)
	}
	association := u.member.association
	return auth.BuildAccount(u.User, &auth.Membership{
		FullName: u.member.FullName, CanVote: u.member.CanVote,
		Association: associations.ToAPIAssociation(association.Association, time.Now().In(association.location)),
	})
}

func (s *store) SignUp(ctx context.Context, request memberapi.SignUpRequestObject) (memberapi.SignUpResponseObject, error) {
	email, err := emailaddress.Normalize(request.Body.Email)
	if err != nil {
		return nil, err
	}
	user := s.usersByEmail[email]
	if user == nil {
		user = s.addUser(email, request.Body.Password, i18n.GetLocale(ctx))
	}
	if user.PasswordHash != request.Body.Password {
		return nil, auth.ErrEmailTaken
	}
	return memberapi.SignUp201JSONResponse(s.startSession(user)), nil
}

func (s *store) SignIn(_ context.Context, request memberapi.SignInRequestObject) (memberapi.SignInResponseObject, error) {
	email, err := emailaddress.Normalize(request.Body.Email)
	if err != nil {
		return nil, err
	}
	user := s.usersByEmail[email]
	if user == nil || user.PasswordHash != request.Body.Password {
		return nil, auth.ErrInvalidCredentials
	}
	return memberapi.SignIn200JSONResponse(s.startSession(user)), nil
}

func (s *store) SignOut(ctx context.Context, _ memberapi.SignOutRequestObject) (memberapi.SignOutResponseObject, error) {
	s.revokeSession(principal.GetUser(ctx).SessionID)
	return memberapi.SignOut204Response{}, nil
}

// RequestPasswordReset has no effect, because the fake sends no mail.
func (s *store) RequestPasswordReset(_ context.Context, _ memberapi.RequestPasswordResetRequestObject) (memberapi.RequestPasswordResetResponseObject, error) {
	return memberapi.RequestPasswordReset202Response{}, nil
}

// ResendConfirmation has no effect: the timer confirms addresses.
func (s *store) ResendConfirmation(_ context.Context, _ memberapi.ResendConfirmationRequestObject) (memberapi.ResendConfirmationResponseObject, error) {
	return memberapi.ResendConfirmation202Response{}, nil
}

func (s *store) GetAccount(ctx context.Context, _ memberapi.GetAccountRequestObject) (memberapi.GetAccountResponseObject, error) {
	return memberapi.GetAccount200JSONResponse(s.getUser(ctx).buildAccount()), nil
}

func (s *store) UpdateAccount(ctx context.Context, request memberapi.UpdateAccountRequestObject) (memberapi.UpdateAccountResponseObject, error) {
	user := s.getUser(ctx)
	user.NotificationsEnabled = convert.GetOrDefault(request.Body.NotificationsEnabled, user.NotificationsEnabled)
	if request.Body.Locale != nil {
		user.Locale = i18n.Locale(*request.Body.Locale)
	}
	s.publishChange(user, memberapi.ResourceMe)
	return memberapi.UpdateAccount200JSONResponse(user.buildAccount()), nil
}

func (s *store) DeleteAccount(ctx context.Context, request memberapi.DeleteAccountRequestObject) (memberapi.DeleteAccountResponseObject, error) {
	user := s.getUser(ctx)
	if user.PasswordHash != request.Body.Password {
		return nil, auth.ErrWrongPassword
	}
	delete(s.usersByEmail, user.Email)
	for sessionID, sessionUser := range s.sessions {
		if sessionUser == user {
			s.revokeSession(sessionID)
		}
	}
	return memberapi.DeleteAccount204Response{}, nil
}
