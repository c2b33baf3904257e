package main

import (
	"context"
	"fmt"
	"io"
	"os/exec"
	"slices"
	"sync"
	"syscall"
	"time"
)

// How long a process has to obey a hang-up before it is killed.
const hangUpGrace = 2 * time.Second

func (s *session) shell(args ...string) program {
	return func(ctx context.Context) int {
		cmd := exec.CommandContext(ctx, s.ShellCommand[0], slices.Concat(s.ShellCommand[1:], args)...)
		cmd.Dir = s.Home
		cmd.Env = []string{"SSH_CONNECTION=127.0.0.1 0 127.0.0.1 0"} // This keeps mosh-server on loopback too.
		for name, value := range s.Env {
			cmd.Env = append(cmd.Env, name+"="+value)
		}
		cmd.SysProcAttr = &syscall.SysProcAttr{Setsid: true}
		cmd.Cancel = func() error {
			// Bash can miss a hang-up that arrives just as it returns to its prompt.
			time.AfterFunc(hangUpGrace/4, func() { _ = cmd.Process.Signal(syscall.SIGHUP) })
			return syscall.Kill(-cmd.Process.Pid, syscall.SIGHUP)
		}
		cmd.WaitDelay = hangUpGrace

		run := s.runOnPipes
		if s.terminal != nil {
			run = s.runOnTerminal
		}
		if err := run(cmd); cmd.ProcessState == nil {
			fmt.Fprintln(s.channel.Stderr(), err)
		}
		return cmd.ProcessState.ExitCode()
	}
}

// runOnPipes copies the output itself: left to Wait, a slow reader would lose some after WaitDelay.
func (s *session) runOnPipes(cmd *exec.Cmd) error {
	stdin, err := cmd.StdinPipe()
	if err != nil {
		return err
	}
	stdout, err := cmd.StdoutPipe()
	if err != nil {
		return err
	}
	stderr, err := cmd.StderrPipe()
	if err != nil {
		return err
	}
	if err := cmd.Start(); err != nil {
		return err
	}
	go func() {
		_, _ = io.Copy(stdin, s.input())
		stdin.Close()
	}()
	var output sync.WaitGroup
	output.Go(func() { _, _ = io.Copy(s.channel, stdout) })
	output.Go(func() { _, _ = io.Copy(s.channel.Stderr(), stderr) })
	copied := make(chan struct{})
	go func() {
		output.Wait()
		close(copied)
	}()
	select {
	case <-copied:
	case <-s.hungUp:
	}
	return cmd.Wait()
}
