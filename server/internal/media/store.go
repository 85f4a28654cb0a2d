package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
)

// Store keeps JPEG files by name.
type Store interface {
	// Put creates or replaces a file.
	Put(ctx context.Context, fileName string, content []byte) error
	// Open returns a file's content, or an error that wraps fs.ErrNotExist.
	Open(ctx context.Context, fileName string) (io.ReadCloser, error)
	// Delete removes a file. A missing file is not an error.
	Delete(ctx context.Context, fileName string) error
}

// DiskStore is a Store in a local directory, which it creates on first use.
type DiskStore struct {
	Directory string
}

// Put implements Store.
func (s DiskStore) Put(_ context.Context, fileName string, content []byte) error {
	if err := os.MkdirAll(s.Directory, 0o750); err != nil {
		return fmt.Errorf("create media directory: %w", err)
	}
	return os.WriteFile(filepath.Join(s.Directory, fileName), content, 0o600)
}

// Open implements Store.
func (s DiskStore) Open(_ context.Context, fileName string) (io.ReadCloser, error) {
	return os.OpenInRoot(s.Directory, fileName)
}

// Delete implements Store.
func (s DiskStore) Delete(_ context.Context, fileName string) error {
	if err := os.Remove(filepath.Join(s.Directory, fileName)); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}
