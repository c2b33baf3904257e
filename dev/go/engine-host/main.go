// Command engine-host serves the SSH engine on loopback, to the browser preview and the tests.
package main

import (
	"context"
	"crypto/rand"
	"net"
	"net/http"
	"os"
	"syscall"

	"whelk/dev/parent"
)

type settings struct {
	// Origins are the web pages that may call.
	Origins []string
	// RoomBytes, unless it is 0, has the system refuse to let any file grow past it.
	RoomBytes uint64
}

func main() { parent.Run(serve) }

func serve(ctx context.Context, settings settings) error {
	if room := settings.RoomBytes; room > 0 {
		if err := syscall.Setrlimit(syscall.RLIMIT_FSIZE, &syscall.Rlimit{Cur: room, Max: room}); err != nil {
			return err
		}
	}
	folder, err := os.MkdirTemp("", "whelk-engine-")
	if err != nil {
		return err
	}
	defer os.RemoveAll(folder)
	root, err := os.OpenRoot(folder)
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return err
	}

	routes := http.NewServeMux()
	routes.Handle("GET /engine", engineSocket(scratch{root}))
	routes.HandleFunc("GET /stats", reportStats)
	scratch{root}.register(routes)

	token := rand.Text()
	failed := make(chan error, 1)
	go func() { failed <- http.Serve(listener, guard(token, settings.Origins, routes)) }()
	parent.Report(parent.Event{
		"type": "ready", "url": "http://" + listener.Addr().String(), "token": token, "scratch": folder,
	})
	select {
	case err := <-failed:
		return err
	case <-ctx.Done():
		return nil
	}
}
