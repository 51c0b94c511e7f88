package i18n

import (
	"encoding/json"
	"io/fs"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var parameterPattern = regexp.MustCompile(`{{\.\w+}}`)

// loadParameters returns the parameters of each message in a file, by message ID.
func loadParameters(t *testing.T, path string) map[string][]string {
	content, err := localeFiles.ReadFile(path)
	require.NoError(t, err)
	var messages map[string]string
	require.NoError(t, json.Unmarshal(content, &messages))
	parameters := make(map[string][]string, len(messages))
	for id, text := range messages {
		parameters[id] = slices.Sorted(slices.Values(parameterPattern.FindAllString(text, -1)))
	}
	return parameters
}

func listEnglishFiles(t *testing.T) []string {
	paths, err := fs.Glob(localeFiles, "locales/*.en.json")
	require.NoError(t, err)
	require.NotEmpty(t, paths)
	return paths
}

func TestLocales_MemberMessagesMatchInBothLanguages(t *testing.T) {
	for _, path := range listEnglishFiles(t) {
		if !strings.HasSuffix(path, "records.en.json") {
			assert.Equal(t, loadParameters(t, path), loadParameters(t, strings.Replace(path, ".en.", ".ru.", 1)), path)
		}
	}
}

func TestLocales_NoMessageIsDefinedTwice(t *testing.T) {
	pathByID := map[string]string{}
	for _, path := range listEnglishFiles(t) {
		for id := range loadParameters(t, path) {
			assert.Empty(t, pathByID[id], "%s also defines %s", path, id)
			pathByID[id] = path
		}
	}
}
