package httpapi

import (
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
)

const (
	maxJSONBytes          = 256 << 10
	defaultMaxUploadBytes = 30 << 20
)

// Operation is a route of the contract with its access rules.
type Operation struct {
	route        *routers.Route
	IsPublic     bool
	IsAdminOnly  bool
	HasAnyStatus bool
	IsUpload     bool
	MaxBodyBytes int64
}

// Contract is the parsed OpenAPI document.
type Contract struct {
	Document *openapi3.T
	// Operations is keyed by ServeMux pattern, such as "GET /news/{id}".
	Operations map[string]Operation
}

// LoadContract parses the embedded contract once.
var LoadContract = sync.OnceValues(func() (*Contract, error) {
	document, err := openapi3.NewLoader().LoadFromData(api.Contract)
	if err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	contract := &Contract{Document: document, Operations: map[string]Operation{}}
	for path, item := range document.Paths.Map() {
		for method, operation := range item.Operations() {
			route := &routers.Route{Spec: document, Path: path, PathItem: item, Method: method, Operation: operation}
			contract.Operations[method+" "+path] = describeOperation(route)
		}
	}
	return contract, nil
})

func describeOperation(route *routers.Route) Operation {
	source := route.Operation
	operation := Operation{
		route:        route,
		IsPublic:     source.Security != nil && len(*source.Security) == 0,
		IsAdminOnly:  strings.HasPrefix(route.Path, "/admin/") || source.Extensions["x-admin"] == true,
		HasAnyStatus: source.Extensions["x-any-status"] == true,
		IsUpload:     source.RequestBody != nil && source.RequestBody.Value.Content["multipart/form-data"] != nil,
		MaxBodyBytes: maxJSONBytes,
	}
	if limit, hasLimit := source.Extensions["x-max-body-bytes"].(float64); hasLimit {
		operation.MaxBodyBytes = int64(limit)
	} else if operation.IsUpload {
		operation.MaxBodyBytes = defaultMaxUploadBytes
	}
	return operation
}

// validateRequest checks r against the contract. The validator would buffer an upload, so it gets
// the parameters of one without the body.
func (o Operation) validateRequest(r *http.Request) error {
	input := &openapi3filter.RequestValidationInput{
		Request: r, Route: o.route, PathParams: map[string]string{},
		Options: &openapi3filter.Options{SkipSettingDefaults: true},
	}
	for segment := range strings.SplitSeq(o.route.Path, "/") {
		if name, isParameter := strings.CutPrefix(strings.TrimSuffix(segment, "}"), "{"); isParameter {
			input.PathParams[name] = r.PathValue(name)
		}
	}
	for _, parameters := range []openapi3.Parameters{o.route.PathItem.Parameters, o.route.Operation.Parameters} {
		for _, parameter := range parameters {
			if err := openapi3filter.ValidateParameter(r.Context(), input, parameter.Value); err != nil {
				return describeViolation(err)
			}
		}
	}
	if body := o.route.Operation.RequestBody; body != nil && !o.IsUpload {
		return describeViolation(openapi3filter.ValidateRequestBody(r.Context(), input, body.Value))
	}
	return nil
}

// ValidateCommand checks the payload of a WebSocket command, if ClientCommands describes its type.
func (c *Contract) ValidateCommand(commandType string, payload json.RawMessage) error {
	schema := c.Document.Components.Schemas["ClientCommands"].Value.Properties[commandType]
	if schema == nil {
		return nil
	}
	var decoded any
	if err := json.Unmarshal(payload, &decoded); err != nil {
		return describeViolation(err)
	}
	return describeViolation(schema.Value.VisitJSON(decoded))
}

// describeViolation names the field and the broken rule, without echoing the request.
func describeViolation(err error) error {
	if _, isOverflow := errors.AsType[*http.MaxBytesError](err); err == nil || isOverflow {
		return err
	}
	violation, isSchemaError := errors.AsType[*openapi3.SchemaError](err)
	if !isSchemaError {
		return apperror.BadRequest("%v", err)
	}
	field := strings.Join(violation.JSONPointer(), ".")
	if request, isRequestError := errors.AsType[*openapi3filter.RequestError](err); isRequestError && request.Parameter != nil {
		field = request.Parameter.Name
	}
	refusal := apperror.BadRequest("%s: %s", field, violation.Reason)
	refusal.Field = field
	return refusal
}
