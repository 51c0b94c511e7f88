//go:build linux

// Package faulttest_test runs the production binary as a process, and kills it or its dependencies.
// It needs redis-server, and PostgreSQL's initdb and postgres, and stops only what it started.
package faulttest_test

import (
	"errors"
	"fmt"
	"log"
	"os"
	"os/exec"
	"path/filepath"
	"runtime/debug"
	"slices"
	"testing"
)

// binaryPath is the kalitka binary that TestMain builds.
var binaryPath string

func TestMain(m *testing.M) {
	if err := buildAndRun(m); err != nil {
		log.Fatal(err)
	}
}

func buildAndRun(m *testing.M) (err error) {
	directory, err := os.MkdirTemp("", "kalitka-faulttest-*")
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, os.RemoveAll(directory)) }()
	binaryPath = filepath.Join(directory, "kalitka")
	raceFlag := fmt.Sprintf("-race=%t", isRaceEnabled())
	build := exec.Command("go", "build", raceFlag, "-buildvcs=false", "-o", binaryPath, "kalitka/server/cmd/kalitka") //nolint:noctx // TestMain has no context.
	if output, err := build.CombinedOutput(); err != nil {
		return fmt.Errorf("build %s: %w: %s", binaryPath, err, output)
	}
	m.Run()
	return nil
}

// isRaceEnabled lets the binary share the test's build cache, and its race detection.
func isRaceEnabled() bool {
	info, ok := debug.ReadBuildInfo()
	return ok && slices.Contains(info.Settings, debug.BuildSetting{Key: "-race", Value: "true"})
}
