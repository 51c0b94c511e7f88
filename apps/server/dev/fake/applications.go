package fake

import (
	"context"
	"slices"
	"strings"
	"time"

	"kalitka/server/internal/applications"
	"kalitka/server/internal/associations"
	"kalitka/server/internal/convert"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/principal"

	"github.com/google/uuid"
)

func (a *association) buildSummary() memberapi.AssociationSummary {
	return memberapi.AssociationSummary{ID: a.ID, Name: a.Name, Region: a.Region, Inn: a.INN}
}

func (s *store) findAssociation(id uuid.UUID) (*association, error) {
	return findItem(s.associations, func(candidate *association) bool { return candidate.ID == id })
}

func (s *store) SearchAssociations(_ context.Context, request memberapi.SearchAssociationsRequestObject) (memberapi.SearchAssociationsResponseObject, error) {
	words, err := associations.ParseQuery(foldSearchText(request.Params.Q))
	if err != nil {
		return nil, err
	}
	matches := slices.DeleteFunc(convert.MapSlice(s.associations, (*association).buildSummary), func(summary memberapi.AssociationSummary) bool {
		text := foldSearchText(summary.Name + " " + summary.Region)
		return slices.ContainsFunc(words, func(word string) bool { return !strings.Contains(text, word) })
	})
	slices.SortFunc(matches, func(a, b memberapi.AssociationSummary) int { return compareNaturally(a.Name, b.Name) })
	items, nextCursor, err := selectPage(matches, request.Params.Cursor, request.Params.Limit)
	return memberapi.SearchAssociations200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (s *store) ListApplications(ctx context.Context, request memberapi.ListApplicationsRequestObject) (memberapi.ListApplicationsResponseObject, error) {
	own := convert.MapSlice(s.getUser(ctx).applications, func(view *applications.UserView) memberapi.Application {
		return applications.ToMemberApplication(*view)
	})
	slices.Reverse(own)
	items, nextCursor, err := selectPage(own, request.Params.Cursor, request.Params.Limit)
	return memberapi.ListApplications200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (s *store) CreateApplication(ctx context.Context, request memberapi.CreateApplicationRequestObject) (memberapi.CreateApplicationResponseObject, error) {
	view, err := createOnce(s.getUser(ctx), request.Body.ID, *request.Body, func(id uuid.UUID) (*applications.UserView, error) {
		return s.addApplication(principal.GetUser(ctx), id, *request.Body)
	})
	if err != nil {
		return nil, err
	}
	return memberapi.CreateApplication201JSONResponse(applications.ToMemberApplication(*view)), nil
}

func (s *store) addApplication(caller principal.User, id uuid.UUID, request memberapi.ApplicationRequest) (*applications.UserView, error) {
	content, err := applications.ParseContent(caller, request)
	if err != nil {
		return nil, err
	}
	user := s.usersByID[caller.ID]
	earlier := convert.MapSlice(user.applications, func(view *applications.UserView) applications.Application { return view.Application })
	if err := applications.CheckCanApply(caller, content, earlier); err != nil {
		return nil, err
	}
	association, err := s.findAssociation(content.AssociationID)
	if err != nil {
		return nil, applications.ErrAssociationUnknown
	}
	view := &applications.UserView{Application: applications.NewApplication(id, content, time.Now()), Association: association.buildSummary()}
	user.applications = append(user.applications, view)
	s.publishRecord(user, memberapi.ServerEventTypeApplicationChanged, id, applications.ToMemberApplication(*view))
	return view, nil
}

func (s *store) WithdrawApplication(ctx context.Context, request memberapi.WithdrawApplicationRequestObject) (memberapi.WithdrawApplicationResponseObject, error) {
	user := s.getUser(ctx)
	isRequested := func(view *applications.UserView) bool { return view.ID == request.ID }
	view, err := findItem(user.applications, isRequested)
	if err != nil {
		return nil, err
	}
	if err := applications.CheckWithdrawal(view.Application); err != nil {
		return nil, err
	}
	user.applications = slices.DeleteFunc(user.applications, isRequested)
	delete(user.creations, request.ID)
	s.publishChange(user, memberapi.ResourceApplications)
	return memberapi.WithdrawApplication204Response{}, nil
}
