package demo

import (
	"context"
	"crypto/sha256"
	"fmt"
	"net/http"
	"time"

	"kalitka/server/dev/apiclient"
	"kalitka/server/internal/associations"
	"kalitka/server/internal/audit"
	"kalitka/server/internal/convert"
	"kalitka/server/internal/recordsapi"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// loadedAction is the audit entry that marks an association as completely loaded.
const loadedAction = "demo.loaded"

// Load stores the demo records once, through the APIs of the server that listens at baseURL.
// Every step is idempotent, so an association whose load was interrupted is simply loaded again.
func Load(ctx context.Context, db *gorm.DB, baseURL string) error {
	var group errgroup.Group
	for _, association := range BuildAssociations(time.Now()) {
		loader := loader{
			db: db.WithContext(ctx), association: association,
			board: apiclient.Client{BaseURL: baseURL, Token: association.GetAPIKey()},
		}
		group.Go(func() error {
			if err := loader.loadOnce(ctx); err != nil {
				return fmt.Errorf("load association %q: %w", association.Slug, err)
			}
			return nil
		})
	}
	return group.Wait()
}

// loader loads one association. It writes to db only what no API offers, such as a past date.
type loader struct {
	db          *gorm.DB
	association Association
	board       apiclient.Client
}

func (l loader) loadOnce(ctx context.Context) error {
	var markerCount int64
	err := l.db.Table("audit_entries").Where("association_id = ? AND action = ?", l.association.GetID(), loadedAction).Count(&markerCount).Error
	if err != nil || markerCount > 0 {
		return err
	}
	if err := l.createAssociation(); err != nil {
		return err
	}
	if err := l.putRecords(ctx); err != nil {
		return err
	}
	// Accounts come after the records, so that nobody is mailed about them.
	for _, account := range l.association.Accounts {
		if err := l.loadAccount(ctx, account); err != nil {
			return fmt.Errorf("load account %s: %w", account.Email, err)
		}
	}
	if err := apiclient.PutBatch(ctx, l.board, "votes", l.association.Votes...); err != nil {
		return err
	}
	return audit.Write(l.db, l.association.GetID(), loadedAction, struct{}{})
}

// createAssociation inserts the row itself, because associations.Service issues only random keys.
func (l loader) createAssociation() error {
	keyHash := sha256.Sum256([]byte(l.association.GetAPIKey()))
	details := l.association.Details
	return l.db.Clauses(clause.OnConflict{DoNothing: true}).Create(&associations.Association{
		ID: l.association.GetID(), APIKeyHash: keyHash[:],
		Details: associations.Details{Name: details.Name, Region: details.Region, TimeZone: details.TimeZone},
	}).Error
}

func (l loader) putRecords(ctx context.Context) error {
	records := l.association
	return runSteps(
		func() error { return l.board.Call(ctx, http.MethodPut, "/records/association", records.Details, nil) },
		func() error { return apiclient.PutBatch(ctx, l.board, "plots", records.Plots...) },
		func() error { return apiclient.PutBatch(ctx, l.board, "members", records.Members...) },
		func() error { return apiclient.PutBatch(ctx, l.board, "accruals", records.Accruals...) },
		func() error { return apiclient.PutBatch(ctx, l.board, "payments", records.Payments...) },
		func() error { return apiclient.PutBatch(ctx, l.board, "documents", records.Documents...) },
		func() error { return apiclient.PutBatch(ctx, l.board, "meters", records.Meters...) },
		func() error { return apiclient.PutBatch(ctx, l.board, "readings", records.Readings...) },
		func() error { return apiclient.PutBatch(ctx, l.board, "news", records.News...) },
		func() error {
			return apiclient.PutBatch(ctx, l.board, "votes", convert.MapSlice(records.Votes, keepVoteOpen)...)
		},
		func() error {
			return l.db.Exec("UPDATE associations SET about_updated_at = ? WHERE id = ?", records.AboutUpdatedAt, records.GetID()).Error
		},
	)
}

// keepVoteOpen returns a closed vote as an open one, so that the accounts can cast their ballots first.
func keepVoteOpen(vote recordsapi.VoteRecord) recordsapi.VoteRecord {
	if vote.Status == recordsapi.VoteStatusClosed {
		vote.Status, vote.ClosesAt = recordsapi.VoteStatusOpen, time.Now().AddDate(1, 0, 0)
	}
	return vote
}

func (l loader) selectRecord(table, externalID string) *gorm.DB {
	return l.db.Table(table).Where("association_id = ? AND external_id = ?", l.association.GetID(), externalID)
}

// runSteps stops at the first step that fails.
func runSteps(steps ...func() error) error {
	for _, step := range steps {
		if err := step(); err != nil {
			return err
		}
	}
	return nil
}
