package main

import (
	"bytes"
	"fmt"
	"net/http"

	"github.com/coder/websocket"

	"whelk/engine/core"
)

const maxMessageBytes = 64 << 20

// engineSocket gives each WebSocket an engine of its own, which ends with it. A message is an id,
// a space and the request; the reply carries the same id.
func engineSocket(files scratch) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		// guard has already checked the origin.
		socket, err := websocket.Accept(w, r, &websocket.AcceptOptions{InsecureSkipVerify: true})
		if err != nil {
			return
		}
		defer socket.CloseNow()
		socket.SetReadLimit(maxMessageBytes)

		engine := core.New(files.openFile)
		defer engine.Close()
		for {
			_, message, err := socket.Read(r.Context())
			if err != nil {
				return
			}
			go func() {
				id, request, _ := bytes.Cut(message, []byte(" "))
				reply := fmt.Appendf(nil, "%s %s", id, engine.Handle(string(request)))
				_ = socket.Write(r.Context(), websocket.MessageText, reply)
			}()
		}
	}
}
