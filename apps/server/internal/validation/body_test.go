package validation_test

import (
	"io"
	"testing"

	"kalitka/server/internal/validation"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/oapi-codegen/runtime"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func parseBody(t *testing.T, content string) *validation.Body {
	t.Helper()
	schema := openapi3.NewObjectSchema().WithProperty("amountKop", openapi3.NewInt64Schema()).WithProperty("item", openapi3.NewStringSchema())
	body, err := validation.ParseJSONBody([]byte(content), schema)
	require.NoError(t, err)
	return body
}

func TestBody_BindsLargeIntegerWithoutDecodingAgain(t *testing.T) {
	var bound struct {
		AmountKop int64 `json:"amountKop"`
	}

	require.NoError(t, runtime.BindJSONValue(parseBody(t, `{"amountKop": 25000000}`).ValidatedValue(), &bound))

	assert.EqualValues(t, 25_000_000, bound.AmountKop)
}

func TestBody_ReadsAsCanonicalJSON(t *testing.T) {
	content, err := io.ReadAll(parseBody(t, `{"amountKop": null, "item": " Water "}`))

	require.NoError(t, err)
	assert.JSONEq(t, `{"item": "Water"}`, string(content))
}
