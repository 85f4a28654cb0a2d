package model_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"areesh/server/internal/model"
)

func TestImagesAreReadAsTheyWereStored(t *testing.T) {
	t.Parallel()
	expected := model.Images{{MediaID: model.NewID(), Blurhash: "L#$%*+,-.:;=?@[]^_{|}~"}, {MediaID: model.NewID()}}
	stored, err := expected.Value()
	require.NoError(t, err)

	var actual model.Images
	require.NoError(t, actual.Scan(stored))

	require.Equal(t, expected, actual)
}
