package main

import (
	"io"
	"os"
	"os/exec"

	"github.com/creack/pty"
	"golang.org/x/crypto/ssh"
	"golang.org/x/sys/unix"

	"whelk/dev/parent"
)

// terminal is a pseudo-terminal: the server holds the master, and the program the tty.
type terminal struct {
	master, tty *os.File
	term        string
}

func (s *session) openTerminal(payload []byte) bool {
	var request struct {
		Term       string
		Cols, Rows uint32
		Rest       []byte `ssh:"rest"`
	}
	if s.terminal != nil || ssh.Unmarshal(payload, &request) != nil {
		return false
	}
	master, tty, err := pty.Open()
	if err != nil {
		return false
	}
	s.terminal = &terminal{master, tty, request.Term}
	defer parent.Report(parent.Event{"type": "pty", "term": request.Term, "cols": request.Cols, "rows": request.Rows})
	return s.terminal.setSize(request.Cols, request.Rows)
}

func (s *session) closeTerminal() {
	if s.terminal != nil {
		s.terminal.tty.Close()
		s.terminal.master.Close()
	}
}

func (s *session) resize(payload []byte) bool {
	var request struct{ Cols, Rows, Width, Height uint32 }
	if s.terminal == nil || ssh.Unmarshal(payload, &request) != nil {
		return false
	}
	defer parent.Report(parent.Event{"type": "window-change", "cols": request.Cols, "rows": request.Rows})
	return s.terminal.setSize(request.Cols, request.Rows)
}

func (t *terminal) setSize(cols, rows uint32) bool {
	return pty.Setsize(t.master, &pty.Winsize{Cols: uint16(cols), Rows: uint16(rows)}) == nil
}

func (s *session) runOnTerminal(cmd *exec.Cmd) error {
	t := s.terminal
	cmd.Env = append(cmd.Env, "TERM="+t.term)
	cmd.Stdin, cmd.Stdout, cmd.Stderr = t.tty, t.tty, t.tty
	cmd.SysProcAttr.Setctty = true
	if err := cmd.Start(); err != nil {
		return err
	}
	t.tty.Close()
	go func() { _, _ = io.Copy(t.master, s.input()) }()
	exited := make(chan error, 1)
	go func() { exited <- cmd.Wait() }()

	// A background job can hold the tty open for good, so silence after the exit also ends the output.
	buffer := make([]byte, 32<<10)
	for {
		hasExited := len(exited) > 0
		if t.isSilent() {
			if hasExited {
				break
			}
			continue
		}
		n, err := t.master.Read(buffer)
		if err != nil {
			break
		}
		if _, err := s.channel.Write(buffer[:n]); err != nil && hasExited {
			break
		}
	}
	return <-exited
}

// isSilent is true when a read would still block after a fifth of a second.
func (t *terminal) isSilent() (silent bool) {
	if master, err := t.master.SyscallConn(); err == nil {
		_ = master.Control(func(fd uintptr) {
			for {
				ready, err := unix.Poll([]unix.PollFd{{Fd: int32(fd), Events: unix.POLLIN}}, 200)
				if err != unix.EINTR {
					silent = ready == 0
					return
				}
			}
		})
	}
	return silent
}
