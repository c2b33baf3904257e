package main

import (
	"encoding/json"
	"net/http"
	"os"
	"runtime"
)

// reportStats gives the figures that show a leak.
func reportStats(w http.ResponseWriter, _ *http.Request) {
	// Counted before collecting garbage, which would close leaked files and so hide them.
	descriptors, err := os.ReadDir("/dev/fd")
	if err != nil {
		http.Error(w, err.Error(), http.StatusInternalServerError)
		return
	}
	runtime.GC()
	var memory runtime.MemStats
	runtime.ReadMemStats(&memory)

	// A connection kept alive would be counted in the next reading.
	w.Header().Set("Connection", "close")
	_ = json.NewEncoder(w).Encode(map[string]any{
		"goroutines":  runtime.NumGoroutine(),
		"descriptors": len(descriptors),
		"heapBytes":   memory.HeapAlloc,
		"peakBytes":   memory.Sys,
	})
}
