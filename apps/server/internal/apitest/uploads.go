package apitest

import (
	"bytes"
	"image"
	"image/jpeg"
	"image/png"
	"io"
	"mime/multipart"

	"kalitka/server/internal/memberapi"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

// Sample files of each accepted type.
var (
	SampleJPEG = mustEncodeImage(func(writer io.Writer, picture image.Image) error { return jpeg.Encode(writer, picture, nil) })
	SamplePNG  = mustEncodeImage(png.Encode)
	SamplePDF  = []byte("%PDF-1.4\n1 0 obj\n<< /Type /Catalog >>\nendobj\ntrailer\n<< /Root 1 0 R >>\n%%EOF\n")
)

func mustEncodeImage(encode func(io.Writer, image.Image) error) []byte {
	var content bytes.Buffer
	if err := encode(&content, image.NewGray(image.Rect(0, 0, 8, 8))); err != nil {
		panic(err)
	}
	return content.Bytes()
}

// SendUpload calls POST /uploads.
func (c *Client) SendUpload(name string, content []byte) Response {
	c.tb.Helper()
	return c.SendForm("/uploads", "file", name, content)
}

// Upload stores a member's file that must be accepted.
func (c *Client) Upload(name string, content []byte) memberapi.Upload {
	c.tb.Helper()
	return Decode[memberapi.Upload](c.SendUpload(name, content))
}

// GetUploadURL calls GET /uploads/{id}/url.
func (c *Client) GetUploadURL(uploadID uuid.UUID) Response {
	c.tb.Helper()
	return c.Get("/uploads/" + uploadID.String() + "/url")
}

// Upload stores a board's file that must be accepted.
func (b *Board) Upload(name string, content []byte) memberapi.Upload {
	b.tb.Helper()
	return Decode[memberapi.Upload](b.SendForm("/records/uploads", "file", name, content))
}

// GetUploadURL calls GET /records/uploads/{id}/url.
func (b *Board) GetUploadURL(uploadID uuid.UUID) Response {
	b.tb.Helper()
	return b.Get("/records/uploads/" + uploadID.String() + "/url")
}

// SendForm posts a multipart form with one file.
func (c *Client) SendForm(path, field, name string, content []byte) Response {
	c.tb.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile(field, name)
	require.NoError(c.tb, err)
	_, err = part.Write(content)
	require.NoError(c.tb, err)
	require.NoError(c.tb, form.Close())
	return c.WithHeader("Content-Type", form.FormDataContentType()).Post(path, body.Bytes())
}

// FollowLink opens the link in a response of GetUploadURL as a browser would, without a token.
func (r Response) FollowLink() Response {
	r.tb.Helper()
	return NewClient(r.tb, "", "").Get(Decode[memberapi.UploadURL](r).URL)
}
