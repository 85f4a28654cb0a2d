package realtime

import (
	"slices"
	"sync"

	"github.com/google/uuid"

	"areesh/server/internal/apperror"
)

// registry indexes the open connections. It is safe for concurrent use.
type registry struct {
	mutex      sync.RWMutex
	byID       map[string]*connection
	byUserID   map[uuid.UUID][]*connection
	isShutDown bool
}

func newRegistry() *registry {
	return &registry{byID: map[string]*connection{}, byUserID: map[uuid.UUID][]*connection{}}
}

func (r *registry) add(conn *connection) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.isShutDown {
		return apperror.ErrUnavailable.WithDetail("socket server is shut down")
	}
	r.byID[conn.id] = conn
	r.byUserID[conn.session.UserID] = append(r.byUserID[conn.session.UserID], conn)
	return nil
}

func (r *registry) remove(conn *connection) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	delete(r.byID, conn.id)
	userID := conn.session.UserID
	r.byUserID[userID] = slices.DeleteFunc(r.byUserID[userID], func(other *connection) bool { return other == conn })
	if len(r.byUserID[userID]) == 0 {
		delete(r.byUserID, userID)
	}
}

func (r *registry) find(connectionID string) (conn *connection, isFound bool) {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	conn, isFound = r.byID[connectionID]
	return conn, isFound
}

func (r *registry) listByUsers(userIDs []uuid.UUID) []*connection {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	var connections []*connection
	for _, userID := range userIDs {
		connections = append(connections, r.byUserID[userID]...)
	}
	return connections
}

func (r *registry) closeAll() {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	for _, conn := range r.byID {
		conn.close()
	}
}

// shutDown closes every connection and refuses new ones.
func (r *registry) shutDown() {
	r.mutex.Lock()
	r.isShutDown = true
	r.mutex.Unlock()
	r.closeAll()
}
