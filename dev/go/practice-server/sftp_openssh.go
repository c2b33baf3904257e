package main

import (
	"encoding/binary"
	"errors"
	"io/fs"
	"os"
	"path/filepath"
	"syscall"

	sshfx "github.com/pkg/sftp/v2/encoding/ssh/filexfer"
	"github.com/pkg/sftp/v2/encoding/ssh/filexfer/openssh"
)

// answerLikeOpenSSH answers the requests on which pkg/sftp's server is looser than OpenSSH's, in ways that
// would hide a client's faults: it leaves symlinks unresolved, ignores a new folder's mode, renames over
// a file, and removes files and folders alike. For any other request it returns nil.
func answerLikeOpenSSH(home string, request sshfx.Packet) sshfx.Packet {
	// Not filepath.Join, which would drop a ".." that follows a symlink.
	local := func(path string) string {
		if filepath.IsAbs(path) {
			return path
		}
		return home + "/" + path
	}
	switch request := request.(type) {
	case *sshfx.RealPathPacket:
		path, err := realPath(local(request.Path))
		if err != nil {
			return status(err)
		}
		return &sshfx.NamePacket{Entries: []*sshfx.NameEntry{{Filename: path, Longname: path}}}
	case *sshfx.MkdirPacket:
		mode := fs.ModePerm
		if request.Attrs.HasPermissions() {
			mode = fs.FileMode(request.Attrs.GetPermissions().Perm())
		}
		return status(os.Mkdir(local(request.Path), mode))
	case *sshfx.RenamePacket:
		if _, err := os.Lstat(local(request.NewPath)); err == nil {
			return status(fs.ErrExist)
		}
		return status(os.Rename(local(request.OldPath), local(request.NewPath)))
	case *sshfx.RemovePacket:
		return status(syscall.Unlink(local(request.Path)))
	case *sshfx.RmdirPacket:
		return status(syscall.Rmdir(local(request.Path)))
	case *sshfx.ExtendedPacket:
		if request.ExtendedRequest == openssh.ExtensionFSync().Name { // Practice files need not survive a power cut.
			return status(nil)
		}
	}
	return nil
}

// offerFsync adds to the server's greeting the extension by which a client tells a disk from object storage.
func offerFsync(packet []byte) []byte {
	if sshfx.PacketType(packet[4]) == sshfx.PacketTypeVersion {
		extension, _ := openssh.ExtensionFSync().MarshalBinary()
		packet = append(packet, extension...)
		binary.BigEndian.PutUint32(packet, uint32(len(packet)-4))
	}
	return packet
}

// realPath resolves every symlink. The last part of the path need not exist.
func realPath(path string) (string, error) {
	resolved, err := filepath.EvalSymlinks(path)
	if !errors.Is(err, fs.ErrNotExist) {
		return resolved, err
	}
	folder, name := filepath.Split(path)
	if target, err := os.Readlink(path); err == nil {
		if !filepath.IsAbs(target) {
			target = folder + target
		}
		return realPath(target)
	}
	resolved, err = filepath.EvalSymlinks(folder)
	return filepath.Join(resolved, name), err
}

func status(err error) sshfx.Packet {
	switch {
	case err == nil:
		return &sshfx.StatusPacket{StatusCode: sshfx.StatusOK}
	case errors.Is(err, fs.ErrNotExist), errors.Is(err, syscall.ENOTDIR):
		return &sshfx.StatusPacket{StatusCode: sshfx.StatusNoSuchFile}
	case errors.Is(err, fs.ErrPermission):
		return &sshfx.StatusPacket{StatusCode: sshfx.StatusPermissionDenied}
	}
	return &sshfx.StatusPacket{StatusCode: sshfx.StatusFailure}
}
