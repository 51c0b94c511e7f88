package server

import (
	"kalitka/server/internal/applications"
	"kalitka/server/internal/associations"
	"kalitka/server/internal/auth"
	"kalitka/server/internal/billing"
	"kalitka/server/internal/files"
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/messages"
	"kalitka/server/internal/meters"
	"kalitka/server/internal/news"
	"kalitka/server/internal/recordsapi"
	"kalitka/server/internal/register"
	"kalitka/server/internal/votes"
)

// Embedded fields need distinct names.
type (
	applicationsMember  = applications.MemberHandlers
	applicationsRecords = applications.RecordsHandlers
	associationsMember  = associations.MemberHandlers
	associationsRecords = associations.RecordsHandlers
	authMember          = auth.MemberHandlers
	billingMember       = billing.MemberHandlers
	billingRecords      = billing.RecordsHandlers
	filesMember         = files.MemberHandlers
	filesRecords        = files.RecordsHandlers
	messagesMember      = messages.MemberHandlers
	messagesRecords     = messages.RecordsHandlers
	metersMember        = meters.MemberHandlers
	metersRecords       = meters.RecordsHandlers
	newsMember          = news.MemberHandlers
	newsRecords         = news.RecordsHandlers
	registerRecords     = register.RecordsHandlers
	votesMember         = votes.MemberHandlers
	votesRecords        = votes.RecordsHandlers
)

type memberHandlers struct {
	applicationsMember
	associationsMember
	authMember
	billingMember
	filesMember
	messagesMember
	metersMember
	newsMember
	votesMember
}

type recordsHandlers struct {
	applicationsRecords
	associationsRecords
	billingRecords
	filesRecords
	messagesRecords
	metersRecords
	newsRecords
	registerRecords
	votesRecords
}

func buildMemberHandlers(services services) memberapi.StrictServerInterface {
	return memberHandlers{
		applicationsMember: applicationsMember{Service: services.applications},
		associationsMember: associationsMember{Service: services.associations},
		authMember:         authMember{Service: services.auth},
		billingMember:      billingMember{Service: services.billing},
		filesMember:        filesMember{Service: services.files},
		messagesMember:     messagesMember{Service: services.messages},
		metersMember:       metersMember{Service: services.meters},
		newsMember:         newsMember{Service: services.news},
		votesMember:        votesMember{Service: services.votes},
	}
}

func buildRecordsHandlers(services services) recordsapi.StrictServerInterface {
	return recordsHandlers{
		applicationsRecords: applicationsRecords{Service: services.applications},
		associationsRecords: associationsRecords{Service: services.associations},
		billingRecords:      billingRecords{Service: services.billing},
		filesRecords:        filesRecords{Service: services.files},
		messagesRecords:     messagesRecords{Service: services.messages},
		metersRecords:       metersRecords{Service: services.meters},
		newsRecords:         newsRecords{Service: services.news},
		registerRecords:     registerRecords{Service: services.register},
		votesRecords:        votesRecords{Service: services.votes},
	}
}
