package sheet

import (
	"slices"
	"strings"

	"ezwa/server/internal/arabic"
	"ezwa/server/internal/text"
)

// maxNameBytes keeps a name with many combining marks within the size of an index entry.
const maxNameBytes = 600

var dittoMarks = []string{`"`, `''`, "//", "〃", "”"}

// ValidateName returns the RowError code for a cleaned node name, or "" when the name is valid.
func ValidateName(name string) string {
	isFormulaError := strings.HasPrefix(name, "#")
	// Programs substitute these characters for letters that an encoding cannot represent.
	hasLostLetters := strings.ContainsRune(name, '\uFFFD') || strings.Contains(name, "??")
	switch {
	case text.CountGraphemes(name) > MaxNameLength || len(name) > maxNameBytes:
		return CodeNameTooLong
	case isFormulaError || hasLostLetters || arabic.Normalize(name) == "":
		return CodeInvalidName
	default:
		return ""
	}
}

func cleanCell(cell string) string {
	name := text.CleanLine(cell)
	if slices.Contains(dittoMarks, name) {
		return ""
	}
	return unescapeFormula(name)
}

func isSameName(first, second string) bool {
	return first == second || arabic.Normalize(first) == arabic.Normalize(second)
}
