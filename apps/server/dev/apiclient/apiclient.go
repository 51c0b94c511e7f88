// Package apiclient calls the member and records APIs from dev tools.
package apiclient

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"
	"strings"
	"time"

	"kalitka/server/internal/recordsapi"
)

const requestTimeout = time.Minute

var httpClient = &http.Client{Timeout: requestTimeout}

// Client calls one server. Token is a session token or an association's key, and may be empty.
type Client struct {
	BaseURL        string
	Token          string
	AcceptLanguage string
}

// Call sends body as JSON and decodes the response into result. Either may be nil.
func (c Client) Call(ctx context.Context, method, path string, body, result any) error {
	var content bytes.Buffer
	if body != nil {
		if err := json.NewEncoder(&content).Encode(body); err != nil {
			return fmt.Errorf("encode body of %s %s: %w", method, path, err)
		}
	}
	return c.send(ctx, method, path, "application/json", &content, result)
}

// PutBatch upserts items through PUT /records/<kind>. It sends nothing if there are none.
func PutBatch[Item any](ctx context.Context, client Client, kind string, items ...Item) error {
	if len(items) == 0 {
		return nil
	}
	return client.Call(ctx, http.MethodPut, "/records/"+kind, map[string][]Item{"items": items}, nil)
}

// UploadFile posts content to path, which is /uploads or /records/uploads.
func (c Client) UploadFile(ctx context.Context, path, fileName string, content []byte) (recordsapi.Upload, error) {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", fileName)
	if err == nil {
		_, err = part.Write(content)
	}
	if err := errors.Join(err, form.Close()); err != nil {
		return recordsapi.Upload{}, fmt.Errorf("encode file %q: %w", fileName, err)
	}
	var upload recordsapi.Upload
	err = c.send(ctx, http.MethodPost, path, form.FormDataContentType(), &body, &upload)
	return upload, err
}

func (c Client) send(ctx context.Context, method, path, contentType string, body io.Reader, result any) error {
	request, err := http.NewRequestWithContext(ctx, method, strings.TrimRight(c.BaseURL, "/")+path, body)
	if err != nil {
		return fmt.Errorf("build request %s %s: %w", method, path, err)
	}
	request.Header.Set("Content-Type", contentType)
	request.Header.Set("Accept-Language", c.AcceptLanguage)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	response, err := httpClient.Do(request)
	if err != nil {
		return err
	}
	content, err := io.ReadAll(response.Body)
	if err := errors.Join(err, response.Body.Close()); err != nil {
		return fmt.Errorf("read response of %s %s: %w", method, path, err)
	}
	if response.StatusCode >= http.StatusMultipleChoices {
		return fmt.Errorf("%s %s answered %d: %s", method, path, response.StatusCode, describeFailure(content))
	}
	if result == nil {
		return nil
	}
	if err := json.Unmarshal(content, result); err != nil {
		return fmt.Errorf("decode response of %s %s: %w", method, path, err)
	}
	return nil
}

func describeFailure(content []byte) string {
	var failure recordsapi.Error
	if json.Unmarshal(content, &failure) != nil || failure.Code == "" {
		return string(content)
	}
	return fmt.Sprintf("%s (%s)", failure.Message, failure.Code)
}
