package i18n_test

import (
	"maps"
	"os"
	"path/filepath"
	"regexp"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.yaml.in/yaml/v3"

	"areesh/server/internal/i18n"
	"areesh/server/internal/model"
)

func readFiles(t *testing.T, pattern string) [][]byte {
	t.Helper()
	paths, err := filepath.Glob(pattern)
	require.NoError(t, err)
	require.NotEmpty(t, paths)
	contents := make([][]byte, len(paths))
	for index, path := range paths {
		contents[index], err = os.ReadFile(path)
		require.NoError(t, err)
	}
	return contents
}

// readCatalogue returns a locale's messages by id. A message is a string or a map of plural forms.
func readCatalogue(t *testing.T, locale model.Locale) map[string]any {
	t.Helper()
	catalogue := map[string]any{}
	for _, content := range readFiles(t, "locales/*."+string(locale)+".yaml") {
		var messages map[string]any
		require.NoError(t, yaml.Unmarshal(content, &messages))
		for messageID, message := range messages {
			require.Nil(t, catalogue[messageID], "message %s is defined in two files", messageID)
			catalogue[messageID] = message
		}
	}
	return catalogue
}

func TestBothCataloguesHaveTheSameMessageIDs(t *testing.T) {
	t.Parallel()

	require.Equal(t,
		slices.Sorted(maps.Keys(readCatalogue(t, model.LocaleEnglish))),
		slices.Sorted(maps.Keys(readCatalogue(t, model.LocaleArabic))))
}

func TestEveryDeclaredErrorHasAMessage(t *testing.T) {
	t.Parallel()
	catalogue := readCatalogue(t, model.LocaleEnglish)
	declarationPattern := regexp.MustCompile(`= (?:apperror\.)?New\([\w.]+, "(\w+)"\)`)

	matches := declarationPattern.FindAllSubmatch(slices.Concat(readFiles(t, "../*/*.go")...), -1)

	require.NotEmpty(t, matches)
	for _, match := range matches {
		assert.NotNil(t, catalogue["error."+string(match[1])], "error code %s", match[1])
	}
}

func TestEveryMessageRendersForEachPluralCategory(t *testing.T) {
	t.Parallel()
	for _, locale := range []model.Locale{model.LocaleArabic, model.LocaleEnglish} {
		for messageID, message := range readCatalogue(t, locale) {
			counts := []any{0, 1, 2, 3, 11, 100}
			if _, isInvariant := message.(string); isInvariant {
				counts = []any{nil}
			}
			for _, count := range counts {
				assert.NotEqual(t, messageID, i18n.Translate(locale, messageID, i18n.Params{"Count": count}), "%s, count %v", locale, count)
			}
		}
	}
}

func TestMatchLocaleFollowsPreferenceAndFallsBackToEnglish(t *testing.T) {
	t.Parallel()
	expectedLocales := map[string]model.Locale{
		"ar":                 model.LocaleArabic,
		"AR-om":              model.LocaleArabic,
		"fr, ar;q=0.9":       model.LocaleArabic,
		"ar;q=0.5, en-GB":    model.LocaleEnglish,
		"hi":                 model.LocaleEnglish,
		"*":                  model.LocaleEnglish,
		"":                   model.LocaleEnglish,
		"not a language tag": model.LocaleEnglish,
	}
	for header, expected := range expectedLocales {
		assert.Equal(t, expected, i18n.MatchLocale(header), header)
	}
}
