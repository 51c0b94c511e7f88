package server

import (
	"github.com/goccy/go-json"
	"github.com/oapi-codegen/runtime"
)

// The codec is process-wide and not synchronized, so it is set before any server starts.
func init() {
	runtime.SetJSONCodec(responseCodec{})
}

// responseCodec encodes the responses of both APIs faster than encoding/json, which still decodes
// everything that a client sends.
type responseCodec struct{ runtime.StdJSONCodec }

func (responseCodec) Marshal(value any) ([]byte, error) { return json.Marshal(value) }
