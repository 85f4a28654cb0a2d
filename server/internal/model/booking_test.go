package model_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"areesh/server/internal/model"
)

func TestBookingRefHasEightUnambiguousCharacters(t *testing.T) {
	t.Parallel()

	for range 100 {
		assert.Regexp(t, `^[2-9A-HJ-NP-Z]{8}$`, model.NewBookingRef())
	}
}
