package appstore_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ezwa/server/internal/billing/appstore/appstoretest"
	"ezwa/server/internal/billing/receipt"
)

var signedAt = time.Now().UTC().Truncate(time.Millisecond)

// verifyNotification verifies a notification about a subscription that expires an hour after signedAt.
func verifyNotification(t *testing.T, notificationType, subtype string, renewal fields) *receipt.Transaction {
	t.Helper()
	signer := appstoretest.NewSigner(t, appstoretest.NoDefect)
	payload := signer.SignNotification(t,
		fields{"notificationType": notificationType, "subtype": subtype, "signedDate": signedAt.UnixMilli()},
		fields{
			"signedTransactionInfo": signer.SignTransaction(t, fields{"expiresDate": signedAt.Add(time.Hour).UnixMilli()}),
			"signedRenewalInfo":     signer.Sign(t, renewal),
		})
	transaction, err := signer.NewVerifier(t).VerifyNotification(t.Context(), receipt.Notification{Payload: payload})
	require.NoError(t, err)
	return transaction
}

func TestRenewalNotificationCarriesExpiry(t *testing.T) {
	t.Parallel()

	transaction := verifyNotification(t, "DID_RENEW", "", nil)

	require.Equal(t, signedAt.Add(time.Hour), *transaction.ExpiresAt)
}

func TestGracePeriodLastsUntilItsDate(t *testing.T) {
	t.Parallel()
	graceExpiresAt := signedAt.Add(16 * 24 * time.Hour)

	transaction := verifyNotification(t, "DID_FAIL_TO_RENEW", "GRACE_PERIOD", fields{"gracePeriodExpiresDate": graceExpiresAt.UnixMilli()})

	require.Equal(t, graceExpiresAt, *transaction.GraceExpiresAt)
}

func TestGracePeriodWithoutDateLastsThreeDays(t *testing.T) {
	t.Parallel()

	transaction := verifyNotification(t, "DID_FAIL_TO_RENEW", "GRACE_PERIOD", nil)

	require.Equal(t, signedAt.Add(72*time.Hour), *transaction.GraceExpiresAt)
}

func TestExpiryNotificationsEndAccess(t *testing.T) {
	t.Parallel()
	for _, notificationType := range []string{"EXPIRED", "GRACE_PERIOD_EXPIRED", "DID_FAIL_TO_RENEW"} {
		transaction := verifyNotification(t, notificationType, "", nil)

		require.Equal(t, signedAt, *transaction.ExpiresAt, notificationType)
		require.Equal(t, signedAt, *transaction.GraceExpiresAt, notificationType)
	}
}

func TestRefundNotificationsSetRefundShare(t *testing.T) {
	t.Parallel()
	for notificationType, expectedShare := range map[string]int{
		"REFUND":          receipt.FullRefund,
		"REVOKE":          receipt.FullRefund,
		"REFUND_REVERSED": 0,
	} {
		transaction := verifyNotification(t, notificationType, "", nil)

		require.Equal(t, &expectedShare, transaction.RefundShare, notificationType)
	}
}

func TestInformationalNotificationsChangeNothing(t *testing.T) {
	t.Parallel()
	for _, notificationType := range []string{"TEST", "CONSUMPTION_REQUEST", "DID_CHANGE_RENEWAL_STATUS", "UNKNOWN"} {
		require.Nil(t, verifyNotification(t, notificationType, "", nil), notificationType)
	}
}

func TestVerifyNotificationRejectsInvalidData(t *testing.T) {
	t.Parallel()
	signer := appstoretest.NewSigner(t, appstoretest.NoDefect)
	untrustedSigner := appstoretest.NewSigner(t, appstoretest.NoDefect)
	for name, data := range map[string]fields{
		"another bundle":        {"bundleId": "app.other"},
		"another app id":        {"appAppleId": 1},
		"untrusted transaction": {"signedTransactionInfo": untrustedSigner.SignTransaction(t)},
		"untrusted renewal": {
			"signedTransactionInfo": signer.SignTransaction(t),
			"signedRenewalInfo":     untrustedSigner.Sign(t, nil),
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			payload := signer.SignNotification(t, fields{"notificationType": "DID_RENEW"}, data)

			_, err := signer.NewVerifier(t).VerifyNotification(t.Context(), receipt.Notification{Payload: payload})

			require.ErrorIs(t, err, receipt.ErrInvalid)
		})
	}
}
