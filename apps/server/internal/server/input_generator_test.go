package server_test

import (
	"encoding/json"
	"maps"
	"math/rand/v2"
	"slices"
	"strings"

	"kalitka/server/internal/apitest"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"pgregory.net/rapid"
)

// awkwardTexts have at most ten characters, and so fit every text field.
var awkwardTexts = []string{"1", "-1", "1e999999", "%_\\", "' OR ''='", "{{.}}<b>", "?? @id", "a\r\nb", "Ёж 🌱", "\u202e\ufeff"}

// inputGenerator builds requests from the schemas of the OpenAPI files.
type inputGenerator struct {
	random *rand.Rand
	// knownValues holds values that pass a domain's checks, by field name, so that requests reach its queries.
	knownValues map[string]any
}

func newInputGenerator(seed uint64, records recordSet) inputGenerator {
	id := records.externalID
	return inputGenerator{random: rand.New(rand.NewPCG(seed, 0)), knownValues: map[string]any{
		"plotId": records.plotID.String(), "meterId": records.meterID.String(), "voteId": records.voteID.String(),
		"questionId": records.questionID.String(), "threadId": records.threadID.String(), "lastMessageId": records.messageID.String(),
		"attachmentId": records.uploadID.String(), "photoId": records.uploadID.String(),
		"plotExternalId": id, "plotExternalIds": id, "meterExternalId": id, "accrualExternalId": id, "memberExternalId": ownerEmail,
		"email": "boris@example.com", "phone": "+79161234567", "timeZone": "Asia/Kamchatka", "value": "9999999.999",
	}}
}

func pickOne[T any](random *rand.Rand, choices ...T) T {
	return choices[random.IntN(len(choices))]
}

// buildValid returns a value that schema accepts, usually one at its limits.
func (g inputGenerator) buildValid(name string, schema *openapi3.Schema, hasAllFields bool) any {
	switch {
	case len(schema.Enum) > 0:
		return pickOne(g.random, schema.Enum...)
	case schema.Type.Is(openapi3.TypeObject):
		fields := object{}
		for _, key := range slices.Sorted(maps.Keys(schema.Properties)) {
			if hasAllFields || slices.Contains(schema.Required, key) || g.random.IntN(2) == 0 {
				fields[key] = g.buildValid(key, schema.Properties[key].Value, hasAllFields)
			}
		}
		return fields
	case schema.Type.Is(openapi3.TypeArray):
		return []any{g.buildValid(name, schema.Items.Value, hasAllFields)}
	case schema.Type.Is(openapi3.TypeBoolean):
		return g.random.IntN(2) == 0
	case schema.Type.Is(openapi3.TypeInteger):
		return int64(pickOne(g.random, *schema.Min, *schema.Max))
	case g.knownValues[name] != nil && g.random.IntN(4) > 0:
		return g.knownValues[name]
	default:
		return g.buildValidText(schema)
	}
}

func (g inputGenerator) buildValidText(schema *openapi3.Schema) string {
	switch {
	case schema.Format == "uuid":
		return pickOne(g.random, uuid.Max, uuid.NewMD5(uuid.Nil, []byte{byte(g.random.Uint32())})).String()
	case schema.Format == "date":
		return pickOne(g.random, "1900-01-01", "2027-01-11", "2200-12-31")
	case schema.Format == "date-time":
		return pickOne(g.random, "1900-01-01T00:00:00+23:59", "2027-01-11T09:00:00.123456789Z", "2200-12-31T23:59:59-23:59")
	case schema.Pattern != "":
		return rapid.StringMatching(schema.Pattern).Example(g.random.Int())
	case schema.MaxLength != nil && g.random.IntN(3) == 0:
		return strings.Repeat("🌱", int(*schema.MaxLength))
	default:
		return pickOne(g.random, awkwardTexts...) + strings.Repeat("0", int(max(schema.MinLength, 1)-1))
	}
}

// listInvalidValues returns JSON values that schema refuses.
func listInvalidValues(schema *openapi3.Schema) []any {
	switch {
	case schema.Type.Is(openapi3.TypeObject):
		return []any{"text", 1, []any{object{}}}
	case schema.Type.Is(openapi3.TypeArray):
		return []any{"text", object{"a": 1}, make([]any, *schema.MaxItems+1)}
	case schema.Type.Is(openapi3.TypeBoolean):
		return []any{"yes", 2, "\x00"}
	case schema.Type.Is(openapi3.TypeInteger):
		return []any{"one", "\x00", 1.5, *schema.Min - 1, *schema.Max + 1, json.Number("9223372036854775808"), -1e308}
	default:
		return append([]any{1, true, []any{"text"}}, listInvalidTexts(schema)...)
	}
}

func listInvalidTexts(schema *openapi3.Schema) []any {
	texts := []any{"a\x00b"}
	if schema.MaxLength != nil {
		texts = append(texts, strings.Repeat("я", int(*schema.MaxLength)+1))
	}
	if schema.Format != "" || schema.Pattern != "" || len(schema.Enum) > 0 {
		texts = append(texts, "1e999999", uuid.Nil.String(), "2027-02-31", "0000-01-01", "9999-12-31T23:59:59Z", strings.Repeat("9", 400))
	}
	return texts
}

// corruption is a request body with one refused field.
type corruption struct {
	path []string
	body any
}

// listCorruptions returns copies of value, each with one field invalid, missing or unknown.
func listCorruptions(schema *openapi3.Schema, value any) []corruption {
	var corruptions []corruption
	for _, invalid := range listInvalidValues(schema) {
		corruptions = append(corruptions, corruption{body: invalid})
	}
	addNested := func(key string, nested []corruption, wrap func(any) any) {
		for _, inner := range nested {
			corruptions = append(corruptions, corruption{path: append([]string{key}, inner.path...), body: wrap(inner.body)})
		}
	}
	switch typed := value.(type) {
	case []any:
		addNested("0", listCorruptions(schema.Items.Value, typed[0]), func(element any) any { return []any{element} })
	case object:
		for _, key := range append(slices.Sorted(maps.Keys(typed)), "unknown") {
			nested := []corruption{{body: 1}}
			if property, isKnown := schema.Properties[key]; isKnown {
				nested = listCorruptions(property.Value, typed[key])
			}
			if slices.Contains(schema.Required, key) {
				// A null field equals a missing one.
				nested = append(nested, corruption{body: nil})
			}
			addNested(key, nested, func(field any) any { return apitest.Merge(typed, object{key: field}) })
		}
	}
	return corruptions
}
