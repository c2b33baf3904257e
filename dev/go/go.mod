module whelk/dev

go 1.26.0

require (
	github.com/coder/websocket v1.8.17
	github.com/creack/pty v1.1.25
	github.com/pkg/sftp v1.13.13
	github.com/pkg/sftp/v2 v2.0.0-alpha2
	golang.org/x/crypto v0.62.0
	golang.org/x/sys v0.51.0
	whelk/engine v0.0.0
)

require github.com/kr/fs v0.1.0 // indirect

replace whelk/engine => ../../modules/ssh-engine/go
