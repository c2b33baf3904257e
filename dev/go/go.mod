module whelk/dev

go 1.26.3

require (
	github.com/coder/websocket v1.8.17
	github.com/creack/pty v1.1.25
	github.com/pkg/sftp v1.13.13
	github.com/pkg/sftp/v2 v2.0.0-alpha2
	golang.org/x/crypto v0.62.0
	golang.org/x/sys v0.51.0
	whelk/engine v0.0.0
)

require (
	github.com/ProtonMail/go-crypto v1.5.2 // indirect
	github.com/klauspost/compress v1.21.1 // indirect
	github.com/kr/fs v0.1.0 // indirect
	github.com/wzshiming/socks5 v0.8.0 // indirect
	github.com/youmark/pkcs8 v0.0.0-20240726163527-a2c0da244d78 // indirect
	golang.org/x/sync v0.25.0 // indirect
)

replace whelk/engine => ../../modules/ssh-engine/go
