package server_test

import (
	"net/http"
	"strings"

	"kalitka/server/internal/apitest"

	"github.com/google/uuid"
)

type role int

const (
	roleMember role = iota
	roleApplicant
	roleBoard
	rolePublic
)

// accessRule describes one operation, with a request that its rightful caller may make.
// It restates the OpenAPI files on purpose, so that a mistake in them fails a test.
type accessRule struct {
	// operation is "METHOD /path", as the OpenAPI file writes it.
	operation string
	// role is the least that a caller needs.
	role role
	// id replaces the path's {id}.
	id    uuid.UUID
	query string
	body  any
	// outsiderStatus answers a caller with the role but without a right to the owner's records.
	// It is zero if the operation cannot name or return them.
	outsiderStatus int
	// listedID is in the rightful caller's response, and in no outsider's.
	listedID uuid.UUID
	// isShared marks records that every member of the association reaches.
	isShared bool
}

func (r accessRule) send(client *apitest.Client, records recordSet) apitest.Response {
	method, path, _ := strings.Cut(r.operation, " ")
	path = strings.NewReplacer("{id}", r.id.String(), "{externalId}", records.externalID).Replace(path)
	return client.Send(method, path+r.query, r.body)
}

func buildMemberRules(records recordSet) []accessRule {
	const ok, notFound = http.StatusOK, http.StatusNotFound
	return []accessRule{
		{operation: "POST /auth/signup", role: rolePublic},
		{operation: "POST /auth/signin", role: rolePublic},
		{operation: "POST /auth/reset", role: rolePublic},
		{operation: "POST /auth/confirmation", role: roleApplicant},
		{operation: "POST /auth/signout", role: roleApplicant},
		{operation: "GET /me", role: roleApplicant},
		{operation: "PATCH /me", role: roleApplicant, body: object{"locale": "ru"}},
		{operation: "DELETE /me", role: roleApplicant, body: object{"password": apitest.Password}},
		{operation: "GET /associations", role: roleApplicant, query: "?q=birch"},
		{operation: "GET /applications", role: roleApplicant, outsiderStatus: ok, listedID: records.applicationID},
		{operation: "POST /applications", role: roleApplicant},
		{operation: "DELETE /applications/{id}", role: roleApplicant, id: records.withdrawableApplicationID, outsiderStatus: notFound},
		{operation: "GET /plots", outsiderStatus: ok, listedID: records.plotID},
		{operation: "GET /accruals", query: "?plotId=" + records.plotID.String(), outsiderStatus: notFound, listedID: records.accrualID},
		{operation: "GET /accruals/{id}/breakdown", id: records.accrualID, outsiderStatus: notFound},
		{operation: "GET /payments", outsiderStatus: ok, listedID: records.paymentID},
		{operation: "GET /payments", query: "?plotId=" + records.plotID.String(), outsiderStatus: notFound, listedID: records.paymentID},
		{operation: "GET /meters", outsiderStatus: ok, listedID: records.meterID},
		{operation: "GET /readings", query: "?meterId=" + records.meterID.String(), outsiderStatus: notFound, listedID: records.readingID},
		{operation: "POST /readings", body: object{"meterId": records.meterID, "value": "120"}, outsiderStatus: notFound},
		{operation: "GET /votes", outsiderStatus: ok, listedID: records.voteID, isShared: true},
		{operation: "GET /votes", outsiderStatus: ok, listedID: records.ballotID},
		{operation: "GET /votes/{id}", id: records.voteID, outsiderStatus: notFound, isShared: true},
		{operation: "POST /ballots", body: records.buildBallot(), outsiderStatus: notFound, isShared: true},
		{operation: "GET /news", outsiderStatus: ok, listedID: records.newsID, isShared: true},
		{operation: "GET /news/{id}", id: records.newsID, outsiderStatus: notFound, isShared: true},
		{operation: "GET /threads", outsiderStatus: ok, listedID: records.threadID},
		{operation: "POST /threads", body: object{"subject": "Road", "text": "See", "attachmentId": records.uploadID}, outsiderStatus: notFound},
		{operation: "GET /threads/{id}", id: records.threadID, outsiderStatus: notFound},
		{operation: "POST /threads/{id}/read", id: records.threadID, outsiderStatus: notFound},
		{operation: "GET /messages", query: "?threadId=" + records.threadID.String(), outsiderStatus: notFound, listedID: records.messageID},
		{operation: "POST /messages", body: object{"threadId": records.threadID, "text": "Any news?"}, outsiderStatus: notFound},
		{operation: "POST /uploads"},
		{operation: "GET /uploads/{id}/url", id: records.uploadID, outsiderStatus: notFound},
	}
}

// buildRecordsRules lists deletions last, dependent records first, so that the rules can run in order.
func buildRecordsRules(records recordSet) []accessRule {
	const ok, notFound, invalid = http.StatusOK, http.StatusNotFound, http.StatusUnprocessableEntity
	id := records.externalID
	buildBatch := func(item object) object { return object{"items": []object{item}} }
	rejection := object{"status": "rejected", "reason": "Not confirmed"}
	rules := []accessRule{
		{operation: "PUT /records/association", body: object{"name": "Dawn", "region": "Tula", "timeZone": "Europe/Moscow"}, outsiderStatus: http.StatusNoContent},
		// An outsider's item is stored in its own association, unless it refers to the owner's records.
		{operation: "PUT /records/plots", body: buildBatch(object{"externalId": id, "number": "99", "areaM2": "1"}), outsiderStatus: ok},
		{operation: "PUT /records/news", body: buildBatch(apitest.Merge(buildNews(id), object{"title": "Changed"})), outsiderStatus: ok},
		{operation: "PUT /records/votes", body: buildBatch(buildVote(id, object{"status": "closed"})), outsiderStatus: ok},
		{operation: "PUT /records/members", body: buildBatch(object{"externalId": id, "fullName": "Boris", "plotExternalIds": []string{id}}), outsiderStatus: invalid},
		{operation: "PUT /records/accruals", body: buildBatch(apitest.BuildAccrual(id, id, 2000)), outsiderStatus: invalid},
		{operation: "PUT /records/payments", body: buildBatch(apitest.BuildPayment(id, id, 500, nil)), outsiderStatus: invalid},
		{operation: "PUT /records/documents", body: buildBatch(buildDocument(id, id)), outsiderStatus: invalid},
		{operation: "PUT /records/meters", body: buildBatch(apitest.BuildMeter(id, id)), outsiderStatus: invalid},
		{operation: "PUT /records/readings", body: buildBatch(apitest.BuildReading(id, id, "90", "2026-12-01")), outsiderStatus: invalid},
		{operation: "GET /records/readings", outsiderStatus: ok, listedID: records.readingID},
		{operation: "POST /records/readings/{id}/decision", id: records.readingID, body: rejection, outsiderStatus: notFound},
		{operation: "GET /records/applications", outsiderStatus: ok, listedID: records.applicationID},
		{operation: "POST /records/applications/{id}/decision", id: records.applicationID, body: rejection, outsiderStatus: notFound},
		{operation: "GET /records/votes/{externalId}/ballots", outsiderStatus: notFound},
		{operation: "GET /records/threads", outsiderStatus: ok, listedID: records.threadID},
		{operation: "GET /records/threads/{id}/messages", id: records.threadID, outsiderStatus: notFound, listedID: records.messageID},
		{operation: "POST /records/threads/{id}/messages", id: records.threadID, body: object{"text": "In May"}, outsiderStatus: notFound},
		{operation: "POST /records/threads/{id}/read", id: records.threadID, body: object{"lastMessageId": records.messageID}, outsiderStatus: notFound},
		{operation: "POST /records/uploads"},
		{operation: "GET /records/uploads/{id}/url", id: records.uploadID, outsiderStatus: notFound},
	}
	for _, kind := range []string{"payments", "accruals", "documents", "readings", "meters", "news", "votes", "members", "plots"} {
		rules = append(rules, accessRule{operation: "DELETE /records/" + kind + "/{externalId}", outsiderStatus: notFound})
	}
	for index := range rules {
		rules[index].role = roleBoard
	}
	return rules
}
