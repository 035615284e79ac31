//go:build faults

// Package faults tests the release binaries as separate processes: `npm run test:faults`.
package faults

import (
	"context"
	"flag"
	"log"
	"os"
	"os/exec"
	"testing"
)

var (
	seed      = flag.Uint64("seed", 2027, "seed of the payments and the faults")
	timeScale = flag.Int("time-scale", 20, "how many times sooner than in production stored retries fall due")
)

// binaryDirectory is outside the checkout, and is the working directory of every process.
var binaryDirectory string

func TestMain(m *testing.M) {
	if err := buildAndRun(m); err != nil {
		log.Fatal(err)
	}
}

func buildAndRun(m *testing.M) (err error) {
	if binaryDirectory, err = os.MkdirTemp("", "agaseke-faults-"); err != nil {
		return err
	}
	defer os.RemoveAll(binaryDirectory)
	build := exec.CommandContext(context.Background(), "go", "build", "-trimpath", "-o", binaryDirectory,
		"agaseke/server/cmd/server", "agaseke/server/cmd/admin", "agaseke/server/dev/fakes")
	build.Stderr = os.Stderr
	if err := build.Run(); err != nil {
		return err
	}
	m.Run()
	return nil
}
