package database

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
)

// registerUUID makes pgx send a uuid.UUID as its 16 bytes. By default pgx formats it as text, fails
// to encode that, and parses it back, which took a tenth of an import's processor time.
func registerUUID(_ context.Context, connection *pgx.Conn) error {
	types := connection.TypeMap()
	types.TryWrapEncodePlanFuncs = slices.Insert(types.TryWrapEncodePlanFuncs, 0, tryWrapUUID)
	return nil
}

func tryWrapUUID(value any) (pgtype.WrappedEncodePlanNextSetter, any, bool) {
	_, isUUID := value.(uuid.UUID)
	return &uuidEncodePlan{}, pgtype.UUID{Valid: true}, isUUID
}

type uuidEncodePlan struct{ next pgtype.EncodePlan }

func (p *uuidEncodePlan) SetNext(next pgtype.EncodePlan) { p.next = next }

func (p *uuidEncodePlan) Encode(value any, buffer []byte) ([]byte, error) {
	return p.next.Encode(pgtype.UUID{Bytes: value.(uuid.UUID), Valid: true}, buffer)
}
