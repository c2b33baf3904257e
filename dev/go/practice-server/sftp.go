package main

import (
	"cmp"
	"context"
	"encoding/binary"
	"io"
	"iter"
	"net"
	"sync"

	"github.com/pkg/sftp"
	sshfx "github.com/pkg/sftp/v2/encoding/ssh/filexfer"
)

const maxPacketBytes = 256 << 10

// serveSftp runs pkg/sftp's server, except for the requests that ownReply takes.
func (s *session) serveSftp(context.Context) int {
	front, back := net.Pipe()
	var serving sync.WaitGroup
	defer serving.Wait()
	defer front.Close()
	server, err := sftp.NewServer(back, sftp.WithServerWorkingDirectory(s.Home))
	if err != nil {
		return 1
	}
	serving.Go(func() {
		_ = server.Serve()
		back.Close()
	})

	var sending sync.Mutex
	send := func(packet []byte) {
		sending.Lock()
		defer sending.Unlock()
		_, _ = s.channel.Write(packet)
	}
	go func() {
		for packet := range packets(front) {
			send(offerFsync(packet))
		}
	}()
	for packet := range packets(s.channel) {
		if reply, answered := s.ownReply(packet); !answered {
			_, _ = front.Write(packet)
		} else if reply == nil {
			return 1
		} else {
			send(reply)
		}
	}
	return 0
}

// ownReply leaves a packet that it has not answered to pkg/sftp.
func (s *session) ownReply(packet []byte) (reply []byte, answered bool) {
	var request sshfx.RequestPacket
	if request.UnmarshalBinary(packet[4:]) != nil {
		return nil, false
	}
	if reply, due := s.SftpFaults.badReply(&request); due {
		return reply, true
	}
	answer := cmp.Or(s.SftpFaults.answerAsFullDisk(request.Request), answerLikeOpenSSH(s.Home, request.Request))
	if answer == nil {
		return nil, false
	}
	reply, _ = sshfx.ComposePacket(answer.MarshalPacket(request.RequestID, nil))
	return reply, true
}

// packets gives SFTP packets, each with its length in front, until the stream ends or is malformed.
func packets(stream io.Reader) iter.Seq[[]byte] {
	return func(yield func([]byte) bool) {
		var length uint32
		for binary.Read(stream, binary.BigEndian, &length) == nil && length <= maxPacketBytes {
			packet := make([]byte, 4+length)
			binary.BigEndian.PutUint32(packet, length)
			if _, err := io.ReadFull(stream, packet[4:]); err != nil || !yield(packet) {
				return
			}
		}
	}
}
