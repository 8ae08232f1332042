// Package api holds the HTTP and WebSocket contract and the Go code generated from it.
package api

import _ "embed"

// Contract is the OpenAPI document that `npm run generate` joins from base.yaml and features/.
//
//go:embed openapi.yaml
var Contract []byte
