package testserver

import (
	"errors"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"ezwa/server/dev/client"
)

// SendConcurrently makes count requests at once, and returns how many got each status.
func SendConcurrently(t *testing.T, count int, send func(index int) (client.Response, error)) map[int]int {
	t.Helper()
	responses, failures := make([]client.Response, count), make([]error, count)
	var requests sync.WaitGroup
	for index := range count {
		requests.Go(func() { responses[index], failures[index] = send(index) })
	}
	requests.Wait()
	require.NoError(t, errors.Join(failures...))
	statusCounts := map[int]int{}
	for _, response := range responses {
		statusCounts[response.Status]++
	}
	return statusCounts
}
