package appstore_test

import (
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ezwa/server/internal/billing/appstore"
	"ezwa/server/internal/billing/appstore/appstoretest"
	"ezwa/server/internal/billing/receipt"
)

type fields = appstoretest.Fields

func verifyTransaction(t *testing.T, defect appstoretest.Defect, overrides fields) (receipt.Transaction, error) {
	t.Helper()
	signer := appstoretest.NewSigner(t, defect)
	return signer.NewVerifier(t).VerifyReceipt(t.Context(), receipt.Receipt{Data: signer.SignTransaction(t, overrides)})
}

func TestVerifyReceiptReturnsSignedTransaction(t *testing.T) {
	t.Parallel()
	accountID := uuid.New()
	signedAt := time.Now().UTC().Truncate(time.Millisecond)
	expiresAt := signedAt.Add(time.Hour)

	transaction, err := verifyTransaction(t, appstoretest.NoDefect, fields{
		"transactionId":   "1002",
		"productId":       "plus_monthly",
		"appAccountToken": accountID,
		"signedDate":      signedAt.UnixMilli(),
		"expiresDate":     expiresAt.UnixMilli(),
	})

	require.NoError(t, err)
	require.Equal(t, receipt.Transaction{
		ID:         "Production:1002",
		OriginalID: "Production:1001",
		ProductID:  "plus_monthly",
		Quantity:   1,
		AccountID:  accountID,
		ExpiresAt:  &expiresAt,
		ObservedAt: signedAt,
	}, transaction)
}

func TestVerifyReceiptMarksSandboxTransaction(t *testing.T) {
	t.Parallel()

	transaction, err := verifyTransaction(t, appstoretest.NoDefect, fields{"environment": "Sandbox"})

	require.NoError(t, err)
	require.True(t, transaction.IsSandbox)
	require.Equal(t, "Sandbox:1001", transaction.ID)
}

func TestVerifyReceiptReadsPartialRefund(t *testing.T) {
	t.Parallel()

	transaction, err := verifyTransaction(t, appstoretest.NoDefect, fields{"revocationDate": 1, "revocationPercentage": 40_000})

	require.NoError(t, err)
	require.Equal(t, new(40_000), transaction.RefundShare)
}

func TestVerifyReceiptRejectsDefectiveChain(t *testing.T) {
	t.Parallel()
	for name, defect := range map[string]appstoretest.Defect{
		"leaf without the App Store extension": appstoretest.LeafWithoutExtension,
		"intermediate without its extension":   appstoretest.IntermediateWithoutExtension,
		"intermediate that is not a CA":        appstoretest.IntermediateNotAuthority,
		"two certificates":                     appstoretest.ChainWithoutRoot,
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			_, err := verifyTransaction(t, defect, nil)
			require.ErrorIs(t, err, receipt.ErrInvalid)
		})
	}
}

func TestVerifyReceiptRejectsInvalidField(t *testing.T) {
	t.Parallel()
	afterExpiry := time.Now().Add(appstoretest.CertificateLifetime + time.Hour)
	for name, overrides := range map[string]fields{
		"another app":                          {"bundleId": "app.other"},
		"Xcode environment":                    {"environment": "Xcode"},
		"LocalTesting environment":             {"environment": "LocalTesting"},
		"empty transaction id":                 {"transactionId": ""},
		"malformed account token":              {"appAccountToken": "abc"},
		"signed after the certificate expired": {"signedDate": afterExpiry.UnixMilli()},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			_, err := verifyTransaction(t, appstoretest.NoDefect, overrides)
			require.ErrorIs(t, err, receipt.ErrInvalid)
		})
	}
}

func TestVerifyReceiptRejectsUntrustedRoot(t *testing.T) {
	t.Parallel()
	verifier := appstoretest.NewSigner(t, appstoretest.NoDefect).NewVerifier(t)
	jws := appstoretest.NewSigner(t, appstoretest.NoDefect).SignTransaction(t)

	_, err := verifier.VerifyReceipt(t.Context(), receipt.Receipt{Data: jws})

	require.ErrorIs(t, err, receipt.ErrInvalid)
}

func TestVerifyReceiptRejectsAlteredPayload(t *testing.T) {
	t.Parallel()
	signer := appstoretest.NewSigner(t, appstoretest.NoDefect)
	segments := strings.Split(signer.SignTransaction(t), ".")
	segments[1] = strings.Split(signer.SignTransaction(t, fields{"quantity": 9}), ".")[1]

	_, err := signer.NewVerifier(t).VerifyReceipt(t.Context(), receipt.Receipt{Data: strings.Join(segments, ".")})

	require.ErrorIs(t, err, receipt.ErrInvalid)
}

func TestVerifyReceiptRejectsUnsignedToken(t *testing.T) {
	t.Parallel()
	verifier := appstoretest.NewSigner(t, appstoretest.NoDefect).NewVerifier(t)
	jws, err := jwt.New(jwt.SigningMethodNone).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)

	_, err = verifier.VerifyReceipt(t.Context(), receipt.Receipt{Data: jws})

	require.ErrorIs(t, err, receipt.ErrInvalid)
}

func TestNewVerifierRejectsMalformedRoot(t *testing.T) {
	t.Parallel()

	_, err := appstore.NewVerifier(appstore.Config{RootCertificate: []byte("text"), BundleID: "app", AppAppleID: 1})

	require.ErrorContains(t, err, "root certificate")
}

func FuzzVerifyReceipt(f *testing.F) {
	signer := appstoretest.NewSigner(f, appstoretest.NoDefect)
	verifier := signer.NewVerifier(f)
	for _, seed := range []string{"", "..", "e30.e30.e30", signer.SignTransaction(f)} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, data string) {
		transaction, err := verifier.VerifyReceipt(t.Context(), receipt.Receipt{Data: data})
		if err != nil {
			require.ErrorIs(t, err, receipt.ErrInvalid)
			return
		}
		require.Equal(t, "Production:1001", transaction.ID)
	})
}
