// Package faults tests real server processes while they, PostgreSQL, Redis and LiveKit fail. It starts
// its own of each on loopback, and stops only those. Run it with `npm run test:faults`.
package faults
