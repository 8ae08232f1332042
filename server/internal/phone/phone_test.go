package phone_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"ezwa/server/internal/phone"
)

func TestNumbersAsTypedBecomeE164(t *testing.T) {
	t.Parallel()
	for _, typed := range []string{
		"0501234567", "501234567", "966501234567", "00966501234567", "+966 50 123 4567", "+9660501234567",
		"٠٥٠١٢٣٤٥٦٧", "۰۵۰۱۲۳۴۵۶۷", "966501234567+", "\u202A+966 50 123 4567\u202C", "050-123-4567",
	} {
		number, err := phone.ParseMobile("phone", typed)

		require.NoError(t, err, typed)
		require.Equal(t, "+966501234567", number.E164, typed)
	}
}

func TestLandlinesAndInvalidNumbersAreNotMobile(t *testing.T) {
	t.Parallel()
	for _, typed := range []string{"0112345678", "0521234567", "050123456", "", "جوال"} {
		_, err := phone.ParseMobile("phone", typed)

		require.ErrorContains(t, err, "invalid_phone", typed)
	}
}
