package cashout

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/hkdf"
	"crypto/rand"
	"crypto/sha256"
	"crypto/subtle"
	"fmt"
	"math/big"

	"github.com/google/uuid"
)

const (
	codeLength = 6
	codeCount  = 1_000_000
	keyBytes   = 32
)

// codeCipher encrypts withdrawal codes with AES-256-GCM, bound to their transaction.
// A hash would not do, because the user reopens the code from Home.
type codeCipher struct {
	secret []byte
}

func (c codeCipher) generateEncryptedCode(transactionID uuid.UUID) ([]byte, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(codeCount))
	if err != nil {
		return nil, err
	}
	aead, err := c.createAEAD()
	if err != nil {
		return nil, err
	}
	return aead.Seal(nil, nil, fmt.Appendf(nil, "%0*d", codeLength, number), transactionID[:]), nil
}

func (c codeCipher) decryptCode(row cashOut) (string, error) {
	aead, err := c.createAEAD()
	if err != nil {
		return "", err
	}
	code, err := aead.Open(nil, nil, row.EncryptedCode, row.TransactionID[:])
	if err != nil {
		return "", fmt.Errorf("decrypt the code of cash-out %s: %w", row.TransactionID, err)
	}
	return string(code), nil
}

func (c codeCipher) compareCode(row cashOut, code string) (isEqual bool, err error) {
	expected, err := c.decryptCode(row)
	return err == nil && subtle.ConstantTimeCompare([]byte(expected), []byte(code)) == 1, err
}

func (c codeCipher) createAEAD() (cipher.AEAD, error) {
	key, err := hkdf.Key(sha256.New, c.secret, nil, "cash-out code", keyBytes)
	if err != nil {
		return nil, err
	}
	block, err := aes.NewCipher(key)
	if err != nil {
		return nil, err
	}
	return cipher.NewGCMWithRandomNonce(block)
}
