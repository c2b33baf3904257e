package main

import (
	"crypto"
	"crypto/ecdsa"
	"crypto/ed25519"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/rsa"
	"encoding/pem"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"

	"golang.org/x/crypto/ssh"
)

func (s *settings) serverConfig() *ssh.ServerConfig {
	config := &ssh.ServerConfig{
		Config:          ssh.Config{RekeyThreshold: s.RekeyBytes},
		ServerVersion:   "SSH-2.0-WhelkPractice",
		BannerCallback:  func(ssh.ConnMetadata) string { return s.Banner },
		NoClientAuth:    len(s.Auth) == 0,
		AuthLogCallback: reportAttempt,
	}
	if !config.NoClientAuth {
		first := s.authStage(s.Auth)
		config.PasswordCallback = first.PasswordCallback
		config.PublicKeyCallback = first.PublicKeyCallback
		config.KeyboardInteractiveCallback = first.KeyboardInteractiveCallback
	}
	if s.LegacyOnly {
		config.KeyExchanges = []string{ssh.InsecureKeyExchangeDH14SHA1}
		config.Ciphers = []string{ssh.InsecureCipherAES128CBC}
		config.MACs = []string{ssh.HMACSHA1}
	}
	return config
}

// hostKey reads the key of one type from the key folder, making it first if need be.
func (s *settings) hostKey(keyType string) (ssh.Signer, error) {
	file := filepath.Join(s.KeyFolder, keyType)
	text, err := os.ReadFile(file)
	if errors.Is(err, fs.ErrNotExist) {
		if text, err = generateKey(keyType); err == nil {
			err = os.WriteFile(file, text, 0o600)
		}
	}
	if err != nil {
		return nil, err
	}
	return ssh.ParsePrivateKey(text)
}

func generateKey(keyType string) (text []byte, err error) {
	var key crypto.PrivateKey
	switch keyType {
	case "ed25519":
		_, key, err = ed25519.GenerateKey(rand.Reader)
	case "ecdsa":
		key, err = ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	case "rsa":
		key, err = rsa.GenerateKey(rand.Reader, 2048)
	default:
		err = fmt.Errorf("unknown host key type %q", keyType)
	}
	if err != nil {
		return nil, err
	}
	block, err := ssh.MarshalPrivateKey(key, "")
	if err != nil {
		return nil, err
	}
	return pem.EncodeToMemory(block), nil
}
