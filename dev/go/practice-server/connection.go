package main

import (
	"context"
	"net"
	"sync"
	"time"

	"golang.org/x/crypto/ssh"

	"whelk/dev/parent"
)

// A client hears that a channel has closed just before its slot here is free, so a refusal waits this long.
const slotGrace = 100 * time.Millisecond

// serveConnection returns once the connection, and every process that it started, has ended.
func (s *settings) serveConnection(ctx context.Context, socket net.Conn, config *ssh.ServerConfig) {
	parent.Report(parent.Event{"type": "connect"})
	defer parent.Report(parent.Event{"type": "disconnect"})
	var work sync.WaitGroup
	defer work.Wait()
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	context.AfterFunc(ctx, func() { socket.Close() })

	conn, channels, requests, err := ssh.NewServerConn(socket, config)
	if err != nil {
		return
	}
	go s.serveGlobalRequests(ctx, conn, requests)

	slots := make(chan struct{}, s.MaxSessions)
	for offer := range channels {
		switch offer.ChannelType() {
		case "session":
			work.Go(func() {
				if !takeSlot(slots) {
					_ = offer.Reject(ssh.ConnectionFailed, "open failed")
					return
				}
				s.serveSession(ctx, offer, &work)
				<-slots
			})
		case "direct-tcpip":
			go s.forwardOut(offer)
		default:
			_ = offer.Reject(ssh.UnknownChannelType, "unknown channel type")
		}
	}
}

func takeSlot(slots chan struct{}) bool {
	if len(slots) == cap(slots) {
		time.Sleep(slotGrace)
	}
	select {
	case slots <- struct{}{}:
		return true
	default:
		return false
	}
}
