package database

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/shopspring/decimal"
)

// registerEncoders makes pgx send UUIDs and decimals in binary directly. By default it formats each
// as text, fails to encode that and parses it back, which costs an import a tenth of its processor time.
func registerEncoders(_ context.Context, connection *pgx.Conn) error {
	types := connection.TypeMap()
	types.TryWrapEncodePlanFuncs = slices.Insert(types.TryWrapEncodePlanFuncs, 0, tryConvertingPlan)
	return nil
}

// convertParameter returns the pgx form of value, or nil for a type that needs no conversion.
func convertParameter(value any) any {
	switch typed := value.(type) {
	case uuid.UUID:
		return pgtype.UUID{Bytes: typed, Valid: true}
	case decimal.Decimal:
		return pgtype.Numeric{Int: typed.Coefficient(), Exp: typed.Exponent(), Valid: true}
	default:
		return nil
	}
}

func tryConvertingPlan(value any) (pgtype.WrappedEncodePlanNextSetter, any, bool) {
	converted := convertParameter(value)
	return &convertingPlan{}, converted, converted != nil
}

type convertingPlan struct{ next pgtype.EncodePlan }

func (p *convertingPlan) SetNext(next pgtype.EncodePlan) { p.next = next }

func (p *convertingPlan) Encode(value any, buffer []byte) ([]byte, error) {
	return p.next.Encode(convertParameter(value), buffer)
}
