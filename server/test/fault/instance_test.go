package fault_test

import (
	"encoding/json"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"sync/atomic"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"
)

// instance is `areesh serve` in a process of its own.
type instance struct {
	t           *testing.T
	environment map[string]string
	command     *exec.Cmd
	// address is nil after kill, because the system can assign the port to another process.
	address atomic.Pointer[string]
}

func (i *instance) start() {
	i.t.Helper()
	binaryPath, err := buildBinary()
	require.NoError(i.t, err)
	logFile, err := os.Create(filepath.Join(i.t.TempDir(), "server.log"))
	require.NoError(i.t, err)
	defer logFile.Close()

	i.command = exec.CommandContext(i.t.Context(), binaryPath, "serve")
	i.command.Stdout, i.command.Stderr = logFile, logFile
	for name, value := range i.environment {
		i.command.Env = append(i.command.Env, name+"="+value)
	}
	startProcess(i.t, i.command)
	i.t.Cleanup(func() { printLogAfterFailure(i.t, logFile.Name()) })
	i.address.Store(new(readListenAddress(i.t, logFile.Name())))
}

func (i *instance) kill() {
	i.t.Helper()
	killProcess(i.t, i.command)
	i.address.Store(nil)
}

func (i *instance) sendSIGTERM() {
	i.t.Helper()
	require.NoError(i.t, i.command.Process.Signal(syscall.SIGTERM))
}

func (i *instance) getURL() string {
	return "http://" + *i.address.Load()
}

// readListenAddress waits for the first log line, which has the port that the system assigned.
func readListenAddress(t *testing.T, logPath string) string {
	t.Helper()
	hasLine := func() bool { return strings.Contains(readLog(logPath), "\n") }
	require.Eventually(t, hasLine, waitTimeout, pollInterval, "server log is empty")

	firstLine, _, _ := strings.Cut(readLog(logPath), "\n")
	var entry struct{ Address string }
	require.NoError(t, json.Unmarshal([]byte(firstLine), &entry), "first log line: %s", firstLine)
	return entry.Address
}

func printLogAfterFailure(t *testing.T, logPath string) {
	if !t.Failed() {
		return
	}
	for line := range strings.Lines(readLog(logPath)) {
		if !strings.Contains(line, `"level":"INFO"`) {
			t.Log(strings.TrimSpace(line))
		}
	}
}

func readLog(logPath string) string {
	content, _ := os.ReadFile(logPath) // An unreadable log is reported as empty.
	return string(content)
}
