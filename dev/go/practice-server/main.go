// Command practice-server is an SSH server on loopback for trying Whelk and for its tests. Its shell is
// a real one, with the rights of the user who started it.
package main

import (
	"context"
	"net"
	"sync"

	"golang.org/x/crypto/ssh"

	"whelk/dev/parent"
)

// settings are described in dev/processes/practice-settings.ts.
type settings struct {
	Port         uint32
	Home         string
	KeyFolder    string
	HostKeyTypes []string

	Username string
	Password string
	Auth     [][]string
	Rounds   []round
	Banner   string

	ShellCommand []string
	Env          map[string]string

	Shell       bool
	NoTerminal  bool
	Sftp        bool
	Forwarding  bool
	MaxSessions int
	LegacyOnly  bool
	RekeyBytes  uint64
	RecordInput bool
	SftpFaults  sftpFaults
}

func main() { parent.Run(serve) }

func serve(ctx context.Context, s *settings) error {
	config := s.serverConfig()
	var hostKeys []map[string]string
	for _, keyType := range s.HostKeyTypes {
		signer, err := s.hostKey(keyType)
		if err != nil {
			return err
		}
		config.AddHostKey(signer)
		key := signer.PublicKey()
		hostKeys = append(hostKeys, map[string]string{"algo": key.Type(), "fingerprint": ssh.FingerprintSHA256(key)})
	}

	listener, port, err := listen(ctx, s.Port)
	if err != nil {
		return err
	}
	parent.Report(parent.Event{"type": "ready", "port": port, "hostKeys": hostKeys})

	var connections sync.WaitGroup
	for {
		socket, err := listener.Accept()
		if ctx.Err() != nil {
			connections.Wait()
			return nil
		}
		if err != nil {
			return err
		}
		connections.Go(func() { s.serveConnection(ctx, socket, config) })
	}
}

// listen binds a loopback port until the context ends, and tells which port 0 became.
func listen(ctx context.Context, port uint32) (*net.TCPListener, uint32, error) {
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1), Port: int(port)})
	if err != nil {
		return nil, 0, err
	}
	context.AfterFunc(ctx, func() { listener.Close() })
	return listener, uint32(listener.Addr().(*net.TCPAddr).Port), nil
}
