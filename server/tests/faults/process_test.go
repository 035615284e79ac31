//go:build faults

package faults

import (
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"

	"agaseke/server/dev/fixture"
)

// process is a child process. It is killed when the test ends.
type process struct {
	*exec.Cmd
	outputPath string
	exited     chan struct{}
}

// startProcess runs program with no environment but settings, and stores its output in outputDirectory.
func startProcess(t *testing.T, outputDirectory string, settings []string, program string, args ...string) (*process, error) {
	output, err := os.CreateTemp(outputDirectory, filepath.Base(program)+"-*.log")
	if err != nil {
		return nil, err
	}
	defer output.Close()
	child := &process{Cmd: exec.CommandContext(t.Context(), program, args...), outputPath: output.Name(), exited: make(chan struct{})}
	child.Dir, child.Env = binaryDirectory, append([]string{}, settings...)
	child.Stdout, child.Stderr = output, output
	if err := child.Start(); err != nil {
		return nil, err
	}
	go func() {
		// Callers read the result from ProcessState.
		_ = child.Wait()
		close(child.exited)
	}()
	t.Cleanup(func() { <-child.exited })
	return child, nil
}

func (p *process) hasExited() bool {
	select {
	case <-p.exited:
		return true
	default:
		return false
	}
}

// waitForOutput returns the first match of pattern in the process's output, with its groups.
func (p *process) waitForOutput(t *testing.T, pattern string) (match []string, err error) {
	expression := regexp.MustCompile(pattern)
	err = fixture.WaitUntil(t.Context(), func() (bool, error) {
		hasExited := p.hasExited()
		output, err := os.ReadFile(p.outputPath)
		if match = expression.FindStringSubmatch(string(output)); match == nil && hasExited {
			return false, fmt.Errorf("%s exited: %s", p.Path, output)
		}
		return match != nil, err
	})
	return match, err
}

// runCommand returns the output of a command that must succeed.
func runCommand(t *testing.T, settings []string, program string, args ...string) string {
	t.Helper()
	command := exec.CommandContext(t.Context(), program, args...)
	command.Dir, command.Env = binaryDirectory, settings
	output, err := command.CombinedOutput()
	require.NoError(t, err, "%s", output)
	return string(output)
}
