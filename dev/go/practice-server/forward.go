package main

import (
	"context"
	"fmt"
	"io"
	"net"
	"sync"

	"golang.org/x/crypto/ssh"

	"whelk/dev/parent"
)

// route opens a direct-tcpip or forwarded-tcpip channel (RFC 4254, section 7.2).
type route struct {
	Host       string
	Port       uint32
	OriginHost string
	OriginPort uint32
}

type binding struct {
	Host string
	Port uint32
}

func (s *settings) forwardOut(offer ssh.NewChannel) {
	var to route
	if !s.Forwarding || ssh.Unmarshal(offer.ExtraData(), &to) != nil {
		_ = offer.Reject(ssh.Prohibited, "open failed")
		return
	}
	parent.Report(parent.Event{"type": "direct-tcpip", "host": to.Host, "port": to.Port})
	socket, err := net.Dial("tcp", net.JoinHostPort(to.Host, fmt.Sprint(to.Port)))
	if err != nil {
		_ = offer.Reject(ssh.ConnectionFailed, err.Error())
		return
	}
	splice(socket.(*net.TCPConn), offer.Accept)
}

func (s *settings) serveGlobalRequests(ctx context.Context, conn ssh.Conn, requests <-chan *ssh.Request) {
	listeners := map[binding]net.Listener{}
	for request := range requests {
		parent.Report(parent.Event{"type": "request", "name": request.Type})
		var bind binding
		allowed := s.Forwarding && ssh.Unmarshal(request.Payload, &bind) == nil
		switch {
		case allowed && request.Type == "tcpip-forward":
			listener, port, err := listen(ctx, bind.Port)
			_ = request.Reply(err == nil, ssh.Marshal(struct{ Port uint32 }{port}))
			if err == nil {
				bind.Port = port
				listeners[bind] = listener
				go forwardIn(conn, listener, bind)
			}
		case allowed && request.Type == "cancel-tcpip-forward" && listeners[bind] != nil:
			listeners[bind].Close()
			delete(listeners, bind)
			_ = request.Reply(true, nil)
		default:
			_ = request.Reply(false, nil)
		}
	}
}

func forwardIn(conn ssh.Conn, listener *net.TCPListener, bind binding) {
	for {
		socket, err := listener.AcceptTCP()
		if err != nil {
			return
		}
		origin := socket.RemoteAddr().(*net.TCPAddr)
		payload := ssh.Marshal(route{bind.Host, bind.Port, origin.IP.String(), uint32(origin.Port)})
		go splice(socket, func() (ssh.Channel, <-chan *ssh.Request, error) {
			return conn.OpenChannel("forwarded-tcpip", payload)
		})
	}
}

// splice copies both ways between a socket and a channel, passing on each direction's end separately.
func splice(socket *net.TCPConn, open func() (ssh.Channel, <-chan *ssh.Request, error)) {
	defer socket.Close()
	channel, requests, err := open()
	if err != nil {
		return
	}
	defer channel.Close()

	var directions sync.WaitGroup
	directions.Go(func() {
		_, _ = io.Copy(channel, socket)
		_ = channel.CloseWrite()
	})
	directions.Go(func() {
		_, _ = io.Copy(socket, channel)
		_ = socket.CloseWrite()
		// Once the channel has closed altogether, there is no use in waiting for the socket's next bytes.
		go func() {
			ssh.DiscardRequests(requests)
			_ = socket.CloseRead()
		}()
	})
	directions.Wait()
}
