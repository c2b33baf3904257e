package main

import (
	"context"
	"io"
	"sync"

	"golang.org/x/crypto/ssh"

	"whelk/dev/parent"
)

// session is one session channel, which runs at most one program.
type session struct {
	*settings
	channel  ssh.Channel
	hungUp   <-chan struct{}
	terminal *terminal
}

// program runs on a session's channel until it is done or the context ends, and gives its exit status:
// negative when it has none.
type program func(context.Context) int

// serveSession returns when the channel closes. Its program, which may take longer to end, joins work.
func (s *settings) serveSession(ctx context.Context, offer ssh.NewChannel, work *sync.WaitGroup) {
	channel, requests, err := offer.Accept()
	if err != nil {
		return
	}
	ctx, hangUp := context.WithCancel(ctx)
	defer hangUp()

	session := &session{settings: s, channel: channel, hungUp: ctx.Done()}
	started := false
	for request := range requests {
		if started || request.Type == "window-change" {
			_ = request.Reply(request.Type == "window-change" && session.resize(request.Payload), nil)
			continue
		}
		if request.Type == "pty-req" {
			_ = request.Reply(!s.NoTerminal && session.openTerminal(request.Payload), nil)
			continue
		}
		run := session.programFor(request)
		started = run != nil
		_ = request.Reply(started, nil)
		if started {
			work.Go(func() { session.finish(run(ctx)) })
		}
	}
	// A running shell keeps its terminal until it ends: without one, it may not pass the hang-up to its jobs.
	if !started {
		session.closeTerminal()
	}
}

// programFor gives nil unless the request starts something that this server allows.
func (s *session) programFor(request *ssh.Request) program {
	var argument struct{ Text string }
	_ = ssh.Unmarshal(request.Payload, &argument)
	switch {
	case request.Type == "shell" && s.Shell:
		parent.Report(parent.Event{"type": "shell"})
		return s.shell()
	case request.Type == "exec" && s.Shell:
		parent.Report(parent.Event{"type": "exec", "command": argument.Text})
		return s.shell("-c", argument.Text)
	case request.Type == "subsystem" && argument.Text == "sftp" && s.Sftp:
		parent.Report(parent.Event{"type": "sftp"})
		return s.serveSftp
	}
	return nil
}

func (s *session) finish(status int) {
	s.closeTerminal()
	_ = s.channel.CloseWrite()
	if status >= 0 {
		_, _ = s.channel.SendRequest("exit-status", false, ssh.Marshal(struct{ Status uint32 }{uint32(status)}))
	}
	s.channel.Close()
}

// input is what the client types.
func (s *session) input() io.Reader {
	if s.RecordInput {
		return io.TeeReader(s.channel, inputReporter{})
	}
	return s.channel
}

type inputReporter struct{}

func (inputReporter) Write(data []byte) (int, error) {
	parent.Report(parent.Event{"type": "input", "base64": data})
	return len(data), nil
}
