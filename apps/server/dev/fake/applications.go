package fake

import (
	"context"
	"slices"
	"strings"
	"time"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/applications"
	"kalitka/server/internal/associations"
	"kalitka/server/internal/convert"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/principal"

	"github.com/google/uuid"
	"golang.org/x/text/unicode/norm"
)

func (a *association) buildSummary() memberapi.AssociationSummary {
	return memberapi.AssociationSummary{ID: a.ID, Name: a.Name, Region: a.Region, Inn: a.INN}
}

func (s *store) findAssociation(id uuid.UUID) (*association, error) {
	return findItem(s.associations, func(candidate *association) bool { return candidate.ID == id })
}

func foldSearchText(text string) string {
	return strings.ReplaceAll(strings.ToLower(norm.NFC.String(text)), "ё", "е")
}

func (s *store) SearchAssociations(_ context.Context, request memberapi.SearchAssociationsRequestObject) (memberapi.SearchAssociationsResponseObject, error) {
	words := associations.SplitQuery(foldSearchText(request.Params.Q))
	matches := []memberapi.AssociationSummary{}
	for _, association := range s.associations {
		text := foldSearchText(association.Name + " " + association.Region)
		if len(words) > 0 && !slices.ContainsFunc(words, func(word string) bool { return !strings.Contains(text, word) }) {
			matches = append(matches, association.buildSummary())
		}
	}
	slices.SortFunc(matches, func(a, b memberapi.AssociationSummary) int { return compareNaturally(a.Name, b.Name) })
	items, nextCursor, err := selectPage(matches, request.Params.Cursor, request.Params.Limit)
	return memberapi.SearchAssociations200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (s *store) ListApplications(ctx context.Context, request memberapi.ListApplicationsRequestObject) (memberapi.ListApplicationsResponseObject, error) {
	own := convert.MapSlice(s.getUser(ctx).applications, func(application *memberapi.Application) memberapi.Application { return *application })
	slices.Reverse(own)
	items, nextCursor, err := selectPage(own, request.Params.Cursor, request.Params.Limit)
	return memberapi.ListApplications200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (s *store) CreateApplication(ctx context.Context, request memberapi.CreateApplicationRequestObject) (memberapi.CreateApplicationResponseObject, error) {
	content, err := applications.ParseContent(principal.GetUser(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	user := s.getUser(ctx)
	application, err := createOnce(user, request.Body.ID, content, func(id uuid.UUID) (*memberapi.Application, error) {
		return s.addApplication(user, id, content)
	})
	if err != nil {
		return nil, err
	}
	return memberapi.CreateApplication201JSONResponse(*application), nil
}

func (s *store) WithdrawApplication(ctx context.Context, request memberapi.WithdrawApplicationRequestObject) (memberapi.WithdrawApplicationResponseObject, error) {
	user := s.getUser(ctx)
	isRequested := func(application *memberapi.Application) bool { return application.ID == request.ID }
	application, err := findItem(user.applications, isRequested)
	if err != nil {
		return nil, err
	}
	if application.Status != memberapi.ApplicationStatusPending {
		return nil, applications.ErrNotPending
	}
	user.applications = slices.DeleteFunc(user.applications, isRequested)
	delete(user.creations, request.ID)
	s.publishChange(user, memberapi.ResourceApplications)
	return memberapi.WithdrawApplication204Response{}, nil
}

func (s *store) addApplication(user *user, id uuid.UUID, content applications.Content) (*memberapi.Application, error) {
	if err := user.checkCanApply(content); err != nil {
		return nil, err
	}
	association, err := s.findAssociation(content.AssociationID)
	if err != nil {
		return nil, apperror.NewFieldError("associationId", "association_unknown")
	}
	application := &memberapi.Application{
		ID: id, Kind: content.Kind, Association: association.buildSummary(), Status: memberapi.ApplicationStatusPending, CreatedAt: time.Now(),
		FullName: content.FullName, PlotNumbers: content.PlotNumbers, Phone: content.Phone, Comment: content.Comment,
	}
	user.applications = append(user.applications, application)
	s.publishRecord(user, memberapi.ServerEventTypeApplicationChanged, id, *application)
	return application, nil
}

func (u *user) checkCanApply(content applications.Content) error {
	isJoin := content.Kind == memberapi.ApplicationKindJoin
	if isJoin && u.member != nil {
		return apperror.New(apperror.Invalid, "already_member")
	}
	for _, earlier := range u.applications {
		switch {
		case earlier.Status != memberapi.ApplicationStatusPending:
		case isJoin:
			return apperror.New(apperror.Invalid, "application_pending")
		case earlier.PlotNumbers == content.PlotNumbers:
			return apperror.NewFieldError("plotNumbers", "plot_application_pending")
		}
	}
	return nil
}
