package text

import (
	"ezwa/server/api"
	"ezwa/server/internal/apperror"
)

// Field is a cleaned request field.
type Field struct {
	Name  string
	Value string
}

// Form cleans the text fields of one request in place, and keeps the first length error.
// A nil value is an optional field that the client left out.
type Form struct {
	Fields []Field
	err    error
}

// CleanLine cleans a single-line field of minLength to maxLength graphemes.
func (f *Form) CleanLine(name string, value *string, minLength, maxLength int) {
	f.cleanField(name, value, CleanLine, minLength, maxLength)
}

// CleanParagraphs cleans a multi-line field of minLength to maxLength graphemes.
func (f *Form) CleanParagraphs(name string, value *string, minLength, maxLength int) {
	f.cleanField(name, value, Clean, minLength, maxLength)
}

// Err returns the error of the first field whose length is out of range.
func (f *Form) Err() error {
	return f.err
}

func (f *Form) cleanField(name string, value *string, clean func(string) string, minLength, maxLength int) {
	if value == nil || f.err != nil {
		return
	}
	*value = clean(*value)
	f.Fields = append(f.Fields, Field{Name: name, Value: *value})
	switch length := CountGraphemes(*value); {
	case length == 0 && minLength > 0:
		f.err = apperror.Invalid(name, api.ErrorCodeTextRequired, "%s is empty", name)
	case length < minLength:
		f.err = apperror.Invalid(name, api.ErrorCodeTextTooShort, "%s has %d characters; the minimum is %d", name, length, minLength)
	case length > maxLength:
		f.err = apperror.Invalid(name, api.ErrorCodeTextTooLong, "%s has %d characters; the maximum is %d", name, length, maxLength)
	}
}
