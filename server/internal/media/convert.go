package media

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"
	_ "image/jpeg" // Registers the JPEG decoder.
	_ "image/png"  // Registers the PNG decoder.
	"io"

	"github.com/bbrks/go-blurhash"
	"github.com/kovidgoyal/imaging"
	"golang.org/x/sync/semaphore"
)

const (
	maxPixelCount = 25_000_000
	jpegQuality   = 82
	// A blurhash keeps 4×3 frequencies, so a small copy gives the same hash much faster.
	blurhashEdge = 32
)

// Size is a stored size of a photo.
type Size struct {
	name       string
	fileSuffix string
	maxEdge    int
}

// The stored sizes.
var (
	SizeGallery = Size{name: "gallery", fileSuffix: "-gallery.jpg", maxEdge: 1600}
	SizeCard    = Size{name: "card", fileSuffix: "-card.jpg", maxEdge: 800}

	sizesLargestFirst = []Size{SizeGallery, SizeCard}
)

// decodedPixels bounds the memory of the process, which grows with the number of pixels being decoded.
var decodedPixels = semaphore.NewWeighted(maxPixelCount)

type convertedImage struct {
	files    map[Size][]byte
	blurhash string
}

// convertImage decodes with the standard library. imaging.Decode also parses
// colour profiles, every EXIF directory and every animation frame, with memory
// use that the file controls.
func convertImage(ctx context.Context, file io.ReaderAt) (convertedImage, error) {
	newReader := func() io.Reader { return io.NewSectionReader(file, 0, MaxFileBytes) }

	pixelCount, err := readPixelCount(newReader())
	if err != nil {
		return convertedImage{}, err
	}
	if err := decodedPixels.Acquire(ctx, pixelCount); err != nil {
		return convertedImage{}, fmt.Errorf("wait for the image decoder: %w", err)
	}
	defer decodedPixels.Release(pixelCount)

	decoded, _, err := image.Decode(newReader())
	if err != nil {
		return convertedImage{}, ErrUnsupportedImage.WithDetail("decode image: %v", err)
	}
	// Rotating after the reduction copies fewer pixels.
	upright := applyOrientation(shrinkImage(decoded, SizeGallery.maxEdge), readOrientation(newReader()))
	return encodeImage(imaging.PasteOntoBackground(upright, color.White))
}

// readPixelCount checks the format and dimensions from the header alone.
func readPixelCount(content io.Reader) (int64, error) {
	header, format, err := image.DecodeConfig(content)
	if err != nil {
		return 0, ErrUnsupportedImage.WithDetail("decode image header: %v", err)
	}
	pixelCount := int64(header.Width) * int64(header.Height)
	if (format != "jpeg" && format != "png") || pixelCount == 0 {
		return 0, ErrUnsupportedImage.WithDetail("image is a %s of %d pixels", format, pixelCount)
	}
	if pixelCount > maxPixelCount {
		return 0, ErrTooManyPixels.WithDetail("pixel count %d exceeds %d", pixelCount, maxPixelCount)
	}
	return pixelCount, nil
}

func encodeImage(source image.Image) (convertedImage, error) {
	files := map[Size][]byte{}
	for _, size := range sizesLargestFirst {
		source = shrinkImage(source, size.maxEdge)
		var encoded bytes.Buffer
		if err := imaging.Encode(&encoded, source, imaging.JPEG, imaging.JPEGQuality(jpegQuality)); err != nil {
			return convertedImage{}, fmt.Errorf("encode %s size: %w", size.name, err)
		}
		files[size] = encoded.Bytes()
	}
	hash, err := blurhash.Encode(4, 3, shrinkImage(source, blurhashEdge))
	if err != nil {
		return convertedImage{}, fmt.Errorf("encode blurhash: %w", err)
	}
	return convertedImage{files: files, blurhash: hash}, nil
}

// shrinkImage scales source down until no edge exceeds maxEdge. Unlike
// imaging.Fit, it never rounds the short edge of a narrow image down to zero.
func shrinkImage(source image.Image, maxEdge int) image.Image {
	width, height := source.Bounds().Dx(), source.Bounds().Dy()
	if width >= height {
		return imaging.Resize(source, min(width, maxEdge), 0, imaging.CatmullRom)
	}
	return imaging.Resize(source, 0, min(height, maxEdge), imaging.CatmullRom)
}
