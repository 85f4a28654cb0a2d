package media

import (
	"bufio"
	"bytes"
	"encoding/binary"
	"image"
	"io"

	"github.com/kovidgoyal/imaging"
	"github.com/kovidgoyal/imaging/prism/meta/jpegmeta"
)

const (
	exifSignature   = "Exif\x00\x00"
	tiffHeaderBytes = 8
	tiffEntryBytes  = 12
	orientationTag  = 0x0112
)

var transformsByOrientation = map[uint16]func(image.Image) image.Image{
	2: imaging.FlipH,
	3: imaging.Rotate180,
	4: imaging.FlipV,
	5: imaging.Transpose,
	6: imaging.Rotate270,
	7: imaging.Transverse,
	8: imaging.Rotate90,
}

func applyOrientation(source image.Image, orientation uint16) image.Image {
	if transform, ok := transformsByOrientation[orientation]; ok {
		return transform(source)
	}
	return source
}

// readOrientation returns the EXIF orientation of a JPEG, or 0 if it has no valid one.
// It reads the first TIFF directory only, because the EXIF parser that imaging
// uses never returns from a file whose directories form a cycle.
func readOrientation(content io.Reader) uint16 {
	metadata, err := jpegmeta.ExtractMetadata(bufio.NewReader(content))
	if err != nil || metadata == nil {
		return 0
	}
	tiff := bytes.TrimPrefix(metadata.ExifData(), []byte(exifSignature))
	if len(tiff) < tiffHeaderBytes {
		return 0
	}
	var byteOrder binary.ByteOrder = binary.BigEndian
	if bytes.HasPrefix(tiff, []byte("II")) {
		byteOrder = binary.LittleEndian
	}
	// A directory is a 2-byte entry count, then entries of tag (2), type (2), count (4) and value (4).
	directoryOffset := int(byteOrder.Uint32(tiff[4:]))
	if directoryOffset+2 > len(tiff) {
		return 0
	}
	entryCount, entries := int(byteOrder.Uint16(tiff[directoryOffset:])), tiff[directoryOffset+2:]
	for index := range min(entryCount, len(entries)/tiffEntryBytes) {
		if entry := entries[index*tiffEntryBytes:]; byteOrder.Uint16(entry) == orientationTag {
			return byteOrder.Uint16(entry[8:])
		}
	}
	return 0
}
