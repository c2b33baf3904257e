package main

import (
	"archive/zip"
	"errors"
	"io"
	"io/fs"
	"mime"
	"mime/multipart"
	"net/http"
	"net/url"
	"os"
	"path"
	"path/filepath"
	"strings"
	"time"
)

// scratch stands in for a phone's private files. os.Root keeps every path, and every symlink, inside it.
type scratch struct{ root *os.Root }

func (s scratch) register(routes *http.ServeMux) {
	routes.Handle("GET /files/{name...}", fileHandler(s.get))
	routes.Handle("POST /files", fileHandler(s.change))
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

type fileHandler func(w http.ResponseWriter, r *http.Request) error

func (handle fileHandler) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	if err := handle(w, r); errors.Is(err, fs.ErrNotExist) {
		http.NotFound(w, r)
	} else if err != nil {
		http.Error(w, err.Error(), http.StatusBadRequest)
	}
}

func (s scratch) get(w http.ResponseWriter, r *http.Request) error {
	name := r.PathValue("name")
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

// change takes a form in which each part is one change. A part's name is an action, a space and an escaped path.
func (s scratch) change(_ http.ResponseWriter, r *http.Request) error {
	parts, err := r.MultipartReader()
	for err == nil {
		var part *multipart.Part
		if part, err = parts.NextPart(); err == io.EOF {
			return nil
		} else if err == nil {
			err = s.apply(part)
		}
	}
	return err
}

func (s scratch) apply(part *multipart.Part) error {
	action, escaped, _ := strings.Cut(part.FormName(), " ")
	name, err := url.PathUnescape(escaped)
	if err != nil {
		return err
	}
	switch action {
	case "put":
		return s.write(name, os.O_TRUNC, part)
	case "append":
		return s.write(name, os.O_APPEND, part)
	case "makeFolder":
		return s.root.MkdirAll(name, 0o700)
	case "remove":
		return s.root.RemoveAll(name)
	}
	return errors.ErrUnsupported
}

func (s scratch) write(name string, flag int, contents io.Reader) error {
	file, err := s.open(name, os.O_WRONLY|os.O_CREATE|flag, 0o666)
	if err != nil {
		return err
	}
	_, err = io.Copy(file, contents)
	return errors.Join(err, file.Close())
}
