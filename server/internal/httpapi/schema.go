package httpapi

import "encoding/json"

// ValidateJSON checks a document, such as one part of a multipart form, against a schema of the contract.
func (c *Contract) ValidateJSON(schemaName string, document []byte) error {
	var decoded any
	if err := json.Unmarshal(document, &decoded); err != nil {
		return describeViolation(err)
	}
	return describeViolation(c.Document.Components.Schemas[schemaName].Value.VisitJSON(decoded))
}
