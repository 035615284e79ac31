package payment

import (
	"context"
	"crypto/rand"
	"strings"

	"gorm.io/gorm"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/input"
)

const referenceLength = 10

// confusableReplacer maps the letters that a reference never holds to the digits they resemble.
var confusableReplacer = strings.NewReplacer("O", "0", "I", "1", "L", "1")

// ListByReference returns the transactions with a reference, typed in any case and grouping.
// A payment between wallets has two, the debit first; any other has one.
func ListByReference(ctx context.Context, db *gorm.DB, text string) ([]Transaction, error) {
	characters := confusableReplacer.Replace(strings.ToUpper(input.RemoveSeparators(text)))
	if len(characters) != referenceLength {
		return nil, apperror.Invalid("invalid_request", "reference %q is not %d letters and digits", text, referenceLength)
	}
	reference := formatReference(characters)
	transactions, err := gorm.G[Transaction](db).Where("reference = ?", reference).Order("direction DESC").Find(ctx)
	if err == nil && len(transactions) == 0 {
		return nil, apperror.NotFound("not_found", "no transaction has reference %s", reference)
	}
	return transactions, err
}

func formatReference(characters string) string {
	return characters[:4] + "-" + characters[4:8] + "-" + characters[8:]
}

// CreateReference returns 50 random bits as "7K2M-94QD-X8". Crockford's alphabet
// omits I, L, O and U, which are mistaken for other characters.
func CreateReference() string {
	const alphabet = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
	characters := make([]byte, referenceLength)
	rand.Read(characters)
	for index, value := range characters {
		characters[index] = alphabet[int(value)%len(alphabet)]
	}
	return formatReference(string(characters))
}
