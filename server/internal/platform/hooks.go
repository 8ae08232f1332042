package platform

import (
	"context"

	"github.com/google/uuid"

	"ezwa/server/internal/database"
)

// Block is one member's block of another.
type Block struct {
	BlockerID uuid.UUID
	BlockedID uuid.UUID
}

// Hook lets features take part in a transaction that another feature owns.
type Hook[T any] struct {
	listeners []func(ctx context.Context, tx *database.Tx, subject T) error
}

// Add registers a listener. Call it while the services are being built.
func (h *Hook[T]) Add(listener func(ctx context.Context, tx *database.Tx, subject T) error) {
	h.listeners = append(h.listeners, listener)
}

// Run calls each listener, and stops at the first error.
func (h *Hook[T]) Run(ctx context.Context, tx *database.Tx, subject T) error {
	for _, listener := range h.listeners {
		if err := listener(ctx, tx, subject); err != nil {
			return err
		}
	}
	return nil
}

// Reportable is a kind of content that members can report.
type Reportable struct {
	// Load returns the content as the viewer sees it, or apperror.NotFound.
	Load func(ctx context.Context, id uuid.UUID) (ReportedContent, error)
	// Remove takes the content down. Content that is already gone is not an error.
	Remove func(ctx context.Context, tx *database.Tx, id uuid.UUID) error
}

// ReportedContent is what an admin sees in the report queue.
type ReportedContent struct {
	AuthorID uuid.UUID
	Text     string
	ImageKey *string
}
