package fake

import (
	"context"
	"fmt"
	"maps"
	"math/rand/v2"
	"slices"
	"strings"
	"time"

	"kalitka/server/internal/applications"
	"kalitka/server/internal/billing"
	"kalitka/server/internal/clock"
	"kalitka/server/internal/convert"
	"kalitka/server/internal/database"
	"kalitka/server/internal/i18n"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/principal"
	"kalitka/server/internal/recordsapi"
	"kalitka/server/internal/register"

	"github.com/google/uuid"
)

const boardVoteExternalID = "timer"

// boardText is what the board writes to a member.
type boardText struct{ reply, accrualItem, voteTitle string }

var boardTexts = map[i18n.Locale]boardText{
	i18n.English: {"Thank you. The board will discuss this on Saturday.", "Waste collection", "Repaint the main gate"},
	i18n.Russian: {"Спасибо. Правление обсудит это в субботу.", "Вывоз мусора", "Покраска главных ворот"},
}

// runBoard takes one action each interval, in rotation, until ctx ends. It acts only for connected
// users, so that a demo account keeps its starting state until somebody opens it.
func (s *store) runBoard(ctx context.Context, interval time.Duration) {
	actions := []func(users []*user) error{s.approveUsers, s.replyToThreads, s.postAccruals, s.advanceVotes}
	ticks := time.Tick(interval)
	for tickCount := 0; ; tickCount++ {
		select {
		case <-ctx.Done():
			return
		case <-ticks:
		}
		s.mutex.Lock()
		if err := actions[tickCount%len(actions)](s.listConnectedUsers()); err != nil {
			logger.Error("run board action", "error", err)
		}
		s.mutex.Unlock()
	}
}

func (s *store) listConnectedUsers() []*user {
	userIDs := s.hub.SelectConnected(slices.Collect(maps.Keys(s.usersByID)))
	return convert.MapSlice(userIDs, func(id uuid.UUID) *user { return s.usersByID[id] })
}

// approveUsers confirms addresses, as the mailed link would, and approves pending applications.
func (s *store) approveUsers(users []*user) error {
	for _, user := range users {
		if !user.EmailConfirmed {
			user.EmailConfirmed = true
			s.publishChange(user, memberapi.ResourceMe)
		}
		for _, application := range user.applications {
			if application.Status != memberapi.ApplicationStatusPending {
				continue
			}
			if err := s.approveApplication(user, application); err != nil {
				return err
			}
		}
	}
	return nil
}

// approveApplication gives the user new plots without records, so that no plot gets a second owner.
func (s *store) approveApplication(user *user, application *applications.UserView) error {
	association, err := s.findAssociation(application.Association.ID)
	if err != nil {
		return fmt.Errorf("find association %s: %w", application.Association.ID, err)
	}
	if user.member == nil {
		user.member = association.addMember(register.Member{Record: newRecord(), Email: &user.Email, FullName: *application.FullName, CanVote: true})
	}
	for number := range strings.SplitSeq(application.PlotNumbers, ",") {
		user.member.addPlot(&plot{id: database.NewID(), number: strings.TrimSpace(number), areaM2: "600"})
	}
	application.Status, application.DecidedAt = memberapi.ApplicationStatusApproved, new(time.Now())
	s.publishChange(user, memberapi.ResourceMe)
	s.publishChange(user, memberapi.ResourcePlots)
	s.publishRecord(user, memberapi.ServerEventTypeApplicationChanged, application.ID, applications.ToMemberApplication(*application))
	return nil
}

// replyToThreads answers each thread that ends with the member's message.
func (s *store) replyToThreads(users []*user) error {
	for _, user := range users {
		for _, thread := range user.threads {
			if thread.buildView().LastMessage.Author == memberapi.MessageAuthorMember {
				s.addMessage(user, thread, memberapi.Message{ID: database.NewID(), Author: memberapi.MessageAuthorBoard, Text: boardTexts[user.Locale].reply})
			}
		}
	}
	return nil
}

// postAccruals charges each member's first plot, and withdraws the charge of the previous round.
func (s *store) postAccruals(users []*user) error {
	for _, user := range users {
		if user.member == nil {
			continue
		}
		plot, today := user.member.plots[0], clock.GetDate(time.Now(), user.member.association.location)
		item := boardTexts[user.Locale].accrualItem
		plot.accruals = slices.DeleteFunc(plot.accruals, func(accrual *billing.Breakdown) bool { return accrual.ID == plot.boardAccrualID })
		accrual := billing.ToAPIAccrual(plot.addAccrual(recordsapi.AccrualRecord{
			Item: item, FormulaText: item, AmountKop: 100_00 * (1 + rand.Int64N(9)),
			Period: convert.ToDate(today), DueDate: convert.ToDate(today.AddDate(0, 0, 14)),
		}).AccrualBalance)
		plot.boardAccrualID = accrual.ID
		s.publishChange(user, memberapi.ResourceAccruals)
		s.publishRecord(user, memberapi.ServerEventTypeAccrualCreated, accrual.ID, accrual)
	}
	return nil
}

// advanceVotes advances the timer's vote once in each association.
func (s *store) advanceVotes(users []*user) error {
	changedVotes := map[*association]*vote{}
	for _, user := range users {
		if user.member == nil {
			continue
		}
		association := user.member.association
		if changedVotes[association] == nil {
			changed, err := association.advanceVote(boardTexts[user.Locale].voteTitle)
			if err != nil {
				return err
			}
			changedVotes[association] = changed
		}
		s.publishChange(user, memberapi.ResourceVotes)
		s.publishRecord(user, memberapi.ServerEventTypeVoteChanged, changedVotes[association].ID, changedVotes[association].buildView(principal.User{}))
	}
	return nil
}

// advanceVote closes the timer's vote if it is open, and otherwise replaces it with a new one.
func (a *association) advanceVote(title string) (*vote, error) {
	now := time.Now()
	isBoardVote := func(candidate *vote) bool { return candidate.ExternalID == boardVoteExternalID }
	if current, err := findItem(a.votes, isBoardVote); err == nil && !current.HasEnded(now) {
		current.ClosesAt = now
		return current, nil
	}
	a.votes = slices.DeleteFunc(a.votes, isBoardVote)
	return a.addVote(recordsapi.VoteRecord{
		ExternalID: boardVoteExternalID, Title: title, Status: recordsapi.VoteStatusOpen, OpensAt: now, ClosesAt: now.AddDate(0, 0, 7),
		QuorumPct: 50, EligibleCount: len(a.members), Questions: []recordsapi.VoteQuestionRecord{{ExternalID: "1", Text: title}},
	})
}
