// Package phone reads phone numbers as members type and paste them.
package phone

import (
	"strings"
	"unicode"

	"github.com/nyaruka/phonenumbers"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
)

const defaultRegion = "SA"

// Number is a valid phone number.
type Number struct {
	E164     string
	Region   string
	IsMobile bool
}

// Parse reads an international or Saudi national number from the request field named field.
func Parse(field, typed string) (Number, error) {
	cleaned := strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Cf, character) || unicode.IsSpace(character) {
			return -1
		}
		return character
	}, typed)
	// Copied from right-to-left text, the plus sign comes last.
	if digits, hasTrailingPlus := strings.CutSuffix(cleaned, "+"); hasTrailingPlus {
		cleaned = "+" + digits
	}
	parsed, err := phonenumbers.Parse(cleaned, defaultRegion)
	if err != nil || !phonenumbers.IsValidNumber(parsed) {
		return Number{}, apperror.Invalid(field, api.ErrorCodeInvalidPhone, "%s is not a valid phone number", field)
	}
	numberType := phonenumbers.GetNumberType(parsed)
	return Number{
		E164:     phonenumbers.Format(parsed, phonenumbers.E164),
		Region:   phonenumbers.GetRegionCodeForNumber(parsed),
		IsMobile: numberType == phonenumbers.MOBILE || numberType == phonenumbers.FIXED_LINE_OR_MOBILE,
	}, nil
}

// ParseMobile is Parse for a number that must be able to receive SMS.
func ParseMobile(field, typed string) (Number, error) {
	number, err := Parse(field, typed)
	if err == nil && !number.IsMobile {
		return Number{}, apperror.Invalid(field, api.ErrorCodeInvalidPhone, "%s is not a mobile number", field)
	}
	return number, err
}
