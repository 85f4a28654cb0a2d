// Package fault_test runs two processes of the production binary on one PostgreSQL database and
// one private Redis server, and injects faults. docs/fault-tests.md describes the method.
package fault_test

import (
	"context"
	"fmt"
	"io/fs"
	"log"
	"os"
	"os/exec"
	"path/filepath"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	// waitTimeout only ends a test that has already failed.
	waitTimeout  = 2 * time.Minute
	pollInterval = 50 * time.Millisecond

	moduleDirectory = "../.."
)

// temporaryDirectory holds the binary and the Unix sockets. The path of
// t.TempDir can exceed the length limit of a socket's path.
var temporaryDirectory string

func TestMain(m *testing.M) {
	var err error
	if temporaryDirectory, err = os.MkdirTemp("", "areesh-"); err != nil {
		log.Fatal(err)
	}
	defer os.RemoveAll(temporaryDirectory)
	m.Run()
}

// buildBinary returns the path of the production binary.
var buildBinary = sync.OnceValues(func() (string, error) {
	// The test cache does not track what a subprocess reads. Listing the
	// source directories makes any change in them invalidate the cached result.
	if err := filepath.WalkDir(moduleDirectory, func(string, fs.DirEntry, error) error { return nil }); err != nil {
		return "", err
	}
	binaryPath := filepath.Join(temporaryDirectory, "areesh")
	command := exec.CommandContext(context.Background(),
		"go", "build", "-buildvcs=false", "-ldflags=-s", "-o", binaryPath, "areesh/server/cmd/areesh")
	if output, err := command.CombinedOutput(); err != nil {
		return "", fmt.Errorf("build server: %w\n%s", err, output)
	}
	return binaryPath, nil
})

// startProcess runs a command, which has the test's context, until the test ends.
func startProcess(t *testing.T, command *exec.Cmd) {
	t.Helper()
	require.NoError(t, command.Start())
	t.Cleanup(func() { _ = command.Wait() })
}

func killProcess(t *testing.T, command *exec.Cmd) {
	t.Helper()
	require.NoError(t, command.Process.Kill())
	require.EqualError(t, command.Wait(), "signal: killed")
}
