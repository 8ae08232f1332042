package appstore

import (
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"ezwa/server/internal/billing/receipt"
)

const chainLength = 3

// Apple's root also certifies developers, so these extensions are what marks the App Store's own key.
var (
	leafExtensionOID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	intermediateExtensionOID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
)

// signedClaims holds the field that every App Store payload has.
type signedClaims struct {
	jwt.RegisteredClaims
	SignedDate int64 `json:"signedDate"`
}

func (c signedClaims) getSignedAt() time.Time {
	return time.UnixMilli(c.SignedDate).UTC()
}

type signedPayload interface {
	jwt.Claims
	getSignedAt() time.Time
}

// decodeSigned verifies a JWS against the trusted roots and decodes its body into payload.
func (v *Verifier) decodeSigned(jws string, payload signedPayload) error {
	getSigningKey := func(token *jwt.Token) (any, error) {
		leaf, err := v.verifyChain(token.Header["x5c"], payload.getSignedAt())
		if err != nil {
			return nil, err
		}
		return leaf.PublicKey, nil
	}
	_, err := jwt.ParseWithClaims(jws, payload, getSigningKey,
		jwt.WithValidMethods([]string{jwt.SigningMethodES256.Alg()}), jwt.WithoutClaimsValidation())
	if err != nil {
		return fmt.Errorf("%w: %w", receipt.ErrInvalid, err)
	}
	return nil
}

// verifyChain returns the leaf of the x5c header. The root in the header is ignored.
func (v *Verifier) verifyChain(header any, signedAt time.Time) (*x509.Certificate, error) {
	encodedChain, _ := header.([]any)
	if len(encodedChain) != chainLength {
		return nil, fmt.Errorf("x5c has %d certificates, expected %d", len(encodedChain), chainLength)
	}
	leaf, err := parseCertificate(encodedChain[0], leafExtensionOID)
	if err != nil {
		return nil, fmt.Errorf("leaf certificate: %w", err)
	}
	intermediate, err := parseCertificate(encodedChain[1], intermediateExtensionOID)
	if err != nil {
		return nil, fmt.Errorf("intermediate certificate: %w", err)
	}
	intermediates := x509.NewCertPool()
	intermediates.AddCert(intermediate)
	_, err = leaf.Verify(x509.VerifyOptions{
		Roots:         v.roots,
		Intermediates: intermediates,
		CurrentTime:   signedAt,
		KeyUsages:     []x509.ExtKeyUsage{x509.ExtKeyUsageAny},
	})
	if err != nil {
		return nil, fmt.Errorf("verify chain at %s: %w", signedAt.Format(time.RFC3339), err)
	}
	if err := leaf.CheckSignatureFrom(intermediate); err != nil {
		return nil, fmt.Errorf("leaf is not issued by the intermediate: %w", err)
	}
	return leaf, nil
}

func parseCertificate(entry any, requiredOID asn1.ObjectIdentifier) (*x509.Certificate, error) {
	encoded, isString := entry.(string)
	if !isString {
		return nil, errors.New("x5c entry is not a string")
	}
	der, err := base64.StdEncoding.DecodeString(encoded)
	if err != nil {
		return nil, fmt.Errorf("decode base64: %w", err)
	}
	certificate, err := x509.ParseCertificate(der)
	if err != nil {
		return nil, fmt.Errorf("parse DER: %w", err)
	}
	isRequired := func(extension pkix.Extension) bool { return extension.Id.Equal(requiredOID) }
	if !slices.ContainsFunc(certificate.Extensions, isRequired) {
		return nil, fmt.Errorf("extension %s is missing", requiredOID)
	}
	return certificate, nil
}
