// Package appstoretest signs App Store payloads with a generated certificate chain.
package appstoretest

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"maps"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"ezwa/server/internal/billing/appstore"
)

// The identity of the app that the generated payloads belong to.
const (
	BundleID   = "app.ezwa.mobile"
	AppAppleID = 1234567890
)

// CertificateLifetime is how long before and after its creation a generated certificate is valid.
const CertificateLifetime = 2 * 365 * 24 * time.Hour

// Fields are the JSON fields of a payload.
type Fields map[string]any

// Defect is a deliberate fault in a generated chain.
type Defect int

// The faults that NewSigner can produce.
const (
	NoDefect Defect = iota
	LeafWithoutExtension
	IntermediateWithoutExtension
	IntermediateNotAuthority
	ChainWithoutRoot
)

// Signer holds a root, an intermediate and a leaf shaped like Apple's.
type Signer struct {
	root  []byte
	chain []string
	key   *ecdsa.PrivateKey
}

type credential struct {
	certificate *x509.Certificate
	key         *ecdsa.PrivateKey
}

// NewSigner generates a chain that has the given defect.
func NewSigner(t testing.TB, defect Defect) *Signer {
	t.Helper()
	intermediateOID := asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
	leafOID := asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	if defect == IntermediateWithoutExtension {
		intermediateOID = nil
	}
	if defect == LeafWithoutExtension {
		leafOID = nil
	}
	root := issueCredential(t, "root", nil, true, nil)
	intermediate := issueCredential(t, "intermediate", root, defect != IntermediateNotAuthority, intermediateOID)
	leaf := issueCredential(t, "leaf", intermediate, false, leafOID)

	signer := &Signer{root: root.certificate.Raw, key: leaf.key}
	for _, link := range []*credential{leaf, intermediate, root} {
		signer.chain = append(signer.chain, base64.StdEncoding.EncodeToString(link.certificate.Raw))
	}
	if defect == ChainWithoutRoot {
		signer.chain = signer.chain[:2]
	}
	return signer
}

func issueCredential(t testing.TB, name string, issuer *credential, isAuthority bool, oid asn1.ObjectIdentifier) *credential {
	t.Helper()
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	template := &x509.Certificate{
		Subject:               pkix.Name{CommonName: name},
		NotBefore:             time.Now().Add(-CertificateLifetime),
		NotAfter:              time.Now().Add(CertificateLifetime),
		IsCA:                  isAuthority,
		BasicConstraintsValid: true,
	}
	if oid != nil {
		template.ExtraExtensions = []pkix.Extension{{Id: oid, Value: asn1.NullBytes}}
	}
	if issuer == nil {
		issuer = &credential{certificate: template, key: key}
	}
	der, err := x509.CreateCertificate(rand.Reader, template, issuer.certificate, &key.PublicKey, issuer.key)
	require.NoError(t, err)
	certificate, err := x509.ParseCertificate(der)
	require.NoError(t, err)
	return &credential{certificate: certificate, key: key}
}

// NewVerifier returns a verifier that trusts this signer's root.
func (s *Signer) NewVerifier(t testing.TB) *appstore.Verifier {
	t.Helper()
	verifier, err := appstore.NewVerifier(appstore.Config{RootCertificate: s.root, BundleID: BundleID, AppAppleID: AppAppleID})
	require.NoError(t, err)
	return verifier
}

// Sign returns fields as a JWS. signedDate defaults to the current time.
func (s *Signer) Sign(t testing.TB, fields Fields) string {
	t.Helper()
	claims := jwt.MapClaims{"signedDate": time.Now().UnixMilli()}
	maps.Copy(claims, fields)
	token := jwt.NewWithClaims(jwt.SigningMethodES256, claims)
	token.Header["x5c"] = s.chain
	jws, err := token.SignedString(s.key)
	require.NoError(t, err)
	return jws
}

// SignTransaction signs a Production purchase of coins_100, changed by each of overrides.
func (s *Signer) SignTransaction(t testing.TB, overrides ...Fields) string {
	t.Helper()
	fields := Fields{
		"transactionId":         "1001",
		"originalTransactionId": "1001",
		"bundleId":              BundleID,
		"environment":           "Production",
		"productId":             "coins_100",
		"quantity":              1,
	}
	for _, override := range overrides {
		maps.Copy(fields, override)
	}
	return s.Sign(t, fields)
}

// SignNotification signs a Production notification with the given top-level and data fields.
func (s *Signer) SignNotification(t testing.TB, fields, data Fields) string {
	t.Helper()
	allData := Fields{"appAppleId": AppAppleID, "bundleId": BundleID, "environment": "Production"}
	maps.Copy(allData, data)
	allFields := Fields{"data": allData}
	maps.Copy(allFields, fields)
	return s.Sign(t, allFields)
}
