package database

import (
	"context"
	"reflect"

	"github.com/goccy/go-json"
	"gorm.io/gorm/schema"
)

// GORM keeps one table of serializers for the process, and reads it when it first sees a model.
func init() {
	schema.RegisterSerializer("json", jsonSerializer{})
}

// jsonSerializer is GORM's `serializer:json` with a faster decoder than encoding/json.
type jsonSerializer struct{ schema.JSONSerializer }

func (s jsonSerializer) Scan(ctx context.Context, field *schema.Field, model reflect.Value, column any) error {
	content, isBytes := column.([]byte)
	if !isBytes {
		return s.JSONSerializer.Scan(ctx, field, model, column)
	}
	decoded := reflect.New(field.FieldType)
	if err := json.Unmarshal(content, decoded.Interface()); err != nil {
		return err
	}
	field.ReflectValueOf(ctx, model).Set(decoded.Elem())
	return nil
}
