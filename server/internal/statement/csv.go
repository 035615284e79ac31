package statement

import (
	"context"
	"encoding/csv"
	"errors"
	"io"
	"os"
	"strconv"
	"strings"
	"time"

	"gorm.io/gorm"

	"agaseke/server/internal/clock"
	"agaseke/server/internal/input"
	"agaseke/server/internal/message"
	"agaseke/server/internal/phone"
	"agaseke/server/internal/user"
)

// byteOrderMark makes a spreadsheet read the file as UTF-8.
const byteOrderMark = "\ufeff"

var columns = []string{"date", "reference", "type", "status", "name", "account", "note", "token", "amount", "fee", "moneyIn", "moneyOut", "balance"}

// CreateCSVFile writes the owner's statement to a temporary file, which disappears when the
// caller closes it. Sending that file needs no database connection, however slow the client,
// and its size lets the client detect a truncated download.
func CreateCSVFile(ctx context.Context, db *gorm.DB, owner user.User, period Period) (file *os.File, sizeBytes int64, err error) {
	file, err = os.CreateTemp("", "statement-*.csv")
	if err != nil {
		return nil, 0, err
	}
	if err = os.Remove(file.Name()); err == nil {
		err = writeCSV(ctx, db, owner, period, file)
	}
	if err == nil {
		sizeBytes, err = file.Seek(0, io.SeekCurrent)
	}
	if err == nil {
		_, err = file.Seek(0, io.SeekStart)
	}
	if err != nil {
		return nil, 0, errors.Join(err, file.Close())
	}
	return file, sizeBytes, nil
}

func writeCSV(ctx context.Context, db *gorm.DB, owner user.User, period Period, output io.Writer) error {
	if _, err := io.WriteString(output, byteOrderMark); err != nil {
		return err
	}
	writer := csv.NewWriter(output)
	writer.UseCRLF = true
	header := make([]string, len(columns))
	for index, column := range columns {
		header[index] = message.Localize(owner.Language, "statement.columns."+column, nil)
	}
	if err := writer.Write(header); err != nil {
		return err
	}
	_, err := visitRows(ctx, db, owner, period, func(row Row) error {
		return writer.Write(formatRecord(row, owner.Language))
	})
	writer.Flush()
	return errors.Join(err, writer.Error())
}

// formatRecord returns the cells of row in the order of columns.
func formatRecord(row Row, language user.Language) []string {
	tokens := make([]string, len(row.Tokens))
	for index, token := range row.Tokens {
		tokens[index] = formatIdentifier(token)
	}
	return []string{
		row.CreatedAt.In(clock.Kigali).Format(time.DateTime),
		row.Reference,
		message.Localize(language, "statement.types."+string(row.Type), nil),
		message.Localize(language, "statement.statuses."+string(row.Status), nil),
		escapeFormula(row.CounterpartyName),
		formatIdentifier(row.Counterparty),
		escapeFormula(row.Note),
		strings.Join(tokens, " / "),
		strconv.FormatInt(row.Amount, 10),
		strconv.FormatInt(row.Fee, 10),
		strconv.FormatInt(max(row.BalanceChange, 0), 10),
		strconv.FormatInt(max(-row.BalanceChange, 0), 10),
		strconv.FormatInt(row.Balance, 10),
	}
}

// formatIdentifier groups digits. A spreadsheet would read them as a number, and drop
// the leading zeros and every digit after the fifteenth.
func formatIdentifier(identifier string) string {
	if number, err := phone.Parse(identifier); err == nil && number == identifier {
		return phone.FormatNational(number)
	}
	if strings.Trim(identifier, "0123456789") == "" {
		return input.GroupDigits(identifier)
	}
	return escapeFormula(identifier)
}

// escapeFormula prefixes an apostrophe to text that a spreadsheet would evaluate.
func escapeFormula(text string) string {
	if strings.IndexAny(text, "=+-@\t\r\n") == 0 {
		return "'" + text
	}
	return text
}
