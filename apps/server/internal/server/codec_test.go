package server_test

import (
	"encoding/json"
	"flag"
	"testing"

	"kalitka/server/internal/memberapi"

	"github.com/oapi-codegen/runtime"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

func TestCodec_EncodesResponsesLikeEncodingJSON(t *testing.T) {
	require.NoError(t, flag.Set("rapid.seed", "20270111"))
	t.Run("accruals", checkEncoding[memberapi.ListAccruals200JSONResponse])
	t.Run("breakdown", checkEncoding[memberapi.GetAccrualBreakdown200JSONResponse])
	t.Run("messages", checkEncoding[memberapi.MessageList])
	t.Run("vote", checkEncoding[memberapi.Vote])
	t.Run("error", checkEncoding[memberapi.Error])
}

func checkEncoding[Response any](t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		response := rapid.Make[Response]().Draw(t, "response")
		expected, err := json.Marshal(response)
		require.NoError(t, err)

		actual, err := runtime.JSONMarshal(response)

		require.NoError(t, err)
		require.JSONEq(t, string(expected), string(actual))
	})
}
