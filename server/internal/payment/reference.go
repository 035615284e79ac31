package payment

import (
	"context"
	"crypto/rand"
	"fmt"
	"regexp"
	"strings"

	"gorm.io/gorm"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/input"
)

const referenceLength = 10

var referencePrefixPattern = regexp.MustCompile(`^([0-9A-Z]{4})([0-9A-Z]{0,4})([0-9A-Z]{0,2})$`)

// confusableReplacer maps the letters that a reference never holds to the digits they resemble.
var confusableReplacer = strings.NewReplacer("O", "0", "I", "1", "L", "1")

// ListByReference returns the transactions with a reference, typed in any case and grouping.
// A payment between wallets has two, the debit first; any other has one.
func ListByReference(ctx context.Context, db *gorm.DB, text string) ([]Transaction, error) {
	reference, _ := ParseReferencePrefix(text)
	if len(input.RemoveSeparators(reference)) != referenceLength {
		return nil, apperror.Invalid("invalid_request", "reference %q is not %d letters and digits", text, referenceLength)
	}
	transactions, err := gorm.G[Transaction](db).Where("reference = ?", reference).Order("direction DESC").Find(ctx)
	if err == nil && len(transactions) == 0 {
		return nil, apperror.NotFound("not_found", "no transaction has reference %s", reference)
	}
	return transactions, err
}

// ParseReferencePrefix returns the typed start of a reference in its stored form, such as "7K2M-94".
func ParseReferencePrefix(text string) (prefix string, isReference bool) {
	groups := referencePrefixPattern.FindStringSubmatch(confusableReplacer.Replace(strings.ToUpper(input.RemoveSeparators(text))))
	if groups == nil {
		return "", false
	}
	return strings.TrimRight(strings.Join(groups[1:], "-"), "-"), true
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
	return fmt.Sprintf("%s-%s-%s", characters[:4], characters[4:8], characters[8:])
}
