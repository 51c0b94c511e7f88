package auth

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/semaphore"
)

func TestHashPassword_WaitsForFreeSlot(t *testing.T) {
	service := Service{options: Options{PasswordCost: bcrypt.MinCost}, hashSlots: semaphore.NewWeighted(1)}
	release, err := service.acquireHashSlot(t.Context())
	require.NoError(t, err)
	ctx, cancel := context.WithTimeout(t.Context(), 20*time.Millisecond)
	defer cancel()

	_, err = service.hashPassword(ctx, "password")
	require.ErrorIs(t, err, context.DeadlineExceeded)

	release()
	_, err = service.hashPassword(t.Context(), "password")
	require.NoError(t, err)
}
