package demo

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"kalitka/server/dev/apiclient"
	"kalitka/server/internal/clock"
	"kalitka/server/internal/database"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/recordsapi"
	"kalitka/server/internal/votes"

	"github.com/google/uuid"
)

// accountLoader acts as one person through the member API, and then moves each record to its own date.
type accountLoader struct {
	loader
	account Account
	member  apiclient.Client
}

func (l loader) loadAccount(ctx context.Context, account Account) error {
	member := apiclient.Client{BaseURL: l.board.BaseURL, AcceptLanguage: string(account.Locale)}
	var session memberapi.Session
	if err := member.Call(ctx, http.MethodPost, "/auth/signup", memberapi.SignUpRequest{Email: account.Email, Password: Password}, &session); err != nil {
		return err
	}
	member.Token = session.Token
	a := accountLoader{loader: l, account: account, member: member}
	return runSteps(
		// Notifications are off meanwhile, so that the board's replies send no mail.
		func() error { return a.updateUser("email_confirmed = true, notifications_enabled = false") },
		func() error { return a.sendApplication(ctx) },
		func() error { return a.sendSubmissions(ctx) },
		func() error { return a.castBallots(ctx) },
		func() error { return a.sendThreads(ctx) },
		func() error { return a.updateUser("notifications_enabled = true") },
	)
}

func (a accountLoader) updateUser(assignments string) error {
	return a.db.Exec("UPDATE users SET "+assignments+" WHERE email = ?", a.account.Email).Error
}

// resetRows returns fixed IDs for the account's rowCount rows in table, and deletes the rows that an
// interrupted load left under them. A repeat would conflict with those, because it uploads files anew.
func (a accountLoader) resetRows(table string, rowCount int) ([]uuid.UUID, error) {
	ids := make([]uuid.UUID, rowCount)
	for index := range ids {
		ids[index] = deriveID(fmt.Sprintf("%s/%s/%d", a.account.Email, table, index))
	}
	return ids, a.db.Exec("DELETE FROM "+table+" WHERE id = ANY(?)", database.ToArray(ids)).Error
}

func (a accountLoader) sendApplication(ctx context.Context) error {
	if a.account.Application == nil {
		return nil
	}
	request := *a.account.Application
	request.ID, request.AssociationID = new(deriveID(a.account.Email+"/application")), new(a.association.GetID())
	return a.member.Call(ctx, http.MethodPost, "/applications", request, nil)
}

func (a accountLoader) sendSubmissions(ctx context.Context) error {
	ids, err := a.resetRows("readings", len(a.account.Submissions))
	if err != nil {
		return err
	}
	for index, submission := range a.account.Submissions {
		if err := a.sendSubmission(ctx, ids[index], submission); err != nil {
			return err
		}
	}
	return nil
}

func (a accountLoader) sendSubmission(ctx context.Context, id uuid.UUID, submission Submission) error {
	var meter struct{ ID uuid.UUID }
	if err := a.selectRecord("meters", submission.MeterExternalID).Take(&meter).Error; err != nil {
		return fmt.Errorf("load meter %q: %w", submission.MeterExternalID, err)
	}
	request := memberapi.ReadingRequest{ID: &id, MeterID: meter.ID, Value: submission.Value}
	if submission.HasPhoto {
		photo, err := DrawMeterPhoto(submission.Value)
		if err != nil {
			return err
		}
		if request.PhotoID, err = uploadFile(ctx, a.member, "/uploads", &photo); err != nil {
			return err
		}
	}
	if err := a.member.Call(ctx, http.MethodPost, "/readings", request, nil); err != nil {
		return err
	}
	date := clock.GetDate(submission.SubmittedAt, submission.SubmittedAt.Location())
	err := a.db.Exec("UPDATE readings SET date = ?, submitted_at = ? WHERE id = ?", date, submission.SubmittedAt, id).Error
	if err != nil || submission.Decision == nil {
		return err
	}
	return a.board.Call(ctx, http.MethodPost, "/records/readings/"+id.String()+"/decision", submission.Decision, nil)
}

func (a accountLoader) castBallots(ctx context.Context) error {
	for _, ballot := range a.account.Ballots {
		var vote votes.Vote
		if err := a.selectRecord("votes", ballot.VoteExternalID).Take(&vote).Error; err != nil {
			return fmt.Errorf("load vote %q: %w", ballot.VoteExternalID, err)
		}
		request := memberapi.BallotRequest{VoteID: vote.ID}
		for index, choice := range ballot.Choices {
			request.Answers = append(request.Answers, memberapi.BallotAnswer{QuestionID: vote.Questions[index].ID, Choice: choice})
		}
		var created memberapi.Ballot
		if err := a.member.Call(ctx, http.MethodPost, "/ballots", request, &created); err != nil {
			return err
		}
		if err := a.db.Exec("UPDATE ballots SET cast_at = ? WHERE id = ?", ballot.CastAt, created.ID).Error; err != nil {
			return err
		}
	}
	return nil
}

func (a accountLoader) sendThreads(ctx context.Context) error {
	ids, err := a.resetRows("threads", len(a.account.Threads))
	if err != nil {
		return err
	}
	for index, thread := range a.account.Threads {
		if err := a.sendThread(ctx, ids[index], thread); err != nil {
			return fmt.Errorf("send thread %q: %w", thread.Subject, err)
		}
	}
	return nil
}

func (a accountLoader) sendThread(ctx context.Context, id uuid.UUID, thread Thread) error {
	messageIDs, times := make([]uuid.UUID, len(thread.Messages)), make([]time.Time, len(thread.Messages))
	for index, message := range thread.Messages {
		var err error
		if index == 0 {
			messageIDs[index], err = a.createThread(ctx, id, thread.Subject, message)
		} else {
			messageIDs[index], err = a.sendMessage(ctx, id, message)
		}
		if err != nil {
			return err
		}
		times[index] = message.CreatedAt
	}
	lastIndex := len(messageIDs) - 1
	lastReadIndex := lastIndex
	if thread.IsLastUnread {
		lastReadIndex--
	}
	path := "/threads/" + id.String() + "/read"
	return runSteps(
		func() error {
			return a.member.Call(ctx, http.MethodPost, path, memberapi.ThreadReadRequest{LastMessageID: &messageIDs[lastReadIndex]}, nil)
		},
		func() error {
			return a.board.Call(ctx, http.MethodPost, "/records"+path, recordsapi.ThreadReadRequest{LastMessageID: messageIDs[lastIndex]}, nil)
		},
		func() error {
			return a.db.Exec(`
				WITH moved AS (
					UPDATE messages SET created_at = past.created_at
					FROM unnest(?::uuid[], ?::timestamptz[]) AS past (id, created_at) WHERE messages.id = past.id
				)
				UPDATE threads SET updated_at = ? WHERE id = ?`,
				database.ToArray(messageIDs), database.ToArray(times), times[lastIndex], id).Error
		},
	)
}

// createThread returns the ID of the thread's first message.
func (a accountLoader) createThread(ctx context.Context, id uuid.UUID, subject string, message Message) (uuid.UUID, error) {
	attachmentID, err := uploadFile(ctx, a.member, "/uploads", message.Attachment)
	if err != nil {
		return uuid.Nil, err
	}
	var created memberapi.Thread
	err = a.member.Call(ctx, http.MethodPost, "/threads", memberapi.ThreadRequest{ID: &id, Subject: subject, Text: message.Text, AttachmentID: attachmentID}, &created)
	return created.LastMessage.ID, err
}

func (a accountLoader) sendMessage(ctx context.Context, threadID uuid.UUID, message Message) (uuid.UUID, error) {
	id := database.NewID()
	if message.Author == memberapi.MessageAuthorBoard {
		attachmentID, err := uploadFile(ctx, a.board, "/records/uploads", message.Attachment)
		if err != nil {
			return uuid.Nil, err
		}
		request := recordsapi.ReplyRequest{ID: &id, Text: &message.Text, AttachmentID: attachmentID}
		return id, a.board.Call(ctx, http.MethodPost, "/records/threads/"+threadID.String()+"/messages", request, nil)
	}
	attachmentID, err := uploadFile(ctx, a.member, "/uploads", message.Attachment)
	if err != nil {
		return uuid.Nil, err
	}
	request := memberapi.MessageRequest{ID: &id, ThreadID: threadID, Text: &message.Text, AttachmentID: attachmentID}
	return id, a.member.Call(ctx, http.MethodPost, "/messages", request, nil)
}

// uploadFile returns nil for a nil file.
func uploadFile(ctx context.Context, client apiclient.Client, path string, file *File) (*uuid.UUID, error) {
	if file == nil {
		return nil, nil
	}
	upload, err := client.UploadFile(ctx, path, file.Name, file.Content)
	return &upload.ID, err
}
