package fake

import (
	"net/http"

	"kalitka/server/dev/demo"
	"kalitka/server/internal/convert"
	"kalitka/server/internal/database"
	"kalitka/server/internal/files"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/principal"
	"kalitka/server/internal/votes"
)

func (s *seeder) addAccount(account demo.Account) error {
	user := s.store.addUser(account.Email, demo.Password, account.Locale)
	user.EmailConfirmed = true
	for _, submission := range account.Submissions {
		if err := s.addSubmission(user, submission); err != nil {
			return err
		}
	}
	for _, ballot := range account.Ballots {
		s.addBallot(user, ballot)
	}
	for _, thread := range account.Threads {
		s.addThread(user, thread)
	}
	if account.Application == nil {
		return nil
	}
	request := *account.Application
	request.AssociationID = &s.association.ID
	_, err := s.store.addApplication(principal.User{ID: user.ID}, database.NewID(), request)
	return err
}

func (s *seeder) addSubmission(user *user, submission demo.Submission) error {
	meter := s.meters[submission.MeterExternalID]
	reading := meter.buildReading(database.NewID(), convert.MustParseDecimal(submission.Value), submission.SubmittedAt, s.association.location)
	if decision := submission.Decision; decision != nil {
		reading.Status, reading.Reason = memberapi.ReadingStatus(decision.Status), decision.Reason
	}
	if submission.HasPhoto {
		photo, err := demo.DrawMeterPhoto(submission.Value)
		if err != nil {
			return err
		}
		reading.PhotoID = &s.addFile(user, photo).ID
	}
	meter.readings = append(meter.readings, reading)
	return nil
}

func (s *seeder) addBallot(user *user, record demo.Ballot) {
	vote := s.votes[record.VoteExternalID]
	ballot := votes.Ballot{ID: database.NewID(), VoteID: vote.ID, CastAt: record.CastAt}
	for index, choice := range record.Choices {
		ballot.Answers = append(ballot.Answers, memberapi.BallotAnswer{QuestionID: vote.Questions[index].ID, Choice: choice})
	}
	vote.ballots[user.member.ID] = &ballot
}

func (s *seeder) addThread(user *user, record demo.Thread) {
	added := &thread{id: database.NewID(), subject: record.Subject, readCount: len(record.Messages)}
	if record.IsLastUnread {
		added.readCount--
	}
	for _, source := range record.Messages {
		message := memberapi.Message{ID: database.NewID(), ThreadID: added.id, Author: source.Author, Text: source.Text, CreatedAt: source.CreatedAt}
		if source.Attachment != nil {
			message.Attachment = s.addFile(user, *source.Attachment)
		}
		added.messages = append(added.messages, message)
	}
	user.threads = append(user.threads, added)
}

func (s *seeder) addFile(user *user, file demo.File) *memberapi.Upload {
	upload := files.Upload{Name: file.Name, ContentType: http.DetectContentType(file.Content), SizeBytes: int64(len(file.Content))}
	return new(s.store.addUpload(user, upload, file.Content))
}
