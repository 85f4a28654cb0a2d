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
	"slices"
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

// exifRotatedWithGPS is a big-endian TIFF structure with orientation 6 and a GPS latitude reference.
const exifRotatedWithGPS = "MM\x00\x2a\x00\x00\x00\x08" +
	"\x00\x02" +
	"\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00" + // Orientation.
	"\x88\x25\x00\x04\x00\x00\x00\x01\x00\x00\x00\x26" + // Offset of the GPS directory.
	"\x00\x00\x00\x00" +
	"\x00\x01" +
	"\x00\x01\x00\x02\x00\x00\x00\x02N\x00\x00\x00" + // GPSLatitudeRef.
	"\x00\x00\x00\x00"

// addEXIF inserts an APP1 segment after the start marker of a JPEG file.
func addEXIF(file []byte, tiff string) []byte {
	payload := []byte("Exif\x00\x00" + tiff)
	header := binary.BigEndian.AppendUint16([]byte{0xff, 0xe1}, uint16(len(payload)+2))
	return slices.Concat(file[:2], header, payload, file[2:])
}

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

func TestUploadAppliesTheEXIFOrientation(t *testing.T) {
	t.Parallel()
	owner := apptest.Start(t).SignInAsNewUser()

	photo := apptest.Decode[api.Photo](owner.UploadMedia(addEXIF(fixture.EncodeJPEG(t, 400, 300), exifRotatedWithGPS)))

	served := downloadJPEG(t, owner, photo.URL)
	assert.Equal(t, image.Pt(300, 400), served.Bounds().Size())
	assert.True(t, isWhite(served.At(290, 10)), "a clockwise turn moves the white quarter to the top right")
}

func TestUploadRemovesMetadata(t *testing.T) {
	t.Parallel()
	owner := apptest.Start(t).SignInAsNewUser()

	photo := apptest.Decode[api.Photo](owner.UploadMedia(addEXIF(fixture.EncodeJPEG(t, 400, 300), exifRotatedWithGPS)))

	assert.NotContains(t, string(owner.GetURL(photo.URL).Body), "Exif")
}

func TestUploadIgnoresMalformedEXIF(t *testing.T) {
	t.Parallel()
	owner := apptest.Start(t).SignInAsNewUser()

	for fault, tiff := range map[string]string{
		"truncated header":    "MM\x00",
		"truncated entry":     exifRotatedWithGPS[:15],
		"offset past the end": "MM\x00\x2a\xff\xff\xff\xff",
		"directory cycle":     "MM\x00\x2a\x00\x00\x00\x08" + "\x00\x00\x00\x00\x00\x0e" + "\x00\x00\x00\x00\x00\x08",
	} {
		response := owner.UploadMedia(addEXIF(fixture.EncodeJPEG(t, 40, 30), tiff))

		assert.Equal(t, http.StatusOK, response.Status, fault)
	}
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
