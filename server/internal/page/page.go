// Package page implements keyset pagination. A list query selects QueryLimit rows after its cursor's
// key, and Split turns them into a page and the next cursor.
package page

import (
	"encoding/base64"
	"encoding/json"
	"time"

	"github.com/google/uuid"

	"ezwa/server/internal/apperror"
)

const (
	// Size is the number of items on a full page.
	Size = 20
	// QueryLimit selects one extra row, which shows whether another page follows.
	QueryLimit = Size + 1
)

// TimeKey is the sort key of a list that is ordered by a time and an id.
type TimeKey struct {
	Time time.Time `json:"t"`
	ID   uuid.UUID `json:"i"`
}

var (
	// NewestFirst is the first key of a list whose query has `(time, id) < ($1, $2)`.
	NewestFirst = TimeKey{Time: time.Date(9999, time.December, 31, 0, 0, 0, 0, time.UTC)}
	// OldestFirst is the first key of a list whose query has `(time, id) > ($1, $2)`.
	OldestFirst = TimeKey{}
)

// DecodeCursor returns the key in cursor, or firstKey if the client sent none.
func DecodeCursor[K any](cursor *string, firstKey K) (K, error) {
	if cursor == nil || *cursor == "" {
		return firstKey, nil
	}
	var key K
	encoded, err := base64.RawURLEncoding.DecodeString(*cursor)
	if err != nil || json.Unmarshal(encoded, &key) != nil {
		return key, apperror.BadRequest("cursor %q is not a nextCursor of this list", *cursor)
	}
	return key, nil
}

// Split returns the first Size rows, and the cursor of the next page if there are more.
func Split[T, K any](rows []T, getKey func(T) K) (items []T, nextCursor *string, err error) {
	return SplitAt(rows, Size, getKey)
}

// SplitAt is Split for a list with its own page size.
func SplitAt[T, K any](rows []T, size int, getKey func(T) K) (items []T, nextCursor *string, err error) {
	if len(rows) <= size {
		return rows, nil, nil
	}
	nextCursor, err = EncodeCursor(getKey(rows[size-1]))
	return rows[:size], nextCursor, err
}

// EncodeCursor returns the cursor from which DecodeCursor restores key.
func EncodeCursor[K any](key K) (*string, error) {
	encoded, err := json.Marshal(key)
	if err != nil {
		return nil, err
	}
	return new(base64.RawURLEncoding.EncodeToString(encoded)), nil
}

// Result has the fields of every generated page type, so it converts to each of them:
// api.ListNews200JSONResponse(result).
type Result[T any] struct {
	Items      []T
	NextCursor *string
}

// Load decodes cursor, calls query with its key, and splits the rows.
func Load[T, K any](cursor *string, firstKey K, getKey func(T) K, query func(key K) ([]T, error)) (Result[T], error) {
	key, err := DecodeCursor(cursor, firstKey)
	if err != nil {
		return Result[T]{}, err
	}
	rows, err := query(key)
	if err != nil {
		return Result[T]{}, err
	}
	items, nextCursor, err := Split(rows, getKey)
	return Result[T]{Items: items, NextCursor: nextCursor}, err
}
