package fake

import (
	"context"
	"time"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/associations"
	"kalitka/server/internal/convert"
	"kalitka/server/internal/database"
	"kalitka/server/internal/emailaddress"
	"kalitka/server/internal/i18n"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/principal"
	"kalitka/server/internal/realtime"

	"github.com/google/uuid"
)

func (s *store) authenticate(_ context.Context, token string) (principal.User, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.findPrincipal(token)
}

func (s *store) findPrincipal(token string) (principal.User, error) {
	sessionID, err := uuid.Parse(token)
	user := s.sessions[sessionID]
	if err != nil || user == nil {
		return principal.User{}, apperror.ErrUnauthenticated
	}
	caller := principal.User{ID: user.id, SessionID: sessionID, EmailConfirmed: user.emailConfirmed}
	if member := user.member; member != nil {
		caller.MemberID, caller.AssociationID, caller.Location = member.id, member.association.ID, member.association.location
	}
	return caller, nil
}

// addUser links the new user to the register entry with that e-mail, if there is one.
func (s *store) addUser(email, password string, locale i18n.Locale) *user {
	added := &user{
		id: database.NewID(), email: email, password: password, locale: locale,
		notificationsEnabled: true, creations: map[uuid.UUID]creation{},
	}
	for _, association := range s.associations {
		for _, member := range association.members {
			if member.email == email {
				added.member = member
			}
		}
	}
	s.usersByEmail[email], s.usersByID[added.id] = added, added
	return added
}

func (s *store) startSession(user *user) memberapi.Session {
	sessionID := uuid.New()
	s.sessions[sessionID] = user
	return memberapi.Session{Token: sessionID.String(), RegisterMatch: user.member != nil}
}

func (s *store) revokeSession(sessionID uuid.UUID) {
	delete(s.sessions, sessionID)
	for socket := range s.sockets {
		if socket.sessionID == sessionID {
			s.closeSocket(socket, realtime.CloseUnauthenticated)
		}
	}
}

func (u *user) buildAccount() memberapi.Account {
	account := memberapi.Account{
		ID: u.id, Email: u.email, EmailConfirmed: u.emailConfirmed, Status: memberapi.AccountStatusApplicant,
		NotificationsEnabled: u.notificationsEnabled, Locale: memberapi.Locale(u.locale),
	}
	if u.member == nil {
		return account
	}
	association := u.member.association
	account.Status, account.CanVote = memberapi.AccountStatusMember, u.member.canVote
	account.Association = new(associations.ToAPIAssociation(association.Association, time.Now().In(association.location)))
	if u.emailConfirmed {
		account.FullName = &u.member.fullName
	}
	return account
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
	if user.password != request.Body.Password {
		return nil, apperror.NewFieldError("email", "email_taken")
	}
	return memberapi.SignUp201JSONResponse(s.startSession(user)), nil
}

func (s *store) SignIn(_ context.Context, request memberapi.SignInRequestObject) (memberapi.SignInResponseObject, error) {
	email, err := emailaddress.Normalize(request.Body.Email)
	if err != nil {
		return nil, err
	}
	user := s.usersByEmail[email]
	if user == nil || user.password != request.Body.Password {
		return nil, apperror.New(apperror.Unauthenticated, "invalid_credentials")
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
	user.notificationsEnabled = convert.GetOrDefault(request.Body.NotificationsEnabled, user.notificationsEnabled)
	if request.Body.Locale != nil {
		user.locale = i18n.Locale(*request.Body.Locale)
	}
	s.publishChange(user, memberapi.ResourceMe)
	return memberapi.UpdateAccount200JSONResponse(user.buildAccount()), nil
}

func (s *store) DeleteAccount(ctx context.Context, request memberapi.DeleteAccountRequestObject) (memberapi.DeleteAccountResponseObject, error) {
	user := s.getUser(ctx)
	if user.password != request.Body.Password {
		return nil, apperror.NewFieldError("password", "wrong_password")
	}
	delete(s.usersByEmail, user.email)
	for sessionID, sessionUser := range s.sessions {
		if sessionUser == user {
			s.revokeSession(sessionID)
		}
	}
	return memberapi.DeleteAccount204Response{}, nil
}
