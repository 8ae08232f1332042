// Package client calls the API over HTTP and WebSocket, for tests, demo data and benchmarks.
package client

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"maps"
	"mime/multipart"
	"net/http"

	"ezwa/server/api"
)

// Client is one member's view of a server. Without a token it is signed out.
type Client struct {
	HTTP    *http.Client
	BaseURL string
	Token   string
	// Header is added to every request.
	Header http.Header
}

// Response is a whole HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	// ErrorCode is the problem's code, or "" after a success.
	ErrorCode api.ErrorCode
}

// Upload is a multipart request body with one file in the field "file".
type Upload struct {
	Fields   map[string]string
	FileName string
	Content  []byte
}

// Send makes a request. body is nil, an Upload, raw JSON as []byte, or a value to encode as JSON.
func (c Client) Send(ctx context.Context, method, path string, body any) (Response, error) {
	content, contentType, err := encodeBody(body)
	if err != nil {
		return Response{}, err
	}
	request, err := http.NewRequestWithContext(ctx, method, c.BaseURL+path, bytes.NewReader(content))
	if err != nil {
		return Response{}, err
	}
	request.Header.Set("Content-Type", contentType)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	maps.Copy(request.Header, c.Header)
	received, err := c.HTTP.Do(request)
	if err != nil {
		return Response{}, err
	}
	response := Response{Status: received.StatusCode, Header: received.Header}
	response.Body, err = io.ReadAll(received.Body)
	if err == nil && received.Header.Get("Content-Type") == "application/problem+json" {
		var problem api.Problem
		err = json.Unmarshal(response.Body, &problem)
		response.ErrorCode = problem.Code
	}
	return response, errors.Join(err, received.Body.Close())
}

// Call is Send for a request that must succeed. It decodes the response body, if there is one.
func Call[T any](ctx context.Context, c Client, method, path string, body any) (T, error) {
	var result T
	response, err := c.Send(ctx, method, path, body)
	switch {
	case err != nil:
		return result, err
	case response.Status >= http.StatusMultipleChoices:
		return result, fmt.Errorf("%s %s answered %d: %s", method, path, response.Status, response.Body)
	case len(response.Body) > 0:
		err = json.Unmarshal(response.Body, &result)
	}
	return result, err
}

func encodeBody(body any) (content []byte, contentType string, err error) {
	switch typed := body.(type) {
	case nil:
	case []byte:
		content = typed
	case Upload:
		return typed.encode()
	default:
		content, err = json.Marshal(body)
	}
	return content, "application/json", err
}

func (u Upload) encode() (content []byte, contentType string, err error) {
	var buffer bytes.Buffer
	writer := multipart.NewWriter(&buffer)
	for name, value := range u.Fields {
		if err := writer.WriteField(name, value); err != nil {
			return nil, "", err
		}
	}
	file, err := writer.CreateFormFile("file", u.FileName)
	if err != nil {
		return nil, "", err
	}
	_, err = file.Write(u.Content)
	err = errors.Join(err, writer.Close())
	return buffer.Bytes(), writer.FormDataContentType(), err
}
