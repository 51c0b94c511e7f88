package server_test

import (
	"fmt"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"kalitka/server/api"
	"kalitka/server/internal/apitest"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

var refusalStatuses = []int{http.StatusUnauthorized, http.StatusForbidden, http.StatusNotFound}

func buildRules(records recordSet) []accessRule {
	return slices.Concat(buildMemberRules(records), buildRecordsRules(records))
}

// listOperations returns "METHOD /path" for every operation of both OpenAPI files.
func listOperations() []string {
	var operations []string
	for _, spec := range []*openapi3.T{api.GetMemberSpec(), api.GetRecordsSpec()} {
		for path, pathItem := range spec.Paths.Map() {
			for method := range pathItem.Operations() {
				operations = append(operations, method+" "+path)
			}
		}
	}
	return operations
}

func (s seededAssociation) getRightfulCaller(rule accessRule) *apitest.Client {
	if rule.role == roleBoard {
		return s.board.Client
	}
	return s.owner
}

// readEverything returns the rightful callers' response to every read.
func (s seededAssociation) readEverything(records recordSet) map[string]string {
	bodies := map[string]string{}
	for _, rule := range buildRules(records) {
		// The search is not confined to one association.
		if strings.HasPrefix(rule.operation, http.MethodGet) && rule.operation != "GET /associations" {
			bodies[rule.operation+rule.query] = string(rule.send(s.getRightfulCaller(rule), records).Body)
		}
	}
	return bodies
}

func TestAccess_EveryOperationHasRule(t *testing.T) {
	hasRule := map[string]bool{}
	for _, rule := range buildRules(recordSet{}) {
		hasRule[rule.operation] = true
	}

	assert.ElementsMatch(t, listOperations(), slices.Collect(maps.Keys(hasRule)))
}

func TestAccess_RequiresCredentialOfSameAPI(t *testing.T) {
	seeded := createAssociation(t)
	records := seeded.addRecordSet(1)

	for _, rule := range buildRules(records) {
		otherAPIClient := seeded.board.Client
		if rule.role == roleBoard {
			otherAPIClient = seeded.owner
		}
		for name, client := range map[string]*apitest.Client{"no credential": seeded.server.NewClient(""), "the other API's credential": otherAPIClient} {
			isRefused := rule.send(client, records).Status == http.StatusUnauthorized

			assert.Equal(t, rule.role != rolePublic, isRefused, "%s with %s", rule.operation, name)
		}
	}
}

func TestAccess_ConfinesApplicant(t *testing.T) {
	seeded := createAssociation(t)
	records := seeded.addRecordSet(1)

	for index, rule := range buildMemberRules(records) {
		// Some operations end the session or the account.
		status := rule.send(seeded.server.SignUp(fmt.Sprintf("applicant%d@example.com", index)), records).Status

		switch {
		case rule.role == roleMember:
			assert.Equal(t, http.StatusForbidden, status, rule.operation)
		case rule.outsiderStatus != 0:
			assert.Equal(t, rule.outsiderStatus, status, rule.operation)
		default:
			assert.NotContains(t, refusalStatuses, status, rule.operation)
		}
	}
}

func TestAccess_OutsidersNeitherReadNorChangeRecords(t *testing.T) {
	seeded := createAssociation(t)
	records := seeded.addRecordSet(1)
	neighbour := seeded.board.AddMember("boris@example.com", "50")
	otherAssociationMember := seeded.server.CreateBoard().AddMember("vera@example.com", records.externalID)
	expected := seeded.readEverything(records)

	for _, rule := range buildRules(records) {
		var outsiders map[string]*apitest.Client
		switch {
		case rule.outsiderStatus == 0:
		case rule.role == roleBoard:
			// A new board each time owns nothing that an earlier rule has stored.
			outsiders = map[string]*apitest.Client{"another board": seeded.server.CreateBoard().Client}
		case rule.isShared:
			outsiders = map[string]*apitest.Client{"another association's member": otherAssociationMember}
		default:
			outsiders = map[string]*apitest.Client{"another association's member": otherAssociationMember, "another member": neighbour}
		}
		for name, outsider := range outsiders {
			response := rule.send(outsider, records)

			assert.Equal(t, rule.outsiderStatus, response.Status, "%s by %s: %s", rule.operation, name, response.Body)
			assert.NotContains(t, string(response.Body), rule.listedID.String(), "%s by %s", rule.operation, name)
		}
	}
	assert.Equal(t, expected, seeded.readEverything(records))
}

// This shows that the outsiders' refusals come from the caller, and not from a mistake in a rule's request.
func TestAccess_AdmitsRightfulCaller(t *testing.T) {
	for name, buildAPIRules := range map[string]func(recordSet) []accessRule{"member API": buildMemberRules, "records API": buildRecordsRules} {
		t.Run(name, func(t *testing.T) {
			seeded := createAssociation(t)
			records := seeded.addRecordSet(1)

			for _, rule := range buildAPIRules(records) {
				if rule.outsiderStatus == 0 {
					continue
				}
				response := rule.send(seeded.getRightfulCaller(rule), records)

				isInUse := strings.HasPrefix(rule.operation, http.MethodDelete) && response.Status == http.StatusConflict
				assert.True(t, response.Status < http.StatusMultipleChoices || isInUse, "%s answered %d: %s", rule.operation, response.Status, response.Body)
				if rule.listedID != uuid.Nil {
					assert.Contains(t, string(response.Body), rule.listedID.String(), rule.operation)
				}
			}
		})
	}
}
