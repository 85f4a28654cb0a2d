package config

// Media selects the photo store: exactly one of Directory and S3Bucket is set.
// The AWS SDK reads its region, credentials and endpoint from its own variables.
type Media struct {
	Directory string `env:"MEDIA_DIRECTORY"`
	S3Bucket  string `env:"MEDIA_S3_BUCKET"`
	// S3PathStyle puts the bucket in the path, as most self-hosted object stores require.
	S3PathStyle bool `env:"MEDIA_S3_PATH_STYLE"`
}
