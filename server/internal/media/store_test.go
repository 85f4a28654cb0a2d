package media_test

import (
	"io"
	"io/fs"
	"net/http/httptest"
	"path/filepath"
	"testing"

	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"

	"areesh/server/internal/media"
)

func newDiskStore(t *testing.T) media.Store {
	t.Helper()
	return media.DiskStore{Directory: filepath.Join(t.TempDir(), "media")}
}

func newS3Store(t *testing.T) media.Store {
	t.Helper()
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket("photos"))
	server := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(server.Close)
	return media.S3Store{Bucket: "photos", Client: s3.New(s3.Options{
		BaseEndpoint: &server.URL,
		UsePathStyle: true,
		Region:       "me-central-1",
		Credentials:  credentials.NewStaticCredentialsProvider("key", "secret", ""),
	})}
}

func runWithEachStore(t *testing.T, test func(t *testing.T, store media.Store)) {
	t.Helper()
	for name, newStore := range map[string]func(*testing.T) media.Store{"disk": newDiskStore, "S3": newS3Store} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			test(t, newStore(t))
		})
	}
}

func TestStoreReturnsWhatWasPut(t *testing.T) {
	t.Parallel()
	runWithEachStore(t, func(t *testing.T, store media.Store) {
		require.NoError(t, store.Put(t.Context(), "a.jpg", []byte("content")))

		file, err := store.Open(t.Context(), "a.jpg")

		require.NoError(t, err)
		defer file.Close()
		content, err := io.ReadAll(file)
		require.NoError(t, err)
		require.Equal(t, "content", string(content))
	})
}

func TestDeletedFileDoesNotExist(t *testing.T) {
	t.Parallel()
	runWithEachStore(t, func(t *testing.T, store media.Store) {
		require.NoError(t, store.Put(t.Context(), "a.jpg", []byte("content")))

		require.NoError(t, store.Delete(t.Context(), "a.jpg"))

		_, err := store.Open(t.Context(), "a.jpg")
		require.ErrorIs(t, err, fs.ErrNotExist)
	})
}

func TestDeletingAMissingFileSucceeds(t *testing.T) {
	t.Parallel()
	runWithEachStore(t, func(t *testing.T, store media.Store) {
		require.NoError(t, store.Delete(t.Context(), "a.jpg"))
	})
}
