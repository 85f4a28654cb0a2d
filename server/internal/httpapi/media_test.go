package httpapi_test

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"image/gif"
	"image/jpeg"
	"image/png"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/bbrks/go-blurhash"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"areesh/server/api"
	"areesh/server/internal/media"
	"areesh/server/test/apptest"
	"areesh/server/test/fixture"
)

func uploadPhoto(t *testing.T, client *apptest.Client) api.Photo {
	t.Helper()
	return apptest.Decode[api.Photo](client.UploadMedia(fixture.EncodeJPEG(t, 40, 30)))
}

func downloadJPEG(t *testing.T, client *apptest.Client, url string) image.Image {
	t.Helper()
	response := client.GetURL(url)
	response.RequireStatus(http.StatusOK)
	picture, err := jpeg.Decode(bytes.NewReader(response.Body))
	require.NoError(t, err)
	return picture
}

func isWhite(pixel color.Color) bool {
	red, green, blue, _ := pixel.RGBA()
	return min(red, green, blue) > 0xf000
}

func TestUploadStoresGalleryAndCardSizes(t *testing.T) {
	t.Parallel()
	owner := apptest.Start(t).SignInAsNewUser()

	photo := apptest.Decode[api.Photo](owner.UploadMedia(fixture.EncodeJPEG(t, 2000, 100)))

	assert.Equal(t, image.Pt(1600, 80), downloadJPEG(t, owner, photo.URL).Bounds().Size())
	assert.Equal(t, image.Pt(800, 40), downloadJPEG(t, owner, photo.CardURL).Bounds().Size())
}

func TestUploadReturnsAPlaceholderHash(t *testing.T) {
	t.Parallel()
	photo := uploadPhoto(t, apptest.Start(t).SignInAsNewUser())

	_, err := blurhash.Decode(photo.Blurhash, 4, 3, 1)

	require.NoError(t, err)
}

func TestUploadAcceptsAnImageThatIsOnePixelHigh(t *testing.T) {
	t.Parallel()
	owner := apptest.Start(t).SignInAsNewUser()

	photo := apptest.Decode[api.Photo](owner.UploadMedia(fixture.EncodeJPEG(t, 5000, 1)))

	assert.Equal(t, image.Pt(800, 1), downloadJPEG(t, owner, photo.CardURL).Bounds().Size())
}

func TestUploadPutsATransparentPNGOnWhite(t *testing.T) {
	t.Parallel()
	owner := apptest.Start(t).SignInAsNewUser()
	var file bytes.Buffer
	require.NoError(t, png.Encode(&file, image.NewNRGBA(image.Rect(0, 0, 40, 30))))

	photo := apptest.Decode[api.Photo](owner.UploadMedia(file.Bytes()))

	assert.True(t, isWhite(downloadJPEG(t, owner, photo.URL).At(20, 15)))
}

func TestUploadChecksTheContentAndNotTheFileName(t *testing.T) {
	t.Parallel()
	owner := apptest.Start(t).SignInAsNewUser()
	var gifFile bytes.Buffer
	require.NoError(t, gif.Encode(&gifFile, image.NewGray(image.Rect(0, 0, 4, 3)), nil))
	heicFile := []byte("\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic")
	truncatedFile := fixture.EncodeJPEG(t, 400, 300)[:800]

	for _, content := range [][]byte{heicFile, gifFile.Bytes(), truncatedFile, {}} {
		owner.UploadMedia(content).RequireError(http.StatusUnprocessableEntity, "unsupported_image")
	}
}

func TestUploadRefusesOver25MegapixelsFromTheHeaderAlone(t *testing.T) {
	t.Parallel()
	owner := apptest.Start(t).SignInAsNewUser()
	file := fixture.EncodeJPEG(t, 8, 8)
	const heightOffset, widthOffset = 3, 5
	_, frameHeader, _ := bytes.Cut(file, []byte{0xff, 0xc0})
	binary.BigEndian.PutUint16(frameHeader[heightOffset:], 5000)
	binary.BigEndian.PutUint16(frameHeader[widthOffset:], 5001)

	owner.UploadMedia(file).RequireError(http.StatusUnprocessableEntity, "too_many_pixels")
}

func TestUploadLimitIsTenMegabytes(t *testing.T) {
	t.Parallel()
	owner := apptest.Start(t).SignInAsNewUser()
	paddedFile := make([]byte, 10<<20+1)
	copy(paddedFile, fixture.EncodeJPEG(t, 40, 30))

	owner.UploadMedia(paddedFile[:10<<20]).RequireStatus(http.StatusOK)
	owner.UploadMedia(paddedFile).RequireError(http.StatusRequestEntityTooLarge, "photo_too_large")
}

func TestUploadRefusesAMalformedForm(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	owner := app.SignInAsNewUser()

	for _, body := range []string{"", "--b--\r\n", "--b\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\nunterminated"} {
		request := owner.NewRequest(http.MethodPost, app.URL+"/v1/media", strings.NewReader(body))
		request.Header.Set("Content-Type", "multipart/form-data; boundary=b")

		owner.Send(request).RequireStatus(http.StatusUnprocessableEntity)
	}
}

func TestUnknownMediaFileIsNotFound(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)

	for _, fileName := range []string{uuid.NewString() + "-card.jpg", "..", "%00", strings.Repeat("a", 300)} {
		app.NewClient().GetURL(app.URL + "/media/" + fileName).RequireStatus(http.StatusNotFound)
	}
}

func TestUnusedUploadIsDeletedAfterTheRetentionPeriod(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	owner := app.SignInAsNewUser()
	photo := uploadPhoto(t, owner)
	app.AdvanceClock(media.UnusedRetention)
	owner.GetURL(photo.URL).RequireStatus(http.StatusOK)

	app.AdvanceClock(time.Second)

	owner.GetURL(photo.URL).RequireStatus(http.StatusNotFound)
	owner.GetURL(photo.CardURL).RequireStatus(http.StatusNotFound)
}

func TestUploadOnADraftIsKept(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t)
	owner := app.SignInAsNewUser()
	photo := uploadPhoto(t, owner)
	createDraft(owner, apptest.JSON{"mediaIds": []uuid.UUID{photo.MediaID}})

	app.AdvanceClock(2 * media.UnusedRetention)

	owner.GetURL(photo.URL).RequireStatus(http.StatusOK)
}
