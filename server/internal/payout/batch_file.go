package payout

import (
	"bytes"
	"encoding/csv"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/database"
	"areesh/server/internal/model"
	"areesh/server/internal/money"
)

const (
	// Without a byte order mark, Excel does not read Arabic names as UTF-8.
	byteOrderMark = "\ufeff"
	// A spreadsheet evaluates a cell that starts with one of these.
	formulaPrefixes = "=+-@＝＋－＠"
)

// BatchFile is the bank transfer CSV of a batch.
type BatchFile struct {
	Name    string
	Content []byte
}

// ExportBatch returns a batch's CSV, which has full IBANs. Its status column
// shows, in a repeated download, which transfers are already final.
func (s *Service) ExportBatch(tx *gorm.DB, batchID uuid.UUID) (BatchFile, error) {
	batch, err := database.FindByID[model.PayoutBatch](tx, batchID)
	if err != nil {
		return BatchFile{}, err
	}
	var payouts []model.Payout
	if err := tx.Where("batch_id = ?", batchID).Order("id").Find(&payouts).Error; err != nil {
		return BatchFile{}, fmt.Errorf("select payouts of batch %s: %w", batchID, err)
	}

	records := [][]string{{"payout_id", "holder_name", "iban", "amount", "currency", "status"}}
	for _, payout := range payouts {
		record, err := s.buildRecord(payout)
		if err != nil {
			return BatchFile{}, err
		}
		records = append(records, record)
	}
	content := bytes.NewBufferString(byteOrderMark)
	if err := csv.NewWriter(content).WriteAll(records); err != nil {
		return BatchFile{}, fmt.Errorf("write CSV of batch %s: %w", batchID, err)
	}
	return BatchFile{Name: fmt.Sprintf("payout-batch-%d.csv", batch.Number), Content: content.Bytes()}, nil
}

func (s *Service) buildRecord(payout model.Payout) ([]string, error) {
	var iban string
	// The final payouts of a deleted owner have no bank details.
	if ciphertext := payout.BankDetails.EncryptedIBAN; len(ciphertext) > 0 {
		var err error
		if iban, err = s.Cipher.decryptIBAN(payout.OwnerID, ciphertext); err != nil {
			return nil, err
		}
	}
	return []string{
		payout.ID.String(),
		escapeFormula(payout.BankDetails.HolderName),
		iban,
		money.Format(payout.Amount),
		money.Currency,
		string(payout.Status),
	}, nil
}

func escapeFormula(cell string) string {
	if strings.IndexAny(cell, formulaPrefixes) == 0 {
		return "'" + cell
	}
	return cell
}
