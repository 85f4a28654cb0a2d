package httpapi_test

import (
	"encoding/binary"
	"image"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"areesh/server/api"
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
