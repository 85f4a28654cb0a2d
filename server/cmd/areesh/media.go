package main

import (
	"context"
	"errors"
	"fmt"

	awsconfig "github.com/aws/aws-sdk-go-v2/config"
	"github.com/aws/aws-sdk-go-v2/service/s3"

	"areesh/server/internal/config"
	"areesh/server/internal/media"
)

func newMediaStore(ctx context.Context, settings config.Media) (media.Store, error) {
	if (settings.Directory == "") == (settings.S3Bucket == "") {
		return nil, errors.New("exactly one of MEDIA_DIRECTORY and MEDIA_S3_BUCKET must be set")
	}
	if settings.Directory != "" {
		return media.DiskStore{Directory: settings.Directory}, nil
	}
	awsSettings, err := awsconfig.LoadDefaultConfig(ctx)
	if err != nil {
		return nil, fmt.Errorf("load AWS settings: %w", err)
	}
	client := s3.NewFromConfig(awsSettings, func(options *s3.Options) { options.UsePathStyle = settings.S3PathStyle })
	return media.S3Store{Client: client, Bucket: settings.S3Bucket}, nil
}
