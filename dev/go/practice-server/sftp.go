package main

import (
	"context"
	"encoding/binary"
	"io"
	"net"
	"sync"

	"github.com/pkg/sftp"
	sshfx "github.com/pkg/sftp/v2/encoding/ssh/filexfer"
)

const maxPacketBytes = 256 << 10

// serveSftp runs pkg/sftp's server, except for the requests that answerLikeOpenSSH takes.
func (s *session) serveSftp(context.Context) int {
	front, back := net.Pipe()
	defer front.Close()
	server, err := sftp.NewServer(back, sftp.WithServerWorkingDirectory(s.Home))
	if err != nil {
		return 1
	}
	go func() {
		_ = server.Serve()
		back.Close()
	}()

	var sending sync.Mutex
	send := func(packet []byte) {
		sending.Lock()
		defer sending.Unlock()
		_, _ = s.channel.Write(packet)
	}
	go eachPacket(front, send)
	eachPacket(s.channel, func(packet []byte) {
		if reply := s.ownReply(packet); reply != nil {
			send(reply)
		} else {
			_, _ = front.Write(packet)
		}
	})
	return 0
}

// ownReply is nil for a packet that is left to pkg/sftp.
func (s *session) ownReply(packet []byte) []byte {
	var request sshfx.RequestPacket
	if request.UnmarshalBinary(packet[4:]) != nil {
		return nil
	}
	answer := answerLikeOpenSSH(s.Home, request.Request)
	if answer == nil {
		return nil
	}
	reply, _ := sshfx.ComposePacket(answer.MarshalPacket(request.RequestID, nil))
	return reply
}

// eachPacket hands over SFTP packets, each with its length in front, until the stream ends or is malformed.
func eachPacket(stream io.Reader, handle func(packet []byte)) {
	var length uint32
	for binary.Read(stream, binary.BigEndian, &length) == nil && length <= maxPacketBytes {
		packet := make([]byte, 4+length)
		binary.BigEndian.PutUint32(packet, length)
		if _, err := io.ReadFull(stream, packet[4:]); err != nil {
			return
		}
		handle(packet)
	}
}
