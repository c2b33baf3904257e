package main

import (
	"bytes"
	"errors"
	"os"
	"path/filepath"
	"slices"

	"golang.org/x/crypto/ssh"

	"whelk/dev/parent"
)

// round is one keyboard-interactive challenge, with the answers that pass it.
type round struct {
	Name, Instruction string
	Questions         []struct {
		Text, Answer string
		Echo         bool
	}
}

// authStage accepts any method of the first stage, and then asks for the stages after it.
func (s *settings) authStage(stages [][]string) (callbacks ssh.ServerAuthCallbacks) {
	verdict := func(conn ssh.ConnMetadata, passed bool) (*ssh.Permissions, error) {
		if !passed || conn.User() != s.Username {
			return nil, errors.New("refused")
		}
		if len(stages) > 1 {
			return nil, &ssh.PartialSuccessError{Next: s.authStage(stages[1:])}
		}
		return nil, nil
	}
	if slices.Contains(stages[0], "password") {
		callbacks.PasswordCallback = func(conn ssh.ConnMetadata, password []byte) (*ssh.Permissions, error) {
			return verdict(conn, string(password) == s.Password)
		}
	}
	if slices.Contains(stages[0], "publickey") {
		callbacks.PublicKeyCallback = func(conn ssh.ConnMetadata, key ssh.PublicKey) (*ssh.Permissions, error) {
			return verdict(conn, s.isAuthorized(key))
		}
	}
	if slices.Contains(stages[0], "keyboard-interactive") {
		callbacks.KeyboardInteractiveCallback = func(
			conn ssh.ConnMetadata, ask ssh.KeyboardInteractiveChallenge,
		) (*ssh.Permissions, error) {
			return verdict(conn, s.passesRounds(ask))
		}
	}
	return callbacks
}

func (s *settings) isAuthorized(key ssh.PublicKey) bool {
	text, _ := os.ReadFile(filepath.Join(s.Home, ".ssh", "authorized_keys"))
	for line := range bytes.Lines(text) {
		listed, _, _, _, err := ssh.ParseAuthorizedKey(line)
		if err == nil && bytes.Equal(listed.Marshal(), key.Marshal()) {
			return true
		}
	}
	return false
}

func (s *settings) passesRounds(ask ssh.KeyboardInteractiveChallenge) bool {
	for _, round := range s.Rounds {
		var texts, expected []string
		var echoes []bool
		for _, question := range round.Questions {
			texts = append(texts, question.Text)
			expected = append(expected, question.Answer)
			echoes = append(echoes, question.Echo)
		}
		answers, err := ask(round.Name, round.Instruction, texts, echoes)
		if err != nil {
			return false
		}
		parent.Report(parent.Event{"type": "answers", "answers": append([]string{}, answers...)})
		if !slices.Equal(answers, expected) {
			return false
		}
	}
	return true
}

func reportAttempt(conn ssh.ConnMetadata, method string, err error) {
	result := "accepted"
	if _, partial := errors.AsType[*ssh.PartialSuccessError](err); partial {
		result = "partial"
	} else if err != nil {
		result = "refused"
	}
	parent.Report(parent.Event{"type": "auth", "username": conn.User(), "method": method, "result": result})
}
