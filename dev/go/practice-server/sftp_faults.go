package main

import (
	"encoding/binary"
	"sync"

	sshfx "github.com/pkg/sftp/v2/encoding/ssh/filexfer"
	"github.com/pkg/sftp/v2/encoding/ssh/filexfer/openssh"
)

// sftpFaults are the ways in which SFTP has been told to go wrong, on any connection.
type sftpFaults struct {
	RoomBytes  uint64
	BadReplies []struct{ Request, Kind string }
	mu         sync.Mutex
}

// badReply takes the next bad reply off the list, if it is for this request. An empty one ends the process.
func (f *sftpFaults) badReply(request *sshfx.RequestPacket) (reply []byte, due bool) {
	f.mu.Lock()
	defer f.mu.Unlock()
	if len(f.BadReplies) == 0 || "SSH_FXP_"+f.BadReplies[0].Request != request.Type().String() {
		return nil, false
	}
	kind := f.BadReplies[0].Kind
	f.BadReplies = f.BadReplies[1:]

	header := func(length uint32, packetType sshfx.PacketType, id uint32) []byte {
		return binary.BigEndian.AppendUint32(append(binary.BigEndian.AppendUint32(nil, length), byte(packetType)), id)
	}
	return map[string][]byte{
		"cutShort":  header(5, sshfx.PacketTypeStatus, request.RequestID),
		"wrongType": header(5, sshfx.PacketTypeVersion, request.RequestID),
		"unasked":   header(5, sshfx.PacketTypeStatus, ^request.RequestID),
		"oversized": header(1<<31, sshfx.PacketTypeData, request.RequestID),
	}[kind], true
}

// answerAsFullDisk answers as OpenSSH does when there is no room: a bare failure, which only statvfs explains.
func (f *sftpFaults) answerAsFullDisk(request sshfx.Packet) sshfx.Packet {
	if f.RoomBytes == 0 {
		return nil
	}
	switch request := request.(type) {
	case *sshfx.WritePacket:
		if request.Offset+uint64(len(request.Data)) > f.RoomBytes {
			return &sshfx.StatusPacket{StatusCode: sshfx.StatusFailure}
		}
	case *sshfx.ExtendedPacket:
		if request.ExtendedRequest == openssh.ExtensionStatVFS().Name {
			return &openssh.StatVFSExtendedReplyPacket{FragmentSize: 4096, Blocks: 1 << 20}
		}
	}
	return nil
}
