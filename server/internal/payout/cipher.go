package payout

import (
	"crypto/aes"
	"crypto/cipher"
	"fmt"

	"github.com/google/uuid"
)

// IBANCipher encrypts IBANs with AES-256-GCM. The owner's id is the associated
// data, so a ciphertext that is copied to another owner's row does not decrypt.
type IBANCipher struct {
	aead cipher.AEAD
}

// NewIBANCipher returns the IBANCipher for a 32-byte key.
func NewIBANCipher(key []byte) (IBANCipher, error) {
	block, err := aes.NewCipher(key)
	if err != nil {
		return IBANCipher{}, fmt.Errorf("create AES cipher: %w", err)
	}
	aead, err := cipher.NewGCMWithRandomNonce(block)
	if err != nil {
		return IBANCipher{}, fmt.Errorf("create GCM cipher: %w", err)
	}
	return IBANCipher{aead: aead}, nil
}

func (c IBANCipher) encryptIBAN(ownerID uuid.UUID, iban string) []byte {
	return c.aead.Seal(nil, nil, []byte(iban), ownerID[:])
}

func (c IBANCipher) decryptIBAN(ownerID uuid.UUID, ciphertext []byte) (string, error) {
	iban, err := c.aead.Open(nil, nil, ciphertext, ownerID[:])
	if err != nil {
		return "", fmt.Errorf("decrypt IBAN of owner %s with ENCRYPTION_KEY: %w", ownerID, err)
	}
	return string(iban), nil
}
