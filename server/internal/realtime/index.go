package realtime

import (
	"slices"
	"sync"
)

// index maps a key to a list of values. A list that it has returned never changes, so callers
// iterate without a lock.
type index[K, V comparable] struct {
	mutex sync.RWMutex
	lists map[K][]V
}

func (i *index[K, V]) add(key K, value V) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	if i.lists == nil {
		i.lists = map[K][]V{}
	}
	i.lists[key] = append(i.lists[key], value)
}

func (i *index[K, V]) remove(key K, value V) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	values := i.lists[key]
	switch position := slices.Index(values, value); {
	case position < 0:
	case len(values) == 1:
		delete(i.lists, key)
	default:
		i.lists[key] = slices.Concat(values[:position], values[position+1:])
	}
}

func (i *index[K, V]) list(key K) []V {
	i.mutex.RLock()
	defer i.mutex.RUnlock()
	return i.lists[key]
}

func (i *index[K, V]) listAll() []V {
	i.mutex.RLock()
	defer i.mutex.RUnlock()
	var all []V
	for _, values := range i.lists {
		all = append(all, values...)
	}
	return all
}
