package media

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"

	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"
)

// S3Store is a Store in a bucket of S3 or a compatible object store.
type S3Store struct {
	Client *s3.Client
	Bucket string
}

// Put implements Store.
func (s S3Store) Put(ctx context.Context, fileName string, content []byte) error {
	_, err := s.Client.PutObject(ctx, &s3.PutObjectInput{
		Bucket:      &s.Bucket,
		Key:         &fileName,
		Body:        bytes.NewReader(content),
		ContentType: new(ContentType),
	})
	if err != nil {
		return fmt.Errorf("put object %s: %w", fileName, err)
	}
	return nil
}

// Open implements Store.
func (s S3Store) Open(ctx context.Context, fileName string) (io.ReadCloser, error) {
	object, err := s.Client.GetObject(ctx, &s3.GetObjectInput{Bucket: &s.Bucket, Key: &fileName})
	if _, isMissing := errors.AsType[*types.NoSuchKey](err); isMissing {
		err = fs.ErrNotExist
	}
	if err != nil {
		return nil, fmt.Errorf("get object %s: %w", fileName, err)
	}
	return object.Body, nil
}

// Delete implements Store.
func (s S3Store) Delete(ctx context.Context, fileName string) error {
	if _, err := s.Client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: &s.Bucket, Key: &fileName}); err != nil {
		return fmt.Errorf("delete object %s: %w", fileName, err)
	}
	return nil
}
