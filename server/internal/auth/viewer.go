package auth

import (
	"context"
	"crypto/sha256"
	"time"

	"github.com/google/uuid"
	lru "github.com/hashicorp/golang-lru/v2"
)

const (
	viewerCacheDuration = time.Minute
	viewerCacheSize     = 10_000
)

// ViewerCache maps the hash of a recently verified token to its user.
type ViewerCache = lru.Cache[[sha256.Size]byte, cachedViewer]

type cachedViewer struct {
	userID    uuid.UUID
	expiresAt time.Time
}

// NewViewerCache returns an empty ViewerCache.
func NewViewerCache() *ViewerCache {
	// The only error is for a size below 1.
	cache, _ := lru.New[[sha256.Size]byte, cachedViewer](viewerCacheSize)
	return cache
}

// IdentifyViewer is Authenticate for the reads that need no account, which are most requests.
// It may accept a token for viewerCacheDuration after its session has ended.
func (s *Service) IdentifyViewer(ctx context.Context, token string) (uuid.UUID, error) {
	tokenHash, now := sha256.Sum256([]byte(token)), s.Clock.Now()
	if viewer, isCached := s.Viewers.Get(tokenHash); isCached && now.Before(viewer.expiresAt) {
		return viewer.userID, nil
	}
	session, err := s.Authenticate(ctx, token)
	if err != nil {
		return uuid.Nil, err
	}
	s.Viewers.Add(tokenHash, cachedViewer{userID: session.UserID, expiresAt: now.Add(viewerCacheDuration)})
	return session.UserID, nil
}
