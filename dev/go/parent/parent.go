// Package parent talks to the process that started this one: settings come in on standard input,
// events go out on standard output, and both are lines of JSON.
package parent

import (
	"context"
	"encoding/json"
	"fmt"
	"io"
	"os"
	"os/signal"
	"sync"
	"syscall"
)

// Event is one line of output. Its "type" says which fields it has.
type Event map[string]any

var output sync.Mutex

// Report sends an event to the parent.
func Report(event Event) {
	output.Lock()
	defer output.Unlock()
	_ = json.NewEncoder(os.Stdout).Encode(event)
}

// Run reads the settings and calls serve. The context ends on a signal or when standard input closes,
// so that the program never outlives its parent.
func Run[Settings any](serve func(context.Context, Settings) error) {
	ctx, stop := signal.NotifyContext(context.Background(),
		syscall.SIGINT, syscall.SIGTERM, syscall.SIGHUP)
	// Noticing SIGPIPE turns a report to a dead parent into an error, where it would skip the clean-up.
	signal.Notify(make(chan os.Signal, 1), syscall.SIGPIPE)

	var settings Settings
	err := json.NewDecoder(os.Stdin).Decode(&settings)
	if err == nil {
		go func() {
			_, _ = io.Copy(io.Discard, os.Stdin)
			stop()
		}()
		err = serve(ctx, settings)
	}
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}
