package storage

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/url"
	"strings"
	"time"

	"kalitka/server/internal/config"

	"github.com/minio/minio-go/v7"
	"github.com/minio/minio-go/v7/pkg/credentials"
)

// With minio-go's defaults, ten attempts and a minute for each, the app would time out before the 503.
const (
	maxAttempts           = 2
	responseHeaderTimeout = 6 * time.Second
	putTimeout            = time.Minute
)

type bucket struct {
	client *minio.Client
	name   string
}

func openBucket(location *url.URL, settings config.Storage) (Storage, error) {
	name := strings.Trim(location.Path, "/")
	if name == "" || strings.Contains(name, "/") {
		return nil, fmt.Errorf("STORAGE_URL is %q, expected https://host/bucket", location)
	}
	if settings.Region == "" || settings.AccessKey == "" || settings.SecretKey == "" {
		return nil, errors.New("S3_REGION, S3_ACCESS_KEY and S3_SECRET_KEY are required when STORAGE_URL names a bucket")
	}
	isSecure := location.Scheme == "https"
	transport, err := minio.DefaultTransport(isSecure)
	if err != nil {
		return nil, fmt.Errorf("create S3 transport: %w", err)
	}
	transport.ResponseHeaderTimeout = responseHeaderTimeout
	client, err := minio.New(location.Host, &minio.Options{
		Creds:  credentials.NewStaticV4(settings.AccessKey, settings.SecretKey, ""),
		Secure: isSecure, Region: settings.Region, Transport: transport, MaxRetries: maxAttempts,
	})
	if err != nil {
		return nil, fmt.Errorf("create S3 client for %s: %w", location.Host, err)
	}
	return bucket{client: client, name: name}, nil
}

func (b bucket) Put(ctx context.Context, key string, content io.ReadSeeker, sizeBytes int64) error {
	ctx, cancel := context.WithTimeout(ctx, putTimeout)
	defer cancel()
	// A known size lets minio-go stream the content instead of buffering parts.
	_, err := b.client.PutObject(ctx, b.name, key, content, sizeBytes, minio.PutObjectOptions{DisableMultipart: true})
	return err
}

func (b bucket) Get(ctx context.Context, key string) (io.ReadSeekCloser, error) {
	object, err := b.client.GetObject(ctx, b.name, key, minio.GetObjectOptions{})
	if err != nil {
		return nil, err
	}
	// GetObject sends no request. Stat reveals an outage before the caller starts its response.
	if _, err := object.Stat(); err != nil {
		return nil, errors.Join(err, object.Close())
	}
	return object, nil
}

func (b bucket) Delete(ctx context.Context, key string) error {
	return b.client.RemoveObject(ctx, b.name, key, minio.RemoveObjectOptions{})
}
