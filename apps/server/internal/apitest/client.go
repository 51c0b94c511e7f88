package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"kalitka/server/internal/memberapi"

	"github.com/stretchr/testify/require"
)

// Object is a JSON object in a request.
type Object = map[string]any

// httpClient keeps no idle connections, which would delay the server's shutdown.
var httpClient = &http.Client{Transport: &http.Transport{DisableKeepAlives: true}}

// Client calls one server with one credential. Every response is checked against the OpenAPI files.
type Client struct {
	BaseURL string
	Token   string
	Header  http.Header
	tb      testing.TB

	allowsNetworkError bool
}

// Response is a completed call.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	tb     testing.TB
}

// NewClient returns a client that sends token, or no credential if token is empty.
func NewClient(tb testing.TB, baseURL, token string) *Client {
	return &Client{BaseURL: baseURL, Token: token, Header: http.Header{}, tb: tb}
}

// NewClient returns a client of this server.
func (s *Server) NewClient(token string) *Client {
	return NewClient(s.tb, s.URL, token)
}

// WithHeader returns a copy of the client that also sends the header.
func (c *Client) WithHeader(name, value string) *Client {
	copied := *c
	copied.Header = c.Header.Clone()
	copied.Header.Set(name, value)
	return &copied
}

// AllowNetworkError returns a copy of the client that reports a lost connection as a Response with Status 0.
func (c *Client) AllowNetworkError() *Client {
	copied := *c
	copied.allowsNetworkError = true
	return &copied
}

// Get calls GET path.
func (c *Client) Get(path string) Response {
	c.tb.Helper()
	return c.Send(http.MethodGet, path, nil)
}

// Post calls POST path.
func (c *Client) Post(path string, body any) Response {
	c.tb.Helper()
	return c.Send(http.MethodPost, path, body)
}

// Send makes a request. A []byte body is sent as is, and any other as JSON.
func (c *Client) Send(method, path string, body any) Response {
	c.tb.Helper()
	content, isRaw := body.([]byte)
	if !isRaw && body != nil {
		var err error
		content, err = json.Marshal(body)
		require.NoError(c.tb, err)
	}
	request, err := http.NewRequestWithContext(c.tb.Context(), method, c.BaseURL+path, bytes.NewReader(content))
	require.NoError(c.tb, err)
	request.Header = c.Header.Clone()
	if body != nil && request.Header.Get("Content-Type") == "" {
		request.Header.Set("Content-Type", "application/json")
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	httpResponse, err := httpClient.Do(request)
	if err != nil && c.allowsNetworkError {
		return Response{tb: c.tb}
	}
	require.NoError(c.tb, err)
	responseBody, err := io.ReadAll(httpResponse.Body)
	require.NoError(c.tb, err)
	require.NoError(c.tb, httpResponse.Body.Close())

	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: responseBody, tb: c.tb}
	require.NoError(c.tb, checkAgainstSpec(request, response), "%s %s answered %d: %s", method, path, response.Status, responseBody)
	return response
}

// RequireStatus fails the test unless the response has the expected status.
func (r Response) RequireStatus(expected int) Response {
	r.tb.Helper()
	require.Equal(r.tb, expected, r.Status, "body: %s", r.Body)
	return r
}

// RequireError fails the test unless the response is an error with that status and code.
func (r Response) RequireError(expectedStatus int, expectedCode string) memberapi.Error {
	r.tb.Helper()
	var body memberapi.Error
	require.NoError(r.tb, json.Unmarshal(r.RequireStatus(expectedStatus).Body, &body))
	require.Equal(r.tb, expectedCode, body.Code, "body: %s", r.Body)
	return body
}

// RequireFieldErrors fails the test unless the response is a 422, and returns its messages by field.
func (r Response) RequireFieldErrors() map[string]string {
	r.tb.Helper()
	var body struct{ Fields map[string]string }
	require.NoError(r.tb, json.Unmarshal(r.RequireStatus(http.StatusUnprocessableEntity).Body, &body))
	return body.Fields
}

// Decode fails the test unless the response is a 2xx, and returns its body.
func Decode[T any](response Response) T {
	response.tb.Helper()
	require.Less(response.tb, response.Status, http.StatusMultipleChoices, "body: %s", response.Body)
	var body T
	require.NoError(response.tb, json.Unmarshal(response.Body, &body))
	return body
}
