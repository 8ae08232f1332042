package app_test

import (
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ezwa/server/dev/client"
	"ezwa/server/internal/httpapi"
	"ezwa/server/internal/testserver"
)

// invalidValues replace one field or parameter of an otherwise valid request.
var invalidValues = []any{
	nil, "", " ", "a\x00b", "\u202e%_\\'\"", strings.Repeat("م", 3000), "0000-00-00", "9999-12-31", uuid.Nil.String(),
	-1, 1 << 40, 0.5, true, []any{}, []any{nil}, []any{"a\x00b", "a\x00b"}, testserver.Object{},
}

// createExample returns a value that satisfies schema's type and format.
func createExample(schema *openapi3.Schema) any {
	switch {
	case len(schema.AllOf) > 0:
		return createExample(schema.AllOf[0].Value)
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Format == "uuid":
		return uuid.NewString()
	case schema.Format == "date":
		return time.Now().AddDate(0, 0, 7).Format(time.DateOnly)
	case schema.Format == "date-time":
		return time.Now().Add(time.Hour).Format(time.RFC3339)
	case schema.Type.Is("string"):
		return "example"
	case schema.Type.Is("boolean"):
		return true
	case schema.Type.Is("array"):
		return slices.Repeat([]any{createExample(schema.Items.Value)}, int(schema.MinItems))
	case schema.Type.Is("object"):
		example := testserver.Object{}
		for _, name := range schema.Required {
			example[name] = createExample(schema.Properties[name].Value)
		}
		return example
	case schema.Min != nil:
		return *schema.Min
	default:
		return 1
	}
}

func listInvalidBodies(operation *openapi3.Operation) []any {
	if operation.RequestBody == nil {
		return []any{nil}
	}
	bodies := []any{nil, []byte("null"), []byte("[]"), []byte(`{"`), client.Upload{FileName: "a.xlsx"}, client.Upload{FileName: "a.csv", Content: []byte("\x00\xff")}}
	if content := operation.RequestBody.Value.Content["application/json"]; content != nil {
		for name := range content.Schema.Value.Properties {
			for _, value := range invalidValues {
				body := createExample(content.Schema.Value).(testserver.Object)
				body[name] = value
				bodies = append(bodies, body)
			}
		}
	}
	return bodies
}

func listInvalidQueries(operation *openapi3.Operation) []string {
	var queries []string
	for _, parameter := range operation.Parameters {
		if parameter.Value.In == openapi3.ParameterInQuery {
			for _, value := range append([]any{"\xff", "e30", "bnVsbA"}, invalidValues...) {
				queries = append(queries, "?"+parameter.Value.Name+"="+url.QueryEscape(fmt.Sprint(value)))
			}
		}
	}
	return queries
}

func TestNoInvalidRequestCausesAnInternalError(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	contract, err := httpapi.LoadContract()
	require.NoError(t, err)

	for pattern := range contract.Operations {
		method, template, _ := strings.Cut(pattern, " ")
		operation := contract.Document.Paths.Value(template).GetOperation(method)
		path, admin := pathParameter.ReplaceAllString(template, uuid.NewString()), server.CreateAdmin(t)
		for _, body := range listInvalidBodies(operation) {
			assert.NotEqual(t, http.StatusInternalServerError, admin.Request(t, method, path, body).Status, "%s %.300v", pattern, body)
		}
		for _, query := range listInvalidQueries(operation) {
			assert.NotEqual(t, http.StatusInternalServerError, admin.Request(t, method, path+query, nil).Status, "%s %.100s", pattern, query)
		}
	}
}
