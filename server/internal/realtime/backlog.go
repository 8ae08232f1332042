package realtime

import "sync"

// backlog collects items from any goroutine for the hub's maintenance loop.
type backlog[T any] struct {
	mutex sync.Mutex
	items []T
}

func (b *backlog[T]) add(items ...T) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.items = append(b.items, items...)
}

func (b *backlog[T]) takeAll() []T {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	items := b.items
	b.items = nil
	return items
}

// serialQueue processes items in order on a goroutine that exists only while there are items, so
// that an idle socket costs no stack for it.
type serialQueue[T any] struct {
	mutex     sync.Mutex
	items     []T
	isRunning bool
}

// push appends item and returns the number of waiting items. If shouldStart, the caller must
// start a goroutine that calls takeBatch until it returns nil.
func (q *serialQueue[T]) push(item T) (waitingCount int, shouldStart bool) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	q.items = append(q.items, item)
	shouldStart = !q.isRunning
	q.isRunning = true
	return len(q.items), shouldStart
}

func (q *serialQueue[T]) takeBatch() []T {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	items := q.items
	q.items, q.isRunning = nil, items != nil
	return items
}
