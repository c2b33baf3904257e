package main

import (
	"archive/zip"
	"errors"
	"io"
	"io/fs"
	"mime"
	"net/http"
	"os"
	"path"
	"path/filepath"
	"time"
)

// scratch stands in for a phone's private files. os.Root keeps every path, and every symlink, inside it.
type scratch struct{ root *os.Root }

func (s scratch) register(routes *http.ServeMux) {
	routes.Handle("GET /files/{name...}", fileHandler(s.get))
	routes.Handle("PUT /files/{name...}", s.write(os.O_TRUNC))
	routes.Handle("PATCH /files/{name...}", s.write(os.O_APPEND))
	routes.Handle("POST /files/{name...}", fileHandler(s.makeFolder))
	routes.Handle("DELETE /files/{name...}", fileHandler(s.remove))
}

// openFile is the engine's only way to a local file. It takes a full path.
func (s scratch) openFile(name string, flags int, mode os.FileMode) (*os.File, error) {
	inside, err := filepath.Rel(s.root.Name(), name)
	if err != nil {
		return nil, err
	}
	return s.open(inside, flags, mode)
}

// open makes the folder of a reserved file. A phone does that at once, and a browser would need a request for it.
func (s scratch) open(name string, flags int, mode os.FileMode) (*os.File, error) {
	if reserved, _ := path.Match("cache/*/*", name); reserved && flags&os.O_CREATE != 0 {
		s.root.MkdirAll(path.Dir(name), 0o700) // If this fails so does opening.
	}
	return s.root.OpenFile(name, flags, mode)
}

type fileHandler func(w http.ResponseWriter, r *http.Request, name string) error

func (handle fileHandler) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	if err := handle(w, r, r.PathValue("name")); errors.Is(err, fs.ErrNotExist) {
		http.NotFound(w, r)
	} else if err != nil {
		http.Error(w, err.Error(), http.StatusBadRequest)
	}
}

func (s scratch) get(w http.ResponseWriter, r *http.Request, name string) error {
	file, err := s.root.Open(name)
	if err != nil {
		return err
	}
	defer file.Close()
	if info, err := file.Stat(); err == nil && info.IsDir() {
		return s.getFolder(w, name)
	}
	disposition := mime.FormatMediaType("attachment", map[string]string{"filename": path.Base(name)})
	w.Header().Set("Content-Disposition", disposition)
	w.Header().Set("Content-Type", "application/octet-stream")
	http.ServeContent(w, r, name, time.Time{}, file)
	return nil
}

// getFolder serves a folder as a zip, since a browser can only download files.
func (s scratch) getFolder(w http.ResponseWriter, name string) error {
	folder, err := fs.Sub(s.root.FS(), name)
	if err != nil {
		return err
	}
	w.Header().Set("Content-Type", "application/zip")
	archive := zip.NewWriter(w)
	return errors.Join(archive.AddFS(folder), archive.Close())
}

func (s scratch) write(flag int) fileHandler {
	return func(_ http.ResponseWriter, r *http.Request, name string) error {
		file, err := s.open(name, os.O_WRONLY|os.O_CREATE|flag, 0o666)
		if err != nil {
			return err
		}
		_, err = io.Copy(file, r.Body)
		return errors.Join(err, file.Close())
	}
}

func (s scratch) makeFolder(_ http.ResponseWriter, _ *http.Request, name string) error {
	return s.root.MkdirAll(name, 0o700)
}

func (s scratch) remove(_ http.ResponseWriter, _ *http.Request, name string) error {
	return s.root.RemoveAll(name)
}
