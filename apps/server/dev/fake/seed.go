package fake

import (
	"fmt"
	"time"

	"kalitka/server/dev/demo"
	"kalitka/server/internal/associations"
	"kalitka/server/internal/billing"
	"kalitka/server/internal/clock"
	"kalitka/server/internal/convert"
	"kalitka/server/internal/database"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/meters"
	"kalitka/server/internal/news"
	"kalitka/server/internal/recordsapi"
	"kalitka/server/internal/register"
)

// seeder adds one demo association to a store. Its maps are keyed by external ID.
type seeder struct {
	store       *store
	association *association
	plots       map[string]*plot
	meters      map[string]*meter
	votes       map[string]*vote
}

func buildStore(now time.Time) (*store, error) {
	built := newStore()
	for _, records := range demo.BuildAssociations(now) {
		seeder := &seeder{store: built, plots: map[string]*plot{}, meters: map[string]*meter{}, votes: map[string]*vote{}}
		if err := seeder.addAssociation(records); err != nil {
			return nil, fmt.Errorf("seed association %q: %w", records.Slug, err)
		}
	}
	return built, nil
}

func (s *seeder) addAssociation(records demo.Association) error {
	location, err := clock.LoadLocation(records.Details.TimeZone)
	if err != nil {
		return err
	}
	s.association = &association{location: location, Association: associations.Association{
		ID: records.GetID(), Details: associations.BuildDetails(records.Details), AboutUpdatedAt: records.AboutUpdatedAt,
	}}
	s.store.associations = append(s.store.associations, s.association)
	s.addRegister(records)
	s.addLedger(records)
	s.addMeters(records)
	s.association.news = convert.MapSlice(records.News, func(item recordsapi.NewsItemRecord) news.Item { return news.BuildItem(newRecord(), item) })
	for _, record := range records.Votes {
		if s.votes[record.ExternalID], err = s.association.addVote(record); err != nil {
			return fmt.Errorf("add vote %q: %w", record.ExternalID, err)
		}
	}
	for _, account := range records.Accounts {
		if err := s.addAccount(account); err != nil {
			return fmt.Errorf("add account %s: %w", account.Email, err)
		}
	}
	return nil
}

func (s *seeder) addRegister(records demo.Association) {
	for _, record := range records.Plots {
		s.plots[record.ExternalID] = &plot{id: database.NewID(), number: record.Number, areaM2: record.AreaM2}
	}
	for _, record := range records.Members {
		member := s.association.addMember(register.Member{
			Record: newRecord(), Email: record.Email, FullName: record.FullName, CanVote: convert.GetOrDefault(record.CanVote, true),
		})
		for _, externalID := range record.PlotExternalIds {
			member.addPlot(s.plots[externalID])
		}
	}
	for _, record := range records.Documents {
		plot := s.plots[record.PlotExternalID]
		plot.documents = append(plot.documents, memberapi.PaperDocument{
			ID: database.NewID(), Title: record.Title, Received: record.ReceivedAt != nil, ReceivedAt: record.ReceivedAt,
		})
	}
}

func (s *seeder) addLedger(records demo.Association) {
	accruals := map[string]*billing.Breakdown{}
	for _, record := range records.Accruals {
		accruals[record.ExternalID] = s.plots[record.PlotExternalID].addAccrual(record)
	}
	for _, record := range records.Payments {
		plot := s.plots[record.PlotExternalID]
		payment := memberapi.Payment{ID: database.NewID(), PlotID: plot.id, Date: record.Date, AmountKop: record.AmountKop, Source: record.Source}
		plot.payments = append(plot.payments, payment)
		for _, allocation := range convert.GetOrDefault(record.Allocations, nil) {
			breakdown := accruals[allocation.AccrualExternalID]
			breakdown.Allocations = append(breakdown.Allocations, memberapi.Allocation{
				PaymentID: payment.ID, Date: payment.Date, Source: payment.Source, AmountKop: allocation.AmountKop,
			})
			updateAccrualBalance(breakdown)
		}
	}
}

func (s *seeder) addMeters(records demo.Association) {
	for _, record := range records.Meters {
		plot := s.plots[record.PlotExternalID]
		added := &meter{Meter: meters.Meter{
			Record: newRecord(), PlotID: plot.id, Type: memberapi.MeterType(record.Type),
			Serial: record.Serial, Archived: convert.GetOrDefault(record.Archived, false),
		}}
		plot.meters, s.meters[record.ExternalID] = append(plot.meters, added), added
	}
	for _, record := range records.Readings {
		meter := s.meters[record.MeterExternalID]
		meter.readings = append(meter.readings, meters.Reading{ID: database.NewID(), Measurement: meters.Measurement{
			MeterID: meter.ID, Value: convert.MustParseDecimal(record.Value), Date: record.Date.Time, Status: memberapi.ReadingStatusAccepted, SubmittedAt: time.Now(),
		}})
	}
}
