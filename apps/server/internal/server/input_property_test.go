package server_test

import (
	"encoding/base64"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"kalitka/server/api"
	"kalitka/server/internal/apitest"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

const (
	inputSeed               = 1
	extremeRequestsPerRoute = 25
)

// inputTarget is one operation and its rightful caller.
type inputTarget struct {
	accessRule
	inputGenerator
	definition *openapi3.Operation
	// bodySchema is nil unless the operation takes JSON.
	bodySchema *openapi3.Schema
	server     *apitest.Server
	client     *apitest.Client
	externalID string
}

// checkOperations runs check for every operation. TestAccess_EveryOperationHasRule keeps the list complete.
func checkOperations(t *testing.T, check func(t *testing.T, target inputTarget)) {
	t.Helper()
	association := createAssociation(t)
	records := association.addRecordSet(1)
	for _, rule := range append(buildMemberRules(records), buildRecordsRules(records)...) {
		spec, client := api.GetMemberSpec(), association.owner
		if rule.role == roleBoard {
			spec, client = api.GetRecordsSpec(), association.board.Client
		}
		method, path, _ := strings.Cut(rule.operation, " ")
		target := inputTarget{
			accessRule: rule, inputGenerator: newInputGenerator(inputSeed, records), definition: spec.Paths.Value(path).GetOperation(method),
			server: association.server, client: client, externalID: records.externalID,
		}
		if body := target.definition.RequestBody; body != nil && body.Value.Content["application/json"] != nil {
			target.bodySchema = body.Value.Content["application/json"].Schema.Value
		}
		check(t, target)
	}
}

// sendInput makes the rule's request with body, and with overrides in place of its parameters.
func (target inputTarget) sendInput(overrides map[string]string, body any) apitest.Response {
	// Resets the IP limit of the /auth routes.
	target.server.Redis.FlushAll()
	method, path, _ := strings.Cut(target.operation, " ")
	query, _ := url.ParseQuery(strings.TrimPrefix(target.query, "?"))
	for name, value := range overrides {
		if placeholder := "{" + name + "}"; strings.Contains(path, placeholder) {
			path = strings.Replace(path, placeholder, url.PathEscape(value), 1)
		} else {
			query.Set(name, value)
		}
	}
	path = strings.NewReplacer("{id}", target.id.String(), "{externalId}", target.externalID).Replace(path)
	return target.client.Send(method, path+"?"+query.Encode(), body)
}

func (target inputTarget) assertFieldRefused(t *testing.T, response apitest.Response, field string, input any) {
	t.Helper()
	const format = "%s with invalid %s in %.300s answered %.300s"
	if assert.Equal(t, http.StatusUnprocessableEntity, response.Status, format, target.operation, field, fmt.Sprint(input), response.Body) {
		assert.NotEmpty(t, response.RequireFieldErrors()[field], format, target.operation, field, fmt.Sprint(input), response.Body)
	}
}

func encodeCursor(content string) string {
	return base64.RawURLEncoding.EncodeToString([]byte(content))
}

func TestInput_InvalidFieldIsNamed(t *testing.T) {
	checkOperations(t, func(t *testing.T, target inputTarget) {
		if target.bodySchema == nil {
			return
		}
		for _, corrupted := range listCorruptions(target.bodySchema, target.buildValid("", target.bodySchema, true)) {
			field := strings.Join(corrupted.path, "/")
			if field == "" {
				field = "body"
			}
			target.assertFieldRefused(t, target.sendInput(nil, corrupted.body), field, corrupted.body)
		}
	})
}

func TestInput_InvalidParameterIsNamed(t *testing.T) {
	checkOperations(t, func(t *testing.T, target inputTarget) {
		for _, parameter := range target.definition.Parameters {
			name, schema := parameter.Value.Name, parameter.Value.Schema.Value
			values := listInvalidValues(schema)
			if schema.Type.Is(openapi3.TypeString) {
				values = listInvalidTexts(schema)
			}
			if name == "cursor" {
				values = append(values, "!", encodeCursor("null"), encodeCursor("[1]"), encodeCursor(`{"id":1}`))
			}
			for _, value := range append(values, "\xff") {
				target.assertFieldRefused(t, target.sendInput(map[string]string{name: fmt.Sprint(value)}, target.body), name, value)
			}
		}
	})
}

func TestInput_UnreadableBodyNamesCause(t *testing.T) {
	bodiesByCode := map[string][]string{
		"body_malformed": {"{", `{"a":1}}`, `{"a":1e999}`, "\x00", strings.Repeat("[", 20_000)},
		"body_encoding":  {"{\"a\":\"\xc0\xed\xed\xe0\"}"},
	}
	checkOperations(t, func(_ *testing.T, target inputTarget) {
		if target.definition.RequestBody == nil {
			return
		}
		if target.bodySchema == nil {
			target.sendInput(nil, object{"file": "text"}).RequireError(http.StatusUnprocessableEntity, "file_missing")
			return
		}
		for code, bodies := range bodiesByCode {
			for _, body := range bodies {
				target.sendInput(nil, []byte(body)).RequireError(http.StatusUnprocessableEntity, code)
			}
		}
	})
}

func TestInput_OversizedBodyNamesCause(t *testing.T) {
	checkOperations(t, func(_ *testing.T, target inputTarget) {
		bodyLimit := 64 << 10
		if target.role == roleBoard {
			bodyLimit = 8 << 20
		}
		if target.bodySchema != nil {
			target.sendInput(nil, padBody("{}", bodyLimit+1)).RequireError(http.StatusUnprocessableEntity, "body_too_large")
		}
	})
}

func TestInput_CursorWithExtremeTimeCausesNoServerError(t *testing.T) {
	checkOperations(t, func(t *testing.T, target inputTarget) {
		if target.definition.Parameters.GetByInAndName(openapi3.ParameterInQuery, "cursor") == nil {
			return
		}
		for _, instant := range []string{"0000-01-01T00:00:00+23:59", "0001-01-01T00:00:00Z", "9999-12-31T23:59:59.999999999-23:59"} {
			cursor := encodeCursor(fmt.Sprintf(`{"t":%q,"id":%q}`, instant, uuid.Max))

			response := target.sendInput(map[string]string{"cursor": cursor}, nil)

			assert.Contains(t, []int{http.StatusOK, http.StatusUnprocessableEntity}, response.Status, "%s at %s", target.operation, instant)
		}
	})
}

func TestInput_ValidExtremesCauseNoServerError(t *testing.T) {
	checkOperations(t, func(t *testing.T, target inputTarget) {
		if target.bodySchema == nil && len(target.definition.Parameters) == 0 {
			return
		}
		for range extremeRequestsPerRoute {
			overrides := map[string]string{}
			for _, parameter := range target.definition.Parameters {
				if name := parameter.Value.Name; target.random.IntN(2) == 0 {
					overrides[name] = fmt.Sprint(target.buildValid(name, parameter.Value.Schema.Value, false))
				}
			}
			var body any
			if target.bodySchema != nil {
				body = target.buildValid("", target.bodySchema, false)
			}

			response := target.sendInput(overrides, body)

			assert.Less(t, response.Status, http.StatusInternalServerError, "%s with %.300s and %.900s", target.operation, fmt.Sprint(overrides), fmt.Sprint(body))
		}
	})
}
