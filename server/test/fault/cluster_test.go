package fault_test

import (
	"bytes"
	"encoding/hex"
	"io"
	"log"
	"maps"
	"net"
	"net/http/httptest"
	"net/http/httputil"
	"net/url"
	"sync/atomic"
	"testing"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"areesh/server/dev/fake"
	"areesh/server/internal/auth"
	"areesh/server/internal/database"
	"areesh/server/internal/model"
	"areesh/server/test/fixture"
	"areesh/server/test/testdb"
)

// A cluster has up to seven PostgreSQL connections: three for each instance and one for the test.
// The semaphore keeps the total low on a machine that runs many tests in parallel.
var clusterSemaphore = make(chan struct{}, 3)

var secretKey = bytes.Repeat([]byte{0xA5}, 32)

// cluster is a deployment of two instances behind a load balancer, with one owner and their property.
type cluster struct {
	t             *testing.T
	db            *gorm.DB
	redis         *redisServer
	processor     *processorServer
	sms           *smsGateway
	first, second instance
	// url is the origin of the load balancer.
	url string

	owner    auth.SignIn
	property model.Property
}

// startCluster runs a cluster until the test ends. overrides replace environment variables.
func startCluster(t *testing.T, overrides ...map[string]string) *cluster {
	t.Helper()
	clusterSemaphore <- struct{}{}
	t.Cleanup(func() { <-clusterSemaphore })
	databaseURL := testdb.CreateDatabase(t)
	db, err := database.Open(databaseURL, 1, clockwork.NewRealClock())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })

	c := &cluster{t: t, db: db, redis: startRedis(t), processor: startProcessor(t), sms: startSMSGateway(t)}
	c.url = startLoadBalancer(t, c.listInstances())
	environment := c.buildEnvironment(databaseURL)
	for _, override := range overrides {
		maps.Copy(environment, override)
	}
	for _, instance := range c.listInstances() {
		instance.t, instance.environment = t, environment
		instance.start()
	}

	c.owner = c.signInAsNewUser()
	// The strict policy refunds half, so the processor would accept a second refund of one charge.
	c.property = fixture.CreateProperty(t, db, c.owner.User, func(property *model.Property) {
		property.CancelPolicy = model.CancelPolicyStrict
	})
	return c
}

// startLoadBalancer alternates between instances, and responds with 502 in place of a killed one.
func startLoadBalancer(t *testing.T, instances []*instance) (origin string) {
	var requestCount atomic.Int64
	server := httptest.NewServer(&httputil.ReverseProxy{
		Rewrite: func(request *httputil.ProxyRequest) {
			target := instances[int(requestCount.Add(1))%len(instances)]
			if address := target.address.Load(); address != nil {
				request.SetURL(&url.URL{Scheme: "http", Host: *address})
			}
		},
		ErrorLog: log.New(io.Discard, "", 0),
	})
	t.Cleanup(server.Close)
	return server.URL
}

func (c *cluster) buildEnvironment(databaseURL string) map[string]string {
	processorClient := fake.NewProcessorClient(c.processor.url)
	// No test sends mail, but the settings are required.
	smtpHost, smtpPort, _ := net.SplitHostPort(c.sms.server.Listener.Addr().String())
	return map[string]string{
		"DATABASE_URL":              databaseURL,
		"DATABASE_POOL_SIZE":        "3",
		"REDIS_URL":                 c.redis.url,
		"HTTP_ADDRESS":              "127.0.0.1:0",
		"PUBLIC_URL":                c.url,
		"PASSKEY_DOMAIN":            "areesh.example",
		"SIGNING_KEY":               hex.EncodeToString(secretKey),
		"ENCRYPTION_KEY":            hex.EncodeToString(secretKey),
		"MEDIA_DIRECTORY":           c.t.TempDir(),
		"PAYMENT_PROCESSOR_URL":     processorClient.BaseURL,
		"PAYMENT_PROCESSOR_API_KEY": processorClient.APIKey,
		"PAYMENT_WEBHOOK_SECRET":    processorClient.WebhookSecret,
		"SMS_URL":                   c.sms.server.URL,
		"SMS_BODY_TEMPLATE":         `{"phone":"{{.Phone}}","text":"{{.Text}}"}`,
		"SUPPORT_EMAIL":             "support@areesh.example",
		"SMTP_HOST":                 smtpHost,
		"SMTP_PORT":                 smtpPort,
		"SMTP_FROM":                 "server@areesh.example",
	}
}

func (c *cluster) listInstances() []*instance {
	return []*instance{&c.first, &c.second}
}

func (c *cluster) signInAsNewUser() auth.SignIn {
	c.t.Helper()
	sessions := auth.Service{Clock: clockwork.NewRealClock(), SigningKey: secretKey}
	signIn, err := sessions.CreateSession(c.db, fixture.CreateUser(c.t, c.db))
	require.NoError(c.t, err)
	return signIn
}

// skipOutboxDelays ends every lease and retry delay, because the production clock cannot be advanced.
func (c *cluster) skipOutboxDelays() {
	assert.NoError(c.t, c.db.Exec("UPDATE outbox_tasks SET next_attempt_at = created_at WHERE next_attempt_at > created_at").Error)
}

// isSettled reports whether the instances have applied every payment and run every outbox task.
func (c *cluster) isSettled() bool {
	return c.hasNoRows("SELECT FROM outbox_tasks UNION ALL SELECT FROM payments WHERE status = 'pending'")
}

func (c *cluster) waitUntilSettled() {
	c.t.Helper()
	require.Eventually(c.t, c.isSettled, waitTimeout, pollInterval, "outbox tasks or pending payments remain")
}

func (c *cluster) hasNoRows(query string) bool {
	var isEmpty bool
	assert.NoError(c.t, c.db.Raw("SELECT NOT EXISTS ("+query+")").Scan(&isEmpty).Error)
	return isEmpty
}

func selectRows[Row any](c *cluster, query string) []Row {
	c.t.Helper()
	var rows []Row
	require.NoError(c.t, c.db.Raw(query).Scan(&rows).Error)
	return rows
}
